import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces `text` when it changes. Native screen readers don't announce `role="alert"`. */
export const useAnnouncement = (text: string | undefined): void => {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
};
