import { AccessibilityInfo, Platform } from 'react-native';

/** iOS has no tab trait, so VoiceOver would read a tab as plain text. */
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function announceMessage(message: string): void {
  // Without `queue`, VoiceOver interrupts the previous message.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  else AccessibilityInfo.announceForAccessibility(message);
}
