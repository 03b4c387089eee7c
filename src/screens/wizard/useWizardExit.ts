import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';
import { hasUnsavedChanges, type DraftSession } from '../../models/draft';
import { useAppNavigation } from '../../navigation/routes';
import { useBeforeRemove } from '../../navigation/useBeforeRemove';
import { useLogbookNavigation } from '../../navigation/useLogbookNavigation';
import { discardDraft } from '../../store/draftThunks';
import { useAppDispatch } from '../../store/hooks';

type PendingOperations = { isImporting: boolean; isSaving: boolean };

/** Guards every removal of the wizard route, and leaves the route after a save or a confirmed discard. */
export function useWizardExit(session: DraftSession, { isImporting, isSaving }: PendingOperations) {
  const navigation = useAppNavigation();
  const { openPour } = useLogbookNavigation();
  const dispatch = useAppDispatch();
  const [outcome, setOutcome] = useState<'saved' | 'discarded' | null>(null);
  const [isDiscardDialogOpen, setIsDiscardDialogOpen] = useState(false);
  const isGuarded = outcome === null && (isImporting || isSaving || hasUnsavedChanges(session));

  usePreventRemove(isGuarded, () => {
    // A write in progress cannot be canceled, so there is nothing to discard.
    if (isSaving) return;
    Keyboard.dismiss();
    setIsDiscardDialogOpen(true);
  });

  useBeforeRemove(!isGuarded && outcome !== 'saved', () => dispatch(discardDraft()));

  const navigateAfterExit = useEffectEvent(() => {
    const isAboveDetail = navigation.getState().routes.at(-2)?.name === 'PourDetail';
    const isReturningToPour = session.mode === 'edit' && isAboveDetail;
    navigation.goBack();
    if (outcome === 'saved' && !isReturningToPour) openPour(session.draft.id);
  });

  // usePreventRemove blocks all navigation until a render has disabled it.
  useEffect(() => {
    if (outcome) navigateAfterExit();
  }, [outcome]);

  return {
    isDiscardDialogOpen,
    closeDiscardDialog: () => setIsDiscardDialogOpen(false),
    requestExit: () => navigation.goBack(),
    exitWizard: setOutcome,
  };
}
