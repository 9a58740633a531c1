import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Tells a screen reader each new text, and draws nothing. iOS has no live regions. */
export function Announcement({text}: {text: string}) {
  useEffect(() => {
    if (text !== '') {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
  return null;
}
