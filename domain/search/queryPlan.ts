import type { SearchTerm } from './searchTerms';
import type { TokenCounts } from './tokenCounts';
import { getPairStems } from './tokenFormats';

interface QueryPlan {
  /** Tokens whose listings are all read. */
  rareTokens: string[];
  /** Tokens with too many listings to read them all, the most specific first. */
  commonTokens: string[];
}

/** Puts pairs before single tokens, and within each those that hold the head term first. */
function sortBySpecificity(tokens: string[], terms: SearchTerm[]): string[] {
  const headStem = terms.find((term) => term.role === 'head')?.stem;
  const hasHead = (token: string): boolean => getPairStems(token).some((stem) => stem === headStem);
  return [...tokens].sort(
    (a, b) =>
      getPairStems(b).length - getPairStems(a).length || Number(hasHead(b)) - Number(hasHead(a)),
  );
}

/**
 * Spends `maxReadCount` on the rarest tokens, which are the most selective. A pair is left
 * out once one of its stems is chosen, since the stem's listings include the pair's.
 */
export function buildQueryPlan(
  terms: SearchTerm[],
  counts: TokenCounts,
  maxReadCount: number,
): QueryPlan {
  const getCount = (token: string): number => counts.get(token) ?? 0;
  const tokens = [...counts.keys()]
    .filter((token) => getCount(token) > 0)
    .sort((a, b) => getCount(a) - getCount(b));
  const isCovered = (token: string, chosenTokens: string[]): boolean =>
    getPairStems(token).some((stem) => stem !== token && chosenTokens.includes(stem));

  let rareTokens: string[] = [];
  const commonTokens: string[] = [];
  for (const token of tokens) {
    const chosenTokens = [...rareTokens, token].filter(
      (other, _index, all) => !isCovered(other, all),
    );
    const readCount = chosenTokens.reduce((sum, other) => sum + getCount(other), 0);
    if (readCount <= maxReadCount) rareTokens = chosenTokens;
    else commonTokens.push(token);
  }
  return { rareTokens, commonTokens: sortBySpecificity(commonTokens, terms) };
}
