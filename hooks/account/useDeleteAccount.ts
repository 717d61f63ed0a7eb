import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { deleteAccount } from '@/api/account/deleteAccount';
import { usePatchProfile } from '@/hooks/users/useProfile';
import { useBackend } from '@/hooks/useServices';

export function useDeleteAccount(): UseMutationResult<null, Error, void> {
  const backend = useBackend();
  const patchProfile = usePatchProfile();
  return useMutation({
    mutationFn: () => deleteAccount(backend),
    onSuccess: () => patchProfile({ isDeleting: true }),
    meta: { showsOwnError: true },
  });
}
