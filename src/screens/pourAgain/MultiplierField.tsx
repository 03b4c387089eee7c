import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { FormField } from '../../components/fields/FormField';
import { QuantityField } from '../../components/fields/QuantityField';
import { MAX_MULTIPLIER } from '../../models/scaling';
import { useServices } from '../../services/platformContext';
import { formatNumberInput } from '../../utils/numberParsing';
import type { RepeatTarget } from './useRepeatTarget';

const COMMON_MULTIPLIERS = [0.5, 1, 1.5, 2, 3];

type MultiplierFieldProps = { target: RepeatTarget; isInParts: boolean };

export function MultiplierField({ target, isInParts }: MultiplierFieldProps) {
  const { t } = useTranslation();
  const { decimalSeparator } = useServices().locale;
  const commonTexts = COMMON_MULTIPLIERS.map(multiplier => formatNumberInput(multiplier, decimalSeparator));
  return (
    <FormField>
      <QuantityField
        isRequired
        label={t(isInParts ? 'repeat.measuredMultiplier' : 'repeat.multiplier')}
        value={target.multiplierText}
        maxValue={MAX_MULTIPLIER}
        onChangeText={target.setMultiplierText}
      />
      <ChipGroup>
        {commonTexts.map(text => (
          <Chip
            key={text}
            label={t('terms.scaleFactor', { scaleFactor: text })}
            isSelected={text === target.multiplierText}
            onPress={() => target.setMultiplierText(text)}
          />
        ))}
      </ChipGroup>
      <AppText variant="secondary" color="onSurfaceVariant">
        {t(isInParts ? 'repeat.measuredMultiplierHint' : 'repeat.multiplierHint')}
      </AppText>
    </FormField>
  );
}
