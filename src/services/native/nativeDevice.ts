import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { uuid } from 'expo-modules-core';
import { Appearance, Linking as SystemLinking, Platform } from 'react-native';
import { isCurrencyCode } from '../../utils/currencies';
import type { Clock, Haptics, IdGenerator, Linking, Locale, SystemAppearance, WakeLock } from '../device';

const FALLBACK_CURRENCY_CODE = 'USD';

/** Haptics and wake locks are optional, and Android rejects them if unsupported or without an activity. */
function ignoreRejection(operation: Promise<void>): void {
  operation.catch(() => undefined);
}

function playHaptic(androidHaptic: AndroidHaptics, playIosHaptic: () => Promise<void>): void {
  // On Android, the iOS-style functions use the vibrator instead of the system's touch feedback.
  ignoreRejection(Platform.OS === 'android' ? performAndroidHapticsAsync(androidHaptic) : playIosHaptic());
}

export const nativeClock: Clock = { getTimestamp: () => Date.now() };

export const nativeIdGenerator: IdGenerator = { createId: () => uuid.v4() };

export function getDeviceLocale(): Locale {
  const [{ languageTag, decimalSeparator, measurementSystem, currencyCode }] = getLocales();
  return {
    languageTag,
    decimalSeparator: decimalSeparator === ',' ? ',' : '.',
    lengthUnit: measurementSystem === 'us' || measurementSystem === 'uk' ? 'in' : 'cm',
    currencyCode: currencyCode && isCurrencyCode(currencyCode) ? currencyCode : FALLBACK_CURRENCY_CODE,
  };
}

export const nativeHaptics: Haptics = {
  playSelection: () => playHaptic(AndroidHaptics.Clock_Tick, selectionAsync),
  playSuccess: () =>
    playHaptic(AndroidHaptics.Confirm, () => notificationAsync(NotificationFeedbackType.Success)),
};

export const nativeWakeLock: WakeLock = {
  acquireLock() {
    // Each lock has its own tag, so releasing one does not release another.
    const tag = uuid.v4();
    ignoreRejection(activateKeepAwakeAsync(tag));
    return () => ignoreRejection(deactivateKeepAwake(tag));
  },
};

export const nativeLinking: Linking = {
  openUrl: url => SystemLinking.openURL(url),
  openAppSettings: () => SystemLinking.openSettings(),
};

export const nativeSystemAppearance: SystemAppearance = {
  setAppearance: appearance =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
};
