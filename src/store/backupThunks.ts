import type { TaskOptions } from '../models/backup/backupTask';
import type { RestoreCounts, RestorePreview } from '../workflows/backup/previewRestore';
import { restoreBackup } from '../workflows/backup/restoreBackup';
import { backupApi } from './backupApi';
import { resetSearchAndFilters } from './gallerySlice';
import { updateSettings } from './settingsSlice';
import type { AppThunk } from './store';

export type RestoreResult = { counts: RestoreCounts; hasSettingsError: boolean };

/** A thunk instead of a mutation, because RTK Query would put `preview` in an action. */
export function restoreLogbook(
  preview: RestorePreview,
  replacedPourIds: ReadonlySet<string>,
  options?: TaskOptions,
): AppThunk<Promise<RestoreResult>> {
  return async (dispatch, _getState, services) => {
    const counts = await restoreBackup(services, preview, replacedPourIds, options);
    dispatch(backupApi.util.invalidateTags(['Logbook']));
    if (preview.plan.newPours.length > 0) dispatch(resetSearchAndFilters({}));
    if (!preview.plan.isLogbookEmpty) return { counts, hasSettingsError: false };

    // The logbook now equals the backup, which the user has just selected from outside the app.
    await dispatch(backupApi.endpoints.recordBackup.initiate({ createdAt: preview.createdAt }));
    try {
      await dispatch(updateSettings(preview.settings));
      return { counts, hasSettingsError: false };
    } catch {
      return { counts, hasSettingsError: true };
    }
  };
}
