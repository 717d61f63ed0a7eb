import {
  collection,
  deleteDoc,
  doc,
  type Firestore,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { buildUser } from '@/tests/support/builders/user';
import {
  expectAllowed,
  expectDenied,
  setUpRulesEnvironment,
} from '@/tests/support/rulesEnvironment';

const { getUserFirestore, getSignedOutFirestore, seedDocuments } = setUpRulesEnvironment();

const REPORT_PATH = 'reports/reporter_store_store';
const CASE_PATH = 'moderationCases/store_store';

const CLIENTS = {
  'the reporter': () => getUserFirestore('reporter'),
  'a moderator': () => getUserFirestore('moderator', { moderator: true }),
  'the reported owner': () => getUserFirestore('owner'),
  'a user whose claim is false': () => getUserFirestore('former', { moderator: false }),
  'a signed-out user': getSignedOutFirestore,
};
type Caller = keyof typeof CLIENTS;
const OUTSIDERS: Caller[] = [
  'the reported owner',
  'a user whose claim is false',
  'a signed-out user',
];

function listReports(firestore: Firestore, fieldName: string, id: string): Promise<unknown> {
  return getDocs(query(collection(firestore, 'reports'), where(fieldName, '==', id)));
}

beforeEach(() =>
  seedDocuments({
    'users/owner': buildUser({ id: 'owner', storeId: 'store' }),
    'users/reporter': buildUser({ id: 'reporter' }),
    'users/moderator': buildUser({ id: 'moderator' }),
    [REPORT_PATH]: { userId: 'reporter', storeId: 'store', reason: 'spam' },
    [CASE_PATH]: { storeId: 'store', status: 'open' },
  }),
);

describe('reports', () => {
  it.each<Caller>(['the reporter', 'a moderator'])('lets %s get a report', async (caller) => {
    await expectAllowed(getDoc(doc(CLIENTS[caller](), REPORT_PATH)));
  });

  it.each(OUTSIDERS)('denies %s a report', async (caller) => {
    await expectDenied(getDoc(doc(CLIENTS[caller](), REPORT_PATH)));
  });

  it('lets a reporter list their own reports', async () => {
    await expectAllowed(listReports(CLIENTS['the reporter'](), 'userId', 'reporter'));
  });

  it('lets a moderator list the reports of a store', async () => {
    await expectAllowed(listReports(CLIENTS['a moderator'](), 'storeId', 'store'));
  });

  it.each<Caller>(['the reporter', ...OUTSIDERS])(
    'denies %s the reports of a store',
    async (caller) => {
      await expectDenied(listReports(CLIENTS[caller](), 'storeId', 'store'));
    },
  );
});

describe('moderationCases', () => {
  it('lets a moderator list cases', async () => {
    await expectAllowed(getDocs(collection(CLIENTS['a moderator'](), 'moderationCases')));
  });

  it.each<Caller>(['the reporter', ...OUTSIDERS])('denies %s a case', async (caller) => {
    await expectDenied(getDoc(doc(CLIENTS[caller](), CASE_PATH)));
  });

  it('denies a user without the claim the list', async () => {
    await expectDenied(getDocs(collection(CLIENTS['the reporter'](), 'moderationCases')));
  });
});

describe.each([REPORT_PATH, CASE_PATH])('writing %s', (path) => {
  describe.each<Caller>(['the reporter', 'a moderator', 'the reported owner'])(
    'as %s',
    (caller) => {
      it('denies a create', async () => {
        await expectDenied(setDoc(doc(CLIENTS[caller](), `${path}2`), { userId: 'reporter' }));
      });

      it('denies an update', async () => {
        await expectDenied(updateDoc(doc(CLIENTS[caller](), path), { status: 'dismissed' }));
      });

      it('denies a delete', async () => {
        await expectDenied(deleteDoc(doc(CLIENTS[caller](), path)));
      });
    },
  );
});
