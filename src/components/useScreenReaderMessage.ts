import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Makes VoiceOver or TalkBack read `message` each time it changes. */
export function useScreenReaderMessage(message: string | undefined): void {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
