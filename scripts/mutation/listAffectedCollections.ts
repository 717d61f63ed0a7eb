import { maskLiterals } from './listMutants';

/** A function, or the `match` of a collection. Neither contains another block. */
const BLOCK_PATTERN = /(?:function (\w+)\([^)]*\)|match \/(\w+)\/\{\w+\}) \{([^{}]|\{\})*\}/g;

/** Returns the collections whose `match` contains `offset`, or reaches it through calls. */
export function listAffectedCollections(rules: string, offset: number): string[] {
  const blocks = [...maskLiterals(rules).matchAll(BLOCK_PATTERN)];
  const affectedBlocks = new Set(
    blocks.filter(({ index, 0: text }) => index <= offset && offset < index + text.length),
  );
  // A Set's iterator also visits the entries that the loop adds.
  for (const [, functionName] of affectedBlocks) {
    const callers = blocks.filter(([text]) => functionName && text.includes(`${functionName}(`));
    callers.forEach((block) => affectedBlocks.add(block));
  }
  return [...affectedBlocks].flatMap(([, , collectionName]) => collectionName ?? []);
}
