import { useTranslation } from 'react-i18next';
import { RecoveryDialog } from '../../components/modals/RecoveryDialog';
import { useAppNavigation } from '../../navigation/routes';
import { selectDraftStatus } from '../../store/draftSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { closeMixing, resumeMixing, selectRecoveredMixingSession } from '../../store/mixingSlice';

/** Waits until no draft is recovered or open, so that it never opens with the draft's dialog. */
export function MixingRecoveryDialog() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const session = useAppSelector(selectRecoveredMixingSession);
  const draftStatus = useAppSelector(selectDraftStatus);

  function continueMixing() {
    dispatch(resumeMixing());
    navigation.navigate('MixingGuide');
  }

  if (!session || draftStatus !== 'closed') return null;
  return (
    <RecoveryDialog
      title={t('repeat.guide.recoveryTitle')}
      message={t('repeat.guide.recoveryMessage', { title: session.values.title })}
      continueLabel={t('repeat.guide.continueMixing')}
      onContinue={continueMixing}
      onDiscard={() => dispatch(closeMixing())}
    />
  );
}
