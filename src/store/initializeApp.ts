import { migrateDatabase } from '../database/migrations';
import { getDraftFileNames } from '../models/draft';
import { deleteOrphanedPhotos } from '../workflows/deleteOrphanedPhotos';
import { selectDraftSession } from './draftSlice';
import { loadRecoveredDraft } from './draftThunks';
import { loadEntitlement } from './entitlementSlice';
import { loadMixingSession } from './mixingSlice';
import { loadSettings } from './settingsSlice';
import type { AppThunk } from './store';

/** Loads what the first screen needs, and starts file cleanup. Rejects only if the database fails to open. */
export function initializeApp(): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    const { database, fileSystem, crashReporter } = services;
    await Promise.all([
      dispatch(loadSettings()),
      dispatch(loadEntitlement()),
      dispatch(loadMixingSession()),
      fileSystem.deleteTemporaryFiles().catch(crashReporter.reportError),
      database.openConnection(),
    ]);
    const { isNewDatabase } = await migrateDatabase(database);

    try {
      await dispatch(loadRecoveredDraft());
    } catch (error) {
      // An unreadable recovery copy may reference photos, so none are deleted.
      crashReporter.reportError(error);
      return;
    }
    // A new database references no photo, so the cleanup would delete every existing file.
    if (isNewDatabase) return;
    deleteOrphanedPhotos(services, () => getDraftFileNames(selectDraftSession(getState()))).catch(
      crashReporter.reportError,
    );
  };
}
