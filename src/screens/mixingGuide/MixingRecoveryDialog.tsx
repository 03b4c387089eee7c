import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { useModalController } from '../../components/useModalController';
import { useAppNavigation } from '../../navigation/routes';
import { selectDraftStatus } from '../../store/draftSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { closeMixing, resumeMixing, selectRecoveredMixingSession } from '../../store/mixingSlice';

/** Waits until no draft is recovered or open, so that it never opens with the draft's dialog. */
export function MixingRecoveryDialog() {
  const session = useAppSelector(selectRecoveredMixingSession);
  const draftStatus = useAppSelector(selectDraftStatus);
  return session && draftStatus === 'closed' ? <RecoveryPrompt title={session.values.title} /> : null;
}

function RecoveryPrompt({ title }: { title: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  // Both actions change the session status, which unmounts this dialog.
  const controller = useModalController(() => {});

  function continueMixing() {
    controller.closeModal(() => {
      dispatch(resumeMixing());
      navigation.navigate('MixingGuide');
    });
  }

  return (
    <Dialog
      controller={controller}
      title={t('repeat.guide.recoveryTitle')}
      message={t('repeat.guide.recoveryMessage', { title })}
      onRequestClose={continueMixing}
    >
      <Button label={t('repeat.guide.continueMixing')} onPress={continueMixing} />
      <Button
        label={t('common.discard')}
        variant="danger"
        onPress={() => controller.closeModal(() => dispatch(closeMixing()))}
      />
    </Dialog>
  );
}
