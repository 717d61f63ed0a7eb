import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { signInWithGoogle, signOutUser } from '@/api/session/auth';
import { useServices } from '@/hooks/useServices';

export { useSession } from '@/state/session';

export function useSignIn(): UseMutationResult<void, Error, void> {
  const { backend, googleSignIn } = useServices();
  return useMutation({
    mutationFn: () => signInWithGoogle(backend, googleSignIn),
    meta: { showsOwnError: true },
  });
}

export function useSignOut(): UseMutationResult<void, Error, void> {
  const { backend, googleSignIn } = useServices();
  return useMutation({ mutationFn: () => signOutUser(backend, googleSignIn) });
}
