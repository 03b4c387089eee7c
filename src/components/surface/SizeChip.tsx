import { useTranslation } from 'react-i18next';
import type { Surface } from '../../models/surface';
import { Chip } from '../Chip';

type SizeChipProps = { surface: Surface; isSelected: boolean; onPress: () => void };

/** A common size, whose lengths are integers. */
export function SizeChip({ surface: { shape, width, height, diameter, unit }, ...chipProps }: SizeChipProps) {
  const { t } = useTranslation();
  const label =
    shape === 'circle'
      ? t('surface.commonDiameter', { diameter: String(diameter), unit: t(`terms.lengthUnits.${unit}`) })
      : t('surface.commonSize', { width: String(width), height: String(height) });
  return <Chip label={label} {...chipProps} />;
}
