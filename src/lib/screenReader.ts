import { AccessibilityInfo } from 'react-native';

/** At the default priority, VoiceOver stops when its focus moves, as it does when a sheet closes. */
export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { priority: 'high' });
}
