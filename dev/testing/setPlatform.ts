import { Platform } from 'react-native';

/** Replaces `Platform.OS` until the next jest.restoreAllMocks call. */
export function setPlatform(platform: 'ios' | 'android'): void {
  jest.replaceProperty(Platform, 'OS', platform);
}
