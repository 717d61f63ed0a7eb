import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { createContext, use } from 'react';

import { createProfile, getProfileQuery, updateSettings, userKeys } from '@/api/users/profile';
import type { User, UserSettings } from '@/domain/users/user';
import { useLiveQuery } from '@/hooks/core/useLiveQuery';
import { useBackend } from '@/hooks/useServices';

export const ProfileProvider = createContext<User | null>(null);

/** Returns the signed-in user's live profile. Every screen behind the session gate has one. */
export function useProfile(): User {
  const profile = use(ProfileProvider);
  if (!profile) throw new Error('useProfile requires a ProfileProvider ancestor');
  return profile;
}

export function useProfileQuery(userId: string): UseQueryResult<User | null> {
  return useLiveQuery(getProfileQuery(useBackend(), userId));
}

export function useCreateProfile(): UseMutationResult<User, Error, string> {
  const backend = useBackend();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (displayName) => createProfile(backend, displayName),
    onSuccess: (user) => queryClient.setQueryData(userKeys.profile(user.id), user),
  });
}

/** Returns a function that shows a committed change at once, ahead of the profile's listener. */
export function usePatchProfile(): (fields: Partial<User>) => void {
  const queryClient = useQueryClient();
  const { id } = useProfile();
  return (fields) =>
    queryClient.setQueryData<User>(userKeys.profile(id), (user) => user && { ...user, ...fields });
}

export function useUpdateSettings(): UseMutationResult<void, Error, Partial<UserSettings>> {
  const backend = useBackend();
  const { id } = useProfile();
  const patchProfile = usePatchProfile();
  return useMutation({
    mutationFn: (settings) => updateSettings(backend, id, settings),
    onSuccess: (_result, settings) => patchProfile(settings),
  });
}
