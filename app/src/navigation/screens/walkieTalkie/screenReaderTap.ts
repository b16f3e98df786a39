import type {AccessibilityProps} from 'react-native';

/** Gives a button that is held a screen reader's double tap as well, which cannot hold anything. */
export function screenReaderTap(onTap: () => void): AccessibilityProps {
  return {
    // VoiceOver calls the first, and TalkBack the action.
    onAccessibilityTap: onTap,
    accessibilityActions: [{name: 'activate'}],
    onAccessibilityAction: onTap,
  };
}
