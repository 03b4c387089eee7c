import { migrateDatabase } from '../database/migrations';
import { getDraftFileNames } from '../models/draft';
import { deleteOrphanedPhotos } from '../workflows/deleteOrphanedPhotos';
import { selectDraftSession } from './draftSlice';
import { loadRecoveredDraft } from './draftThunks';
import { loadEntitlement } from './entitlementSlice';
import { loadMixingSession } from './mixingSlice';
import { loadSettings } from './settingsSlice';
import type { AppThunk } from './store';

// The cleanup lists every photo, so it follows the first render. It must precede any import or restore,
// whose files are unreferenced until they complete.
const PHOTO_CLEANUP_DELAY_MS = 750;

/** Loads what the first screen needs, and starts file cleanup. Rejects only if the database fails to open. */
export function initializeApp(): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    const { database, fileSystem, crashReporter } = services;
    const [isDraftReadable] = await Promise.all([
      dispatch(loadRecoveredDraft()),
      dispatch(loadSettings()),
      dispatch(loadEntitlement()),
      dispatch(loadMixingSession()),
    ]);
    // After loadRecoveredDraft, which may import a temporary file of the camera.
    await fileSystem.deleteTemporaryFiles().catch(crashReporter.reportError);
    await database.openConnection();
    const { isNewDatabase } = await migrateDatabase(database);

    // A new database or an unreadable draft supplies no references, so the cleanup could delete photos in use.
    if (isNewDatabase || !isDraftReadable) return;
    const getCurrentDraftFileNames = () => getDraftFileNames(selectDraftSession(getState()));
    setTimeout(() => {
      deleteOrphanedPhotos(services, getCurrentDraftFileNames).catch(crashReporter.reportError);
    }, PHOTO_CLEANUP_DELAY_MS);
  };
}
