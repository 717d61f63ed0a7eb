import { haveSameOrder, type ResultGroup } from './resultGroups';

/**
 * Only `applied` shows the refined query. `offered`: its results are ready, but would move a list
 * that the user has touched. `unused`: it finds nothing.
 */
export type RefinementStatus = 'pending' | 'failed' | 'offered' | 'applied' | 'unused';

export type ResultSource = 'typed' | 'refined';

export interface RefinementState {
  interpretationStatus: 'pending' | 'error' | 'success';
  /** The source whose results the user has touched. */
  lockedSource: ResultSource | null;
  /** `undefined` until the results have loaded. */
  typedGroups: ResultGroup[] | undefined;
  refinedGroups: ResultGroup[] | undefined;
  hasRefinedReadFailed: boolean;
}

export function getRefinementStatus(state: RefinementState): RefinementStatus {
  const { interpretationStatus, lockedSource, typedGroups, refinedGroups } = state;
  if (interpretationStatus === 'error') return 'failed';
  if (lockedSource === 'refined') return 'applied';
  if (interpretationStatus === 'pending') return 'pending';
  // With no keyword results to keep, the refined read shows its own loading and error states.
  if (lockedSource === null && typedGroups?.length === 0) return 'applied';
  if (!refinedGroups) return state.hasRefinedReadFailed ? 'failed' : 'pending';
  if (typedGroups && haveSameOrder(typedGroups, refinedGroups)) return 'applied';
  if (refinedGroups.length === 0) return 'unused';
  return lockedSource === 'typed' ? 'offered' : 'applied';
}
