import { sumAmounts } from '@/domain/money/arithmetic';

import type { GroupTotal } from './summaries';

const OTHER_GROUPS_KEY = 'other';

/**
 * Returns the groups named in `keys`, in that order, followed by the rest as one group. A fixed
 * order keeps each group at the same position in every bar.
 */
export function arrangeGroups(groups: GroupTotal[], keys: string[]): GroupTotal[] {
  const namedGroups = keys.flatMap((key) => groups.filter((group) => group.key === key));
  const otherTotals = groups.filter(({ key }) => !keys.includes(key)).map(({ total }) => total);
  const otherGroup = { key: OTHER_GROUPS_KEY, total: sumAmounts(otherTotals) };
  return [...namedGroups, otherGroup].filter((group) => group.total > 0);
}
