import { useTranslation } from 'react-i18next';
import type { AccessibilityProps } from 'react-native';
import type { MoveOffset } from '../utils/arrays';

/** Returns the "Move up" and "Move down" screen reader actions of a draggable row. */
export function useReorderActions(onMove: (offset: MoveOffset) => void): AccessibilityProps {
  const { t } = useTranslation();
  return {
    accessibilityActions: [
      { name: 'moveUp', label: t('common.moveUp') },
      { name: 'moveDown', label: t('common.moveDown') },
    ],
    onAccessibilityAction: event => onMove(event.nativeEvent.actionName === 'moveUp' ? -1 : 1),
  };
}
