import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useAppNavigation } from '../../navigation/routes';
import { useAppDispatch } from '../../store/hooks';
import { closeMixing } from '../../store/mixingSlice';

/** Closes the mixing session when its screen is removed, after confirmation if `hasProgress` is true. */
export function MixingExitGuard({ hasProgress }: { hasProgress: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  function exitGuide(action: NavigationAction) {
    navigation.dispatch(action);
    dispatch(closeMixing());
  }

  usePreventRemove(hasProgress, ({ data: { action } }) => {
    // Finishing resets the stack to open the wizard, which discards nothing.
    if (action.type === 'RESET') exitGuide(action);
    else setBlockedAction(action);
  });

  useEffect(() => {
    if (hasProgress) return;
    return navigation.addListener('beforeRemove', () => dispatch(closeMixing()));
  }, [hasProgress, navigation, dispatch]);

  if (!blockedAction) return null;
  return (
    <ConfirmDialog
      isDestructive
      title={t('repeat.guide.leaveTitle')}
      message={t('repeat.guide.leaveMessage')}
      cancelLabel={t('repeat.guide.keepMixing')}
      confirmLabel={t('repeat.guide.stopMixing')}
      onConfirmed={() => exitGuide(blockedAction)}
      onClosed={() => setBlockedAction(null)}
    />
  );
}
