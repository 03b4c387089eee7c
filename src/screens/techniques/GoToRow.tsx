import { CardSegment } from '../../components/CardSegment';
import { GoToButton } from '../../components/GoToButton';
import { Icon } from '../../components/Icon';
import { useReorderActions } from '../../components/useReorderActions';
import type { TechniqueSummary } from '../../models/technique';
import { DRAG_DELAY_MS } from '../../theme/layout';
import type { MoveOffset } from '../../utils/arrays';
import { TechniqueRow } from './TechniqueRow';

type GoToRowProps = {
  technique: TechniqueSummary;
  isFirst: boolean;
  isLast: boolean;
  isDragging: boolean;
  onDragStart: () => void;
  onMove: (offset: MoveOffset) => void;
  onOpenMenu: () => void;
  onToggleGoTo: () => void;
};

export function GoToRow({
  technique,
  isFirst,
  isLast,
  isDragging,
  onDragStart,
  onMove,
  onOpenMenu,
  onToggleGoTo,
}: GoToRowProps) {
  const reorderActions = useReorderActions(onMove);
  return (
    <CardSegment isFirst={isFirst || isDragging} isLast={isLast || isDragging}>
      <TechniqueRow
        technique={technique}
        trailing={<Icon name="drag-horizontal-variant" />}
        accessory={<GoToButton technique={technique} onPress={onToggleGoTo} />}
        delayLongPress={DRAG_DELAY_MS}
        onPress={onOpenMenu}
        onLongPress={onDragStart}
        {...reorderActions}
      />
    </CardSegment>
  );
}
