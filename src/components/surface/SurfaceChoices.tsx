import { useTranslation } from 'react-i18next';
import { SURFACE_SHAPES, SURFACE_TYPES, type SurfaceShape } from '../../models/surface';
import { setShape, type SurfaceInput } from '../../models/surfaceInput';
import { Chip } from '../Chip';
import { ChipGroup } from '../ChipGroup';
import { FormField } from '../fields/FormField';
import type { IconName } from '../Icon';

const MIN_VISIBLE_CHIP_COUNT = 3;

const SHAPE_ICONS: Record<SurfaceShape, IconName> = {
  rectangle: 'rectangle-outline',
  square: 'square-outline',
  circle: 'circle-outline',
  oval: 'ellipse-outline',
  other: 'shape-outline',
};

type SurfaceChoicesProps = { input: SurfaceInput; onChange: (input: SurfaceInput) => void };

/** The type and shape of a surface. */
export function SurfaceChoices({ input, onChange }: SurfaceChoicesProps) {
  const { t } = useTranslation();
  return (
    <>
      <FormField label={t('surface.type')}>
        <ChipGroup isScrollable startsAtEnd={SURFACE_TYPES.indexOf(input.type) >= MIN_VISIBLE_CHIP_COUNT}>
          {SURFACE_TYPES.map(type => (
            <Chip
              key={type}
              label={t(`terms.surfaceTypes.${type}`)}
              isSelected={type === input.type}
              onPress={() => onChange({ ...input, type })}
            />
          ))}
        </ChipGroup>
      </FormField>
      <FormField label={t('surface.shape')}>
        <ChipGroup isScrollable startsAtEnd={SURFACE_SHAPES.indexOf(input.shape) >= MIN_VISIBLE_CHIP_COUNT}>
          {SURFACE_SHAPES.map(shape => (
            <Chip
              key={shape}
              label={t(`terms.surfaceShapes.${shape}`)}
              icon={SHAPE_ICONS[shape]}
              isSelected={shape === input.shape}
              onPress={() => onChange(setShape(input, shape))}
            />
          ))}
        </ChipGroup>
      </FormField>
    </>
  );
}
