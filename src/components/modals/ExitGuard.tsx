import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmDialog, type ConfirmDialogProps } from './ConfirmDialog';

type ExitGuardProps = Pick<ConfirmDialogProps, 'title' | 'message' | 'cancelLabel' | 'confirmLabel'> & {
  isEnabled: boolean;
  /** Returns true if `action` needs no confirmation. */
  isActionAllowed?: (action: NavigationAction) => boolean;
  /** Called after an intercepted action has been dispatched. */
  onExit?: () => void;
};

/** While `isEnabled` is true, asks for confirmation before the current route is removed. */
export function ExitGuard({ isEnabled, isActionAllowed, onExit, ...dialogProps }: ExitGuardProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  function exitRoute(action: NavigationAction) {
    navigation.dispatch(action);
    onExit?.();
  }

  usePreventRemove(isEnabled, ({ data: { action } }) => {
    if (isActionAllowed?.(action)) exitRoute(action);
    else setBlockedAction(action);
  });

  if (!blockedAction) return null;
  return (
    <ConfirmDialog
      isDestructive
      {...dialogProps}
      onConfirmed={() => exitRoute(blockedAction)}
      onClosed={() => setBlockedAction(null)}
    />
  );
}
