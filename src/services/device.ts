import type { LengthUnit } from '../models/surface';

export interface Clock {
  /** Returns milliseconds since the Unix epoch. */
  getTimestamp(): number;
}

export interface IdGenerator {
  /** Returns a lowercase UUID. */
  createId: () => string;
}

export type Locale = {
  /** A BCP 47 tag for Intl formatting. */
  languageTag: string;
  decimalSeparator: '.' | ',';
  lengthUnit: LengthUnit;
  /** A valid ISO 4217 code. */
  currencyCode: string;
};

/** Feedback is optional, so neither method reports a failure. */
export interface Haptics {
  playSelection(): void;
  playSuccess(): void;
}

export interface WakeLock {
  /** Prevents the screen from sleeping until the returned function is called. */
  acquireLock(): () => void;
}

export interface Linking {
  /** Rejects if no app can open `url`. */
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
}

export interface SystemAppearance {
  /** Applies `appearance` to native views, such as the keyboard and pickers. */
  setAppearance(appearance: 'system' | 'light' | 'dark'): void;
}
