import { getLatestSurface } from '../database/pourRepository';
import { createDraft, draftSessionSchema, type RepeatValues, type WizardStep } from '../models/draft';
import type { Pour } from '../models/pour';
import { copyRecipe } from '../models/recipeCopy';
import { createEmptySurface } from '../models/surfaceInput';
import { readStoredJson } from '../services/keyValueStorage';
import { toDateString } from '../utils/dates';
import { openDraft, recoverDraft } from './draftSlice';
import { selectSettings } from './settingsSlice';
import type { AppThunk } from './store';

/** A new pour starts with the surface type and shape of the latest pour. */
export function startNewDraft(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { database, idGenerator, clock, locale, crashReporter }) => {
    const latestSurface = await getLatestSurface(database).catch(crashReporter.reportError);
    const emptySurface = createEmptySurface(selectSettings(getState()).defaultUnit);
    const { type, shape } = latestSurface ?? emptySurface;
    const draft = createDraft(
      {
        id: idGenerator.createId(),
        pourDate: toDateString(clock.getTimestamp()),
        surface: { ...emptySurface, type, shape },
      },
      locale.decimalSeparator,
    );
    dispatch(openDraft({ mode: 'create', step: 'photos', draft, initialDraft: draft, soldOn: null }));
  };
}

export function startEditDraft(pour: Pour, step: WizardStep): AppThunk {
  return (dispatch, _getState, { locale }) => {
    const draft = createDraft(pour, locale.decimalSeparator);
    dispatch(
      openDraft({ mode: 'edit', step, draft, initialDraft: draft, soldOn: pour.sale?.soldOn ?? null }),
    );
  };
}

export function startRepeatDraft(values: RepeatValues): AppThunk {
  return (dispatch, _getState, { idGenerator, clock, locale }) => {
    const draft = createDraft(
      {
        ...values,
        id: idGenerator.createId(),
        pourDate: toDateString(clock.getTimestamp()),
        recipe: copyRecipe(values.recipe, idGenerator.createId),
      },
      locale.decimalSeparator,
    );
    dispatch(openDraft({ mode: 'repeat', step: 'photos', draft, initialDraft: draft, soldOn: null }));
  };
}

/** Rejects if a recovery copy may exist but cannot be read. */
export function loadRecoveredDraft(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { keyValueStorage }) => {
    const session = await readStoredJson(keyValueStorage, 'draft', draftSessionSchema);
    if (session) dispatch(recoverDraft(session));
  };
}
