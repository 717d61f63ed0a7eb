import { doc } from 'firebase/firestore';

import { callEndpoint } from '@/api/core/callEndpoint';
import { PERSISTED_QUERY_OPTIONS } from '@/api/core/queryPersistence';
import { type LiveQueryOptions, watchDocument } from '@/api/core/subscriptions';
import { commitWrites } from '@/api/core/writes';
import { createProfileEndpoint } from '@/domain/users/endpoints';
import { type User, userSchema, type UserSettings } from '@/domain/users/user';
import type { Backend } from '@/services/backend/types';

export const userKeys = {
  profile: (userId: string) => ['users', userId] as const,
};

export function getProfileQuery(backend: Backend, userId: string): LiveQueryOptions<User | null> {
  return {
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: userKeys.profile(userId),
    subscribe: watchDocument(backend, doc(backend.firestore, 'users', userId), userSchema),
  };
}

export function createProfile(backend: Backend, displayName: string): Promise<User> {
  return callEndpoint(backend, createProfileEndpoint, { displayName });
}

export function updateSettings(
  backend: Backend,
  userId: string,
  settings: Partial<UserSettings>,
): Promise<void> {
  return commitWrites(backend, 'settings_denied', (transaction) =>
    transaction.update(doc(backend.firestore, 'users', userId), settings),
  );
}
