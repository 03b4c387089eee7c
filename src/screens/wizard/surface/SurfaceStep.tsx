import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../../components/ChipGroup';
import { FormField } from '../../../components/fields/FormField';
import { ScrollContent } from '../../../components/ScrollContent';
import { LengthUnitControl } from '../../../components/surface/LengthUnitControl';
import { SizeChip } from '../../../components/surface/SizeChip';
import { SurfaceChoices } from '../../../components/surface/SurfaceChoices';
import { SurfaceLengthFields } from '../../../components/surface/SurfaceLengthFields';
import { TitleRow } from '../../../components/TitleRow';
import { hasSameSize, listCommonSurfaces } from '../../../models/commonSizes';
import type { PourDraft } from '../../../models/draft';
import { getCover } from '../../../models/pour';
import type { Surface } from '../../../models/surface';
import { createSurfaceInput, parsePartialSurface, type SurfaceInput } from '../../../models/surfaceInput';
import { useServices } from '../../../services/platformContext';
import { updateDraft } from '../../../store/draftSlice';
import { useAppDispatch } from '../../../store/hooks';
import { SurfaceSummary } from './SurfaceSummary';

export function SurfaceStep({ draft }: { draft: PourDraft }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { decimalSeparator } = useServices().locale;
  const input = draft.surface;
  const surface = parsePartialSurface(input, decimalSeparator);
  const commonSurfaces = listCommonSurfaces(surface);

  function updateSurface(changedInput: SurfaceInput) {
    dispatch(updateDraft({ surface: changedInput }));
  }

  function selectSize(commonSurface: Surface) {
    updateSurface({ ...createSurfaceInput(commonSurface, decimalSeparator), depth: input.depth });
  }

  return (
    <ScrollContent>
      <TitleRow title={t('surface.title')}>
        <LengthUnitControl unit={input.unit} onChange={unit => updateSurface({ ...input, unit })} />
      </TitleRow>
      <SurfaceSummary surface={surface} cover={getCover(draft)} />
      <SurfaceChoices input={input} onChange={updateSurface} />
      {commonSurfaces.length > 0 && (
        <FormField label={t('surface.size')}>
          <ChipGroup isScrollable>
            {commonSurfaces.map((commonSurface, index) => (
              <SizeChip
                key={index}
                surface={commonSurface}
                isSelected={hasSameSize(commonSurface, surface)}
                onPress={() => selectSize(commonSurface)}
              />
            ))}
          </ChipGroup>
        </FormField>
      )}
      <SurfaceLengthFields input={input} onChange={updateSurface} />
    </ScrollContent>
  );
}
