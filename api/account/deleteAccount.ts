import { callEndpoint } from '@/api/core/callEndpoint';
import { deleteAccountEndpoint } from '@/domain/account/endpoints';
import type { Backend } from '@/services/backend/types';

export function deleteAccount(backend: Backend): Promise<null> {
  return callEndpoint(backend, deleteAccountEndpoint, {});
}
