import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import type { ColorName } from '../../../theme/colors';
import { DRAG_DELAY_MS } from '../../../theme/layout';
import type { OpenRecipeSheet } from './recipeSheet';

type MoveButtonProps = {
  id: string;
  name: string;
  color?: ColorName;
  onDragStart?: () => void;
  onOpenSheet: OpenRecipeSheet;
};

/** A press opens the move menu of the line or mix with `id`. With `onDragStart`, it is also a drag handle. */
export function MoveButton({ id, name, color, onDragStart, onOpenSheet }: MoveButtonProps) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={onDragStart ? 'drag-horizontal-variant' : 'dots-horizontal'}
      label={t('recipe.move', { name })}
      variant="plain"
      color={color}
      delayLongPress={DRAG_DELAY_MS}
      onLongPress={onDragStart}
      onPress={() => onOpenSheet({ kind: 'moveMenu', id, name })}
    />
  );
}
