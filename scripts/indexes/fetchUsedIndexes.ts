import { z } from 'zod';

import { LOOPBACK_HOST } from '../processes/ports';
import { type IndexDefinition, indexFieldSchema } from './indexDefinitions';

const indexUsageSchema = z.object({
  reports: z
    .array(
      z.object({
        index: z.object({
          name: z.string(),
          queryScope: z.string(),
          fields: z.array(indexFieldSchema),
        }),
      }),
    )
    .default([]),
});

/** The owner's search has only equality filters, which Firestore serves by merging built-in indexes. */
function isProductSearch({ fields }: IndexDefinition): boolean {
  return fields.some(({ fieldPath }) => fieldPath.startsWith('searchKeys.'));
}

/** Lists the composite indexes that production needs for the queries run in `projectId`. */
export async function fetchUsedIndexes(
  firestorePort: number,
  projectId: string,
): Promise<IndexDefinition[]> {
  const projectUrl = `http://${LOOPBACK_HOST}:${firestorePort}/emulator/v1/projects/${projectId}`;
  const response = await fetch(
    `${projectUrl}:indexUsage?database=projects/${projectId}/databases/(default)`,
  );
  if (!response.ok) {
    throw new Error(`indexUsage of project ${projectId} returned status ${response.status}`);
  }
  const { reports } = indexUsageSchema.parse(await response.json());

  return reports
    .map(({ index }) => ({
      collectionGroup: index.name.replace(/^.*collectionGroups\/([^/]+).*$/, '$1'),
      queryScope: index.queryScope,
      fields: index.fields.filter((field) => field.fieldPath !== '__name__'),
    }))
    .filter((index) => index.fields.length > 1 && !isProductSearch(index));
}
