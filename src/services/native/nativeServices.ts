import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { NativeComponents } from '../nativeComponents';
import { createPhotoStorage } from '../photoStorage';
import type { Services } from '../services';
import { nativeArchiver } from './nativeArchiver';
import { createNativeBilling } from './nativeBilling';
import { createNativeCrashReporter } from './nativeCrashReporter';
import { NativeDatePicker } from './NativeDatePicker';
import {
  getDeviceLocale,
  nativeClock,
  nativeHaptics,
  nativeIdGenerator,
  nativeLinking,
  nativeSystemAppearance,
  nativeWakeLock,
} from './nativeDevice';
import { nativeDocumentPicker } from './nativeDocumentPicker';
import { nativeFileSystem } from './nativeFileSystem';
import { nativeImageEncoder } from './nativeImageEncoder';
import { createNativeKeyValueStorage } from './nativeKeyValueStorage';
import { nativePhotoPicker } from './nativePhotoPicker';
import { nativeSharing } from './nativeSharing';
import { createNativeSqlDriver } from './nativeSqlDriver';

export const nativeComponents: NativeComponents = { DatePicker: NativeDatePicker, SafeAreaProvider };

/** Starts crash reporting. The database and the billing store connect later, on request. */
export function createNativeServices(): Services {
  const crashReporter = createNativeCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN);
  return {
    archiver: nativeArchiver,
    billing: createNativeBilling(nativeClock, crashReporter),
    clock: nativeClock,
    crashReporter,
    database: createNativeSqlDriver(),
    documentPicker: nativeDocumentPicker,
    fileSystem: nativeFileSystem,
    haptics: nativeHaptics,
    idGenerator: nativeIdGenerator,
    keyValueStorage: createNativeKeyValueStorage(),
    linking: nativeLinking,
    locale: getDeviceLocale(),
    photoPicker: nativePhotoPicker,
    photoStorage: createPhotoStorage(nativeFileSystem, nativeImageEncoder),
    sharing: nativeSharing,
    systemAppearance: nativeSystemAppearance,
    wakeLock: nativeWakeLock,
  };
}
