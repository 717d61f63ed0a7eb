import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks `text` whenever it changes. iOS has no live regions, so `aria-live` is silent there. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
