import { type AccessibilityProps, Platform } from 'react-native';

/** iOS maps `tab` and `tablist` to no trait. VoiceOver reads a button in a `tabbar` as a tab. */
export const TAB_ROLES = Platform.select<Record<'list' | 'tab', AccessibilityProps>>({
  ios: { list: { accessibilityRole: 'tabbar' }, tab: { role: 'button' } },
  default: { list: { role: 'tablist' }, tab: { role: 'tab' } },
});
