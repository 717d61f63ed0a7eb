import { useEffect, useEffectEvent } from 'react';

import { useGoBack } from '@/hooks/core/useGoBack';
import { showToast } from '@/state/toast';

/** Shows `message` and leaves the screen once `isDone`, when its `DiscardGuard` has stood down. */
export function useCloseEditor(isDone: boolean, message: string): void {
  const goBack = useGoBack();
  const closeEditor = useEffectEvent(() => {
    showToast(message, 'success');
    goBack();
  });
  useEffect(() => {
    if (isDone) closeEditor();
  }, [isDone]);
}
