import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/I18nProvider';
import type { ComparedProperty } from '../../models/comparison/compareAttempts';
import type { PourDetail } from '../../models/pour';
import type { Surface } from '../../models/surface';

export function usePropertyFormatter() {
  const { t } = useTranslation();
  const { formatDepth, formatShape, formatSize } = useFormatters();

  function formatShapeAndSize(surface: Surface): string {
    const { shape } = surface;
    const size = formatSize(surface);
    const isShapeImplied = size !== null && shape !== 'oval' && shape !== 'other';
    return [!isShapeImplied && formatShape(shape), size ?? t('compare.noSize'), formatDepth(surface)]
      .filter(Boolean)
      .join(', ');
  }

  return function formatProperty(pour: PourDetail, property: ComparedProperty): string {
    if (property === 'technique') return pour.techniqueName;
    return property === 'size'
      ? formatShapeAndSize(pour.surface)
      : t(`terms.surfaceTypes.${pour.surface.type}`);
  };
}
