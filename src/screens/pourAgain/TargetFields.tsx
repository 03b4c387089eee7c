import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { FormField } from '../../components/FormField';
import { LengthUnitControl } from '../../components/LengthUnitControl';
import { QuantityField } from '../../components/QuantityField';
import { SizeChip } from '../../components/SizeChip';
import { SurfaceChoices } from '../../components/SurfaceChoices';
import { SurfaceLengthFields } from '../../components/SurfaceLengthFields';
import { TitleRow } from '../../components/TitleRow';
import { hasSameSize, listRepeatSurfaces } from '../../models/commonSizes';
import { MAX_MULTIPLIER } from '../../models/scaling';
import type { Surface } from '../../models/surface';
import { useServices } from '../../services/platformContext';
import { formatNumberInput } from '../../utils/numberParsing';
import type { RepeatTarget } from './useRepeatTarget';

const COMMON_MULTIPLIERS = [0.5, 1, 1.5, 2, 3];

export function SizeFields({ source, target }: { source: Surface; target: RepeatTarget }) {
  const { t } = useTranslation();
  const { input, setInput } = target;
  const isSelected = (surface: Surface) => !target.isCustom && hasSameSize(surface, target.surface);
  return (
    <>
      <FormField label={t('repeat.newSize')}>
        <ChipGroup>
          <Chip
            label={t('repeat.sameSize')}
            isSelected={isSelected(source)}
            onPress={() => target.selectSurface(source)}
          />
          {listRepeatSurfaces(source).map((surface, index) => (
            <SizeChip
              key={index}
              surface={surface}
              isSelected={isSelected(surface)}
              onPress={() => target.selectSurface(surface)}
            />
          ))}
          <Chip
            label={t('repeat.otherSize')}
            isSelected={target.isCustom}
            onPress={target.selectCustomSize}
          />
        </ChipGroup>
      </FormField>
      {target.isCustom && (
        <>
          <TitleRow variant="heading" title={t('surface.title')}>
            <LengthUnitControl unit={input.unit} onChange={unit => setInput({ ...input, unit })} />
          </TitleRow>
          <SurfaceChoices input={input} onChange={setInput} />
          <SurfaceLengthFields input={input} onChange={setInput} />
        </>
      )}
    </>
  );
}

export function MultiplierField({ target }: { target: RepeatTarget }) {
  const { t } = useTranslation();
  const { decimalSeparator } = useServices().locale;
  const commonTexts = COMMON_MULTIPLIERS.map(multiplier => formatNumberInput(multiplier, decimalSeparator));
  return (
    <FormField>
      <QuantityField
        isRequired
        label={t('repeat.multiplier')}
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
        {t('repeat.multiplierHint')}
      </AppText>
    </FormField>
  );
}
