import { buildSearchableProduct } from '@/tests/support/builders/searchableListing';

import {
  getRefinementStatus,
  type RefinementState,
  type RefinementStatus,
} from './refinementStatus';
import type { ResultGroup } from './resultGroups';

function buildGroups(title: string): ResultGroup[] {
  const hit = { ...buildSearchableProduct(title), distanceKm: 1, score: 1, isPartialMatch: false };
  return [{ type: 'product', entries: [{ id: title, hit, productCount: 0 }] }];
}

const ANSWERED: RefinementState = {
  interpretationStatus: 'success',
  lockedSource: null,
  typedGroups: buildGroups('Tap'),
  refinedGroups: buildGroups('Plumber'),
  hasRefinedReadFailed: false,
};
const FAILED_READ = { refinedGroups: undefined, hasRefinedReadFailed: true };

describe('getRefinementStatus', () => {
  it.each<[RefinementStatus, string, Partial<RefinementState>]>([
    ['applied', 'the list is untouched', {}],
    ['offered', 'the list is touched', { lockedSource: 'typed' }],
    [
      'applied',
      'a touched list would not change',
      { lockedSource: 'typed', refinedGroups: ANSWERED.typedGroups },
    ],
    ['unused', 'only the keywords find results', { refinedGroups: [] }],
    ['pending', 'the refined results are loading', { refinedGroups: undefined }],
    ['failed', 'the model fails', { interpretationStatus: 'error' }],
    ['failed', 'the refined read fails', FAILED_READ],
    [
      'applied',
      'the refined read fails without keyword results, so that its error shows',
      { ...FAILED_READ, typedGroups: [] },
    ],
  ])('is %s when %s', (expectedStatus, _condition, overrides) => {
    expect(getRefinementStatus({ ...ANSWERED, ...overrides })).toBe(expectedStatus);
  });
});
