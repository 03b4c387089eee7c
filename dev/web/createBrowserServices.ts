import { migrateDatabase } from '../../src/database/migrations';
import type { Locale } from '../../src/services/device';
import { createPhotoStorage } from '../../src/services/photoStorage';
import type { MemoryServices } from '../createMemoryServices';
import { createFakeBilling } from '../fakeBilling';
import { createFaultInjector } from '../faultInjector';
import { createMemoryArchiver } from '../memoryArchiver';
import { seedActiveEntitlement } from '../seedServices';
import {
  createBrowserDocumentPicker,
  createBrowserPhotoPicker,
  createBrowserSharing,
  createCanvasImageEncoder,
} from './browserMedia';
import { createBrowserKeyValueStorage, loadBrowserDatabase, loadBrowserFileSystem } from './browserStorage';
import { previewParameters } from './previewParameters';
import { seedPreview } from './seedPreview';

function getBrowserLocale(): Locale {
  const languageTag = new Intl.NumberFormat().resolvedOptions().locale;
  return {
    languageTag,
    decimalSeparator: (0.5).toLocaleString().includes(',') ? ',' : '.',
    lengthUnit: languageTag.startsWith('en-US') ? 'in' : 'cm',
    // Browsers do not expose a regional currency.
    currencyCode: 'USD',
  };
}

export async function createBrowserServices(): Promise<MemoryServices> {
  const { entitlementStatus, billingMode, photoPermission, writeFailureMode, readFailureMode } =
    previewParameters;
  const faults = createFaultInjector();
  const clock = { getTimestamp: () => Date.now() };
  const keyValueStorage = createBrowserKeyValueStorage(faults);
  const fileSystem = await loadBrowserFileSystem(faults);
  const { database, isNewDatabase } = await loadBrowserDatabase(faults, fileSystem);
  const photoStorage = createPhotoStorage(fileSystem, createCanvasImageEncoder(fileSystem));

  if (entitlementStatus === 'active') await seedActiveEntitlement({ keyValueStorage, clock });
  // The fake store starts from the cached entitlement, so a purchase survives a reload.
  const activePlanId = JSON.parse((await keyValueStorage.getItem('entitlement')) ?? '{}').planId ?? null;

  const services: MemoryServices = {
    faults,
    clock,
    database,
    fileSystem,
    keyValueStorage,
    archiver: createMemoryArchiver(fileSystem),
    billing: createFakeBilling({ clock, mode: billingMode, activePlanId }),
    crashReporter: { reportError: error => console.warn('Reported error:', error) },
    documentPicker: createBrowserDocumentPicker(fileSystem),
    haptics: { playSelection() {}, playSuccess() {} },
    idGenerator: { createId: () => crypto.randomUUID() },
    linking: {
      openUrl: async url => void window.open(url, '_blank', 'noopener'),
      async openAppSettings() {},
    },
    locale: getBrowserLocale(),
    photoPicker: createBrowserPhotoPicker(photoPermission === 'denied'),
    photoStorage: {
      ...photoStorage,
      importPhoto: (sourceUri, photoId) =>
        photoStorage.importPhoto(sourceUri, photoId).finally(fileSystem.persistFiles),
    },
    sharing: createBrowserSharing(fileSystem),
    systemAppearance: { setAppearance() {} },
    wakeLock: { acquireLock: () => () => {} },
  };

  await seedPreview(services, isNewDatabase);
  if (writeFailureMode) {
    // The first migration belongs to startup, which writeFailureMode does not affect.
    await database.openConnection();
    await migrateDatabase(database);
    faults.rejectWrites(writeFailureMode);
  }
  if (readFailureMode) faults.rejectReads();
  return services;
}
