import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has VoiceOver read `text`. iOS has no live regions; for Android, set `aria-live` on the view. */
export function announceOnIos(text: string): void {
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }
}

/** Calls `announceOnIos` when `text` appears or changes. */
export function useIosAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text !== undefined) announceOnIos(text);
  }, [text]);
}
