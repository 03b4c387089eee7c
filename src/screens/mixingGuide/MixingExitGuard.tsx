import { useTranslation } from 'react-i18next';
import { ExitGuard } from '../../components/modals/ExitGuard';
import { useBeforeRemove } from '../../navigation/useBeforeRemove';
import { useAppDispatch } from '../../store/hooks';
import { closeMixing } from '../../store/mixingSlice';

/** Closes the mixing session when its screen is removed, after confirmation if `hasProgress` is true. */
export function MixingExitGuard({ hasProgress }: { hasProgress: boolean }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const closeSession = () => dispatch(closeMixing());
  useBeforeRemove(!hasProgress, closeSession);

  return (
    <ExitGuard
      isEnabled={hasProgress}
      title={t('repeat.guide.leaveTitle')}
      message={t('repeat.guide.leaveMessage')}
      cancelLabel={t('repeat.guide.keepMixing')}
      confirmLabel={t('repeat.guide.stopMixing')}
      // Finishing resets the stack to open the wizard, which discards nothing.
      isActionAllowed={action => action.type === 'RESET'}
      onExit={closeSession}
    />
  );
}
