import { useEffect, useState } from 'react';

import { MINUTE_MS } from '@/domain/time/durations';

/**
 * Returns the time in epoch milliseconds. It advances every minute, and also at each of
 * `deadlines`, so that state derived from a timestamp changes exactly on time.
 */
export function useNow(deadlines: number[] = []): number {
  const [now, setNow] = useState(Date.now);
  const nextUpdateAt = Math.min(now + MINUTE_MS, ...deadlines.filter((time) => time > now));

  useEffect(() => {
    const timer = setTimeout(
      () => setNow(Math.max(Date.now(), nextUpdateAt)),
      nextUpdateAt - Date.now(),
    );
    return () => clearTimeout(timer);
  }, [nextUpdateAt]);

  return now;
}
