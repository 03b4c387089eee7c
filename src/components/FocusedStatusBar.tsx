import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'react-native';

/** Overrides the status bar style of the theme while the enclosing screen is focused. */
export function FocusedStatusBar({ isBackgroundDark }: { isBackgroundDark: boolean }) {
  return useIsFocused() ? <StatusBar barStyle={isBackgroundDark ? 'light-content' : 'dark-content'} /> : null;
}
