import { z } from 'zod';

export const indexFieldSchema = z.object({
  fieldPath: z.string(),
  order: z.string().optional(),
  arrayConfig: z.string().optional(),
});

const indexSchema = z.object({
  collectionGroup: z.string(),
  queryScope: z.string(),
  fields: z.array(indexFieldSchema),
});

export const indexFileSchema = z.looseObject({ indexes: z.array(indexSchema) });

export type IndexDefinition = z.infer<typeof indexSchema>;

/** A one-line description that also identifies the index. */
export function formatIndex({ collectionGroup, queryScope, fields }: IndexDefinition): string {
  const fieldTexts = fields.map(
    (field) => `${field.fieldPath} ${field.order ?? field.arrayConfig}`,
  );
  return `${collectionGroup} (${queryScope}): ${fieldTexts.join(', ')}`;
}

/** Returns the distinct members of `indexes` that `excludedIndexes` lacks. */
export function subtractIndexes(
  indexes: IndexDefinition[],
  excludedIndexes: IndexDefinition[],
): IndexDefinition[] {
  const indexesByKey = new Map(indexes.map((index) => [formatIndex(index), index]));
  excludedIndexes.forEach((index) => indexesByKey.delete(formatIndex(index)));
  return [...indexesByKey.values()];
}
