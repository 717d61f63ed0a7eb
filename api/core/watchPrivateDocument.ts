import { doc } from 'firebase/firestore';
import type * as z from 'zod';

import { idSchema } from '@/domain/documents/fields';
import type { Backend } from '@/services/backend/types';

import { isPermissionDenied } from './requests';
import { type Subscribe, watchDocument } from './subscriptions';

/**
 * Watches a document whose rules depend on its own fields. They deny a missing document like
 * another user's, so both give `null`, as does a malformed `id` from a link.
 */
export function watchPrivateDocument<T>(
  backend: Backend,
  collectionName: string,
  id: string,
  schema: z.ZodType<T>,
): Subscribe<T | null> {
  return (onData, onError) => {
    if (!idSchema.safeParse(id).success) {
      onData(null);
      return () => undefined;
    }
    const subscribe = watchDocument(backend, doc(backend.firestore, collectionName, id), schema);
    return subscribe(onData, (error) =>
      isPermissionDenied(error) ? onData(null) : onError(error),
    );
  };
}
