import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { FormField } from '../../components/fields/FormField';
import { LengthUnitControl } from '../../components/surface/LengthUnitControl';
import { SizeChip } from '../../components/surface/SizeChip';
import { SurfaceChoices } from '../../components/surface/SurfaceChoices';
import { SurfaceLengthFields } from '../../components/surface/SurfaceLengthFields';
import { TitleRow } from '../../components/TitleRow';
import { hasSameSize, listRepeatSurfaces } from '../../models/commonSizes';
import type { Surface } from '../../models/surface';
import type { RepeatTarget } from './useRepeatTarget';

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
