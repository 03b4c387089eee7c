import type { NonPaintKind, RecipeLine } from '../../models/recipe';
import type { IconName } from '../Icon';
import { IconCircle } from '../IconCircle';
import { PaintSwatch } from '../paint/PaintSwatch';

const KIND_ICONS: Record<NonPaintKind, IconName> = {
  medium: 'cup-water',
  additive: 'eyedropper',
  water: 'water-outline',
};

export function RecipeLineIcon({ line, size }: { line: RecipeLine; size?: number }) {
  if (line.kind === 'paint') return <PaintSwatch hex={line.paint.swatchHex} size={size} />;
  return <IconCircle icon={KIND_ICONS[line.kind]} size={size} />;
}
