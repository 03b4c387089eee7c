import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While the screen is focused, Android Back calls `onBack` instead of leaving it. Null restores the default. */
export function useAndroidBack(onBack: (() => void) | null): void {
  const isEnabled = useIsFocused() && onBack !== null && Platform.OS === 'android';
  // The most recent subscription takes priority, so a new `onBack` must not cause a new subscription.
  const handleBack = useEffectEvent(() => onBack?.());

  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
