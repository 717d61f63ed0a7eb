import { readFile, writeFile } from 'node:fs/promises';

import { resolveProjectPath } from '../paths';
import {
  formatIndex,
  type IndexDefinition,
  indexFileSchema,
  subtractIndexes,
} from './indexDefinitions';

const INDEX_FILE_NAME = 'firestore.indexes.json';

function printIndexes(heading: string, indexes: IndexDefinition[]): void {
  console.log([heading, ...indexes.map((index) => `  ${formatIndex(index)}`)].join('\n'));
}

/**
 * Returns whether the index file defines all of `usedIndexes`, after adding the missing ones to
 * it if `shouldUpdate` is set.
 */
export async function checkIndexFile(
  usedIndexes: IndexDefinition[],
  shouldUpdate: boolean,
): Promise<boolean> {
  const filePath = resolveProjectPath(INDEX_FILE_NAME);
  const indexFile = indexFileSchema.parse(JSON.parse(await readFile(filePath, 'utf8')));
  const missingIndexes = subtractIndexes(usedIndexes, indexFile.indexes);
  if (missingIndexes.length === 0) return true;

  if (!shouldUpdate) {
    printIndexes(`Missing from ${INDEX_FILE_NAME} (add with --update-indexes):`, missingIndexes);
    return false;
  }

  const indexes = [...indexFile.indexes, ...missingIndexes].sort((first, second) =>
    formatIndex(first).localeCompare(formatIndex(second)),
  );
  await writeFile(filePath, `${JSON.stringify({ ...indexFile, indexes }, null, 2)}\n`);
  printIndexes(`Added to ${INDEX_FILE_NAME}:`, missingIndexes);
  return true;
}
