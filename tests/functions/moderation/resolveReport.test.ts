import { getTargetReference } from '@/functions/src/moderation/reportedContent';
import { resolveReport } from '@/functions/src/moderation/resolveReport';
import { buildUser } from '@/tests/support/builders/user';
import { createHandlerContext } from '@/tests/support/handlerContext';

import {
  firestore,
  HIDE_PRODUCT,
  PRODUCT,
  readCase,
  readData,
  REPORTER,
  REQUIREMENT,
  resetFixture,
  resolveCase,
  sendReport,
  TARGETS,
} from './fixture';

beforeEach(resetFixture);

it.each(TARGETS)('hides a $targetType with the reason', async (target) => {
  await sendReport(target);

  await resolveCase({ ...target, action: 'hide', reason: 'illegal' });

  const source = await getTargetReference(firestore, target).get();
  expect(source.data()).toMatchObject({
    moderationStatus: 'hidden',
    moderationReason: 'illegal',
  });
  expect(await readCase(target)).toMatchObject({ status: 'hidden', hiddenReason: 'illegal' });
});

it('restores a hidden item', async () => {
  await sendReport(PRODUCT);
  await resolveCase(HIDE_PRODUCT);

  await resolveCase({ ...PRODUCT, action: 'restore' });

  expect(await readData('products/product')).toMatchObject({
    moderationStatus: 'visible',
    moderationReason: null,
  });
});

it('accepts a repeat of the same decision', async () => {
  await sendReport(PRODUCT);
  await resolveCase(HIDE_PRODUCT);

  await expect(resolveCase(HIDE_PRODUCT)).resolves.toEqual({ status: 'hidden' });
});

it('refuses to dismiss an item that another moderator has hidden', async () => {
  await sendReport(PRODUCT);
  await resolveCase(HIDE_PRODUCT);

  const result = resolveCase({ ...PRODUCT, action: 'dismiss' });

  await expect(result).rejects.toMatchObject({ reason: 'report_already_resolved' });
});

it('closes the case of an item that its owner has deleted', async () => {
  await sendReport(PRODUCT);
  await firestore.doc('products/product').delete();

  await expect(resolveCase(HIDE_PRODUCT)).resolves.toEqual({ status: 'deleted' });
});

it('refuses an item that nobody has reported', async () => {
  await expect(resolveCase(HIDE_PRODUCT)).rejects.toMatchObject({ reason: 'report_missing' });
});

it.each([
  [PRODUCT, buildUser({ id: 'owner', storeId: 'store' })],
  [REQUIREMENT, buildUser({ id: 'shopper' })],
])('refuses a moderator their own item %j', async (target, moderator) => {
  await sendReport(target);

  const result = resolveCase({ ...target, action: 'dismiss' }, moderator);

  await expect(result).rejects.toMatchObject({ reason: 'resolve_own_content' });
});

it('refuses a caller without the claim', async () => {
  await sendReport(PRODUCT);

  const result = resolveReport(createHandlerContext(firestore, REPORTER), HIDE_PRODUCT);

  await expect(result).rejects.toMatchObject({ reason: 'moderator_required' });
});
