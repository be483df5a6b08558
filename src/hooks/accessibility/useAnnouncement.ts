import {useEffect} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';

/**
 * Makes VoiceOver read `message` when it appears or changes. iOS has no live regions, so call it
 * for a view with `aria-live`, which does the same for TalkBack.
 */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, {queue: true});
    }
  }, [message]);
}
