import { onlineManager } from '@tanstack/react-query';
import { disableNetwork, enableNetwork } from 'firebase/firestore';

import type { Backend } from '@/services/backend/types';

/** Tells both clients the connectivity, so that Firestore reconnects without its backoff delay. */
export function setOnline(backend: Backend, isOnline: boolean): void {
  if (isOnline === onlineManager.isOnline()) return;
  void (isOnline ? enableNetwork : disableNetwork)(backend.firestore);
  onlineManager.setOnline(isOnline);
}
