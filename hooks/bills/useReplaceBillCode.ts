import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { replaceBillCode } from '@/api/bills/billActions';
import { usePatchProfile } from '@/hooks/users/useProfile';
import { useBackend } from '@/hooks/useServices';

export function useReplaceBillCode(): UseMutationResult<{ billCode: string }, Error, void> {
  const backend = useBackend();
  const patchProfile = usePatchProfile();
  return useMutation({
    mutationFn: () => replaceBillCode(backend),
    onSuccess: ({ billCode }) => patchProfile({ billCode }),
  });
}
