import type { SqlDriver } from '../database/sqlDriver';
import type { Archiver } from './archiver';
import type { Billing } from './billing';
import type { CrashReporter } from './crashReporter';
import type { Clock, Haptics, IdGenerator, Linking, Locale, SystemAppearance, WakeLock } from './device';
import type { DocumentPicker } from './documentPicker';
import type { FileSystem } from './fileSystem';
import type { KeyValueStorage } from './keyValueStorage';
import type { PhotoPicker } from './photoPicker';
import type { PhotoStorage } from './photoStorage';
import type { Sharing } from './sharing';

/** Everything platform-specific that the app calls. Each entry point builds one and passes it to App. */
export type Services = {
  archiver: Archiver;
  billing: Billing;
  clock: Clock;
  crashReporter: CrashReporter;
  database: SqlDriver;
  documentPicker: DocumentPicker;
  fileSystem: FileSystem;
  haptics: Haptics;
  idGenerator: IdGenerator;
  keyValueStorage: KeyValueStorage;
  linking: Linking;
  locale: Locale;
  photoPicker: PhotoPicker;
  photoStorage: PhotoStorage;
  sharing: Sharing;
  systemAppearance: SystemAppearance;
  wakeLock: WakeLock;
};
