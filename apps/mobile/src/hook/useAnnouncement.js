import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

// Has a screen reader say each new `text`. A live region would not do: iOS has
// none, and Android's is silent when it first appears.
export const useAnnouncement = (text) =>
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
