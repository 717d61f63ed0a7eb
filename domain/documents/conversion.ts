import type * as z from 'zod';

type Fields = Record<string, unknown>;

/** The part of a snapshot that the client SDK and the Admin SDK have in common. */
export interface DocumentSnapshotLike {
  id: string;
  data(): Fields | undefined;
}

function isTimestamp(value: unknown): value is { toMillis(): number } {
  return typeof value === 'object' && value !== null && 'toMillis' in value;
}

/** Returns the snapshot as plain JSON: with its `id`, and top-level timestamps in epoch ms. */
function convertToPlainData(snapshot: DocumentSnapshotLike): Fields {
  const entries = Object.entries(snapshot.data() ?? {}).map(([name, value]) => [
    name,
    isTimestamp(value) ? Math.floor(value.toMillis()) : value,
  ]);
  return { ...Object.fromEntries(entries), id: snapshot.id };
}

/** Prepares plain JSON for Firestore: drops `id` and turns top-level `…At` numbers into dates. */
export function convertToDocumentData(plainData: object): Fields {
  const entries = Object.entries(plainData)
    .filter(([name]) => name !== 'id')
    .map(([name, value]) => [
      name,
      name.endsWith('At') && typeof value === 'number' ? new Date(value) : value,
    ]);
  return Object.fromEntries(entries);
}

/** Returns `null` for a missing document, and throws for one that does not match `schema`. */
export function parseDocument<T>(snapshot: DocumentSnapshotLike, schema: z.ZodType<T>): T | null {
  return snapshot.data() === undefined ? null : schema.parse(convertToPlainData(snapshot));
}

/** Skips and logs each document that does not match `schema`, so that it cannot blank a list. */
export function parseDocuments<T>(snapshots: DocumentSnapshotLike[], schema: z.ZodType<T>): T[] {
  return snapshots.flatMap((snapshot) => {
    const result = schema.safeParse(convertToPlainData(snapshot));
    if (result.success) return [result.data];
    const fieldNames = result.error.issues.map((issue) => issue.path.join('.')).join(', ');
    console.warn(`Skipped document ${snapshot.id}: invalid fields ${fieldNames}`);
    return [];
  });
}
