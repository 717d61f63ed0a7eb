import { focusManager, type QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { setOnline } from '@/api/core/connection';
import { createQueryClient } from '@/api/core/queryClient';
import { useBackend } from '@/hooks/useServices';
import { getErrorMessage } from '@/locales/errorMessages';
import { watchConnectivity, watchForeground } from '@/services/deviceStatus';
import { showToast } from '@/state/toast';

/** Creates the query client and keeps it informed of connectivity and app focus. */
export function useAppQueryClient(): QueryClient {
  const backend = useBackend();
  const [queryClient] = useState(() =>
    createQueryClient((error) => showToast(getErrorMessage(error), 'error')),
  );

  useEffect(() => watchConnectivity((isOnline) => setOnline(backend, isOnline)), [backend]);
  useEffect(() => watchForeground((isForeground) => focusManager.setFocused(isForeground)), []);

  return queryClient;
}
