import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader say `text` when it appears or changes. `role="alert"` alone is silent on a phone. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text !== undefined) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
