import { useEffect, useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 280;

/** Returns a press handler that calls `onSingleTap` once no second tap has followed. */
export function useDoubleTap(onSingleTap: () => void, onDoubleTap: () => void): () => void {
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(timerRef.current), []);

  return () => {
    if (timerRef.current !== undefined) {
      clearTimeout(timerRef.current);
      timerRef.current = undefined;
      onDoubleTap();
      return;
    }
    timerRef.current = setTimeout(() => {
      timerRef.current = undefined;
      onSingleTap();
    }, DOUBLE_TAP_INTERVAL_MS);
  };
}
