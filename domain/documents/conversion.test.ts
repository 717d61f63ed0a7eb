import * as z from 'zod';

import { convertToDocumentData, parseDocument, parseDocuments } from './conversion';

const schema = z.object({ id: z.string(), createdAt: z.number() });
const createSnapshot = (id, data) => ({ id, data: () => data });
const createTimestamp = (milliseconds) => ({ toMillis: () => milliseconds });

it('parses a timestamp as epoch milliseconds', () => {
  const snapshot = createSnapshot('a', { createdAt: createTimestamp(1500) });

  expect(parseDocument(snapshot, schema)).toEqual({ id: 'a', createdAt: 1500 });
});

it('parses a missing document as null', () => {
  expect(parseDocument(createSnapshot('a', undefined), schema)).toBeNull();
});

it('skips a malformed document in a list', () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const snapshots = [
    createSnapshot('a', { createdAt: 'yesterday' }),
    createSnapshot('b', { createdAt: createTimestamp(1) }),
  ];

  expect(parseDocuments(snapshots, schema)).toEqual([{ id: 'b', createdAt: 1 }]);
});

it('stores timestamp fields as dates and omits the ID', () => {
  const data = convertToDocumentData({ id: 'a', createdAt: 1500, price: 1500 });

  expect(data).toEqual({ createdAt: new Date(1500), price: 1500 });
});
