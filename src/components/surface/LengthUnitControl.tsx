import { useTranslation } from 'react-i18next';
import { LENGTH_UNITS, type LengthUnit } from '../../models/surface';
import { SegmentedControl } from '../fields/SegmentedControl';

type LengthUnitControlProps = { unit: LengthUnit; onChange: (unit: LengthUnit) => void };

export function LengthUnitControl({ unit, onChange }: LengthUnitControlProps) {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      isCompact
      label={t('surface.unit')}
      values={LENGTH_UNITS}
      selectedValue={unit}
      getLabel={value => t(`terms.lengthUnits.${value}`)}
      onChange={onChange}
    />
  );
}
