import { subtractIndexes } from './indexDefinitions';

function buildIndex(createdAtOrder) {
  return {
    collectionGroup: 'bills',
    queryScope: 'COLLECTION',
    fields: [
      { fieldPath: 'userId', order: 'ASCENDING' },
      { fieldPath: 'createdAt', order: createdAtOrder },
    ],
  };
}

describe('subtractIndexes', () => {
  it('removes an equal index', () => {
    expect(subtractIndexes([buildIndex('ASCENDING')], [buildIndex('ASCENDING')])).toEqual([]);
  });

  it('keeps an index that differs only in sort order', () => {
    const index = buildIndex('DESCENDING');

    expect(subtractIndexes([index], [buildIndex('ASCENDING')])).toEqual([index]);
  });

  it('returns a repeated index once', () => {
    const index = buildIndex('ASCENDING');

    expect(subtractIndexes([index, index], [])).toEqual([index]);
  });
});
