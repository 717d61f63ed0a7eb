import { useIsFocused } from 'expo-router';
import { useState } from 'react';

/**
 * Returns a key that changes when `contentKey` changes while another screen covers this one.
 * Android detaches a covered map, which then keeps the markers that React removes.
 */
export function useRemountKey(contentKey: string): number {
  const isFocused = useIsFocused();
  const [previousContentKey, setPreviousContentKey] = useState(contentKey);
  const [remountCount, setRemountCount] = useState(0);

  if (contentKey !== previousContentKey) {
    setPreviousContentKey(contentKey);
    if (!isFocused) setRemountCount(remountCount + 1);
  }
  return remountCount;
}
