import { useEffect, useEffectEvent } from 'react';

import { useGoBack } from '@/hooks/core/useGoBack';
import { showToast } from '@/state/toast';

/** Shows `message` and leaves the screen once `isDone`, after the render that disables its guard. */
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
