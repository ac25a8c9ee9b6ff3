import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say these words when they appear or change. iOS has no live regions to do it. */
export function useAnnouncement(words: string | undefined): void {
  useEffect(() => {
    if (words) AccessibilityInfo.announceForAccessibility(words);
  }, [words]);
}
