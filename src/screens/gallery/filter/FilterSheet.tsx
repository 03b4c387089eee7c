import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { ChipGroup } from '../../../components/ChipGroup';
import { FieldError } from '../../../components/fields/FieldError';
import { FormField } from '../../../components/fields/FormField';
import { SegmentedControl } from '../../../components/fields/SegmentedControl';
import { BottomSheet } from '../../../components/modals/BottomSheet';
import { useModalController } from '../../../components/modals/useModalController';
import { validateDateRange } from '../../../models/dateRange';
import { EMPTY_FILTERS, STATUS_FILTERS, type PourFilters } from '../../../models/galleryQuery';
import { RATINGS } from '../../../models/pour';
import { toggleItem } from '../../../utils/arrays';
import { ColorFamilyField } from './ColorFamilyField';
import { DateRangeField } from './DateRangeField';
import { TechniqueAndTagFields } from './TechniqueAndTagFields';

type FilterSheetProps = {
  initialFilters: PourFilters;
  /** Called for Apply, and with EMPTY_FILTERS for Reset. */
  onApply: (filters: PourFilters) => void;
  onClosed: () => void;
};

export function FilterSheet({ initialFilters, onApply, onClosed }: FilterSheetProps) {
  const { t } = useTranslation();
  const controller = useModalController(onClosed);
  const [filters, setFilters] = useState(initialFilters);
  const errorCode = filters.dateRange && validateDateRange(filters.dateRange);
  const errorMessage = errorCode ? t(`gallery.filter.dateRangeErrors.${errorCode}`) : undefined;

  function updateFilters(changes: Partial<PourFilters>) {
    setFilters({ ...filters, ...changes });
  }

  function resetFilters() {
    setFilters(EMPTY_FILTERS);
    onApply(EMPTY_FILTERS);
  }

  function applyFilters() {
    onApply(filters);
    controller.closeModal();
  }

  return (
    <BottomSheet
      controller={controller}
      title={t('gallery.filter.title')}
      trailing={
        <Button isEdgeAligned variant="text" label={t('gallery.filter.reset')} onPress={resetFilters} />
      }
      footer={
        <>
          {errorMessage !== undefined && <FieldError message={errorMessage} />}
          <Button label={t('gallery.filter.apply')} isDisabled={errorCode !== null} onPress={applyFilters} />
        </>
      }
    >
      <FormField label={t('gallery.filter.rating')}>
        <ChipGroup>
          {RATINGS.map(rating => (
            <Chip
              key={rating}
              icon="star"
              label={String(rating)}
              accessibilityLabel={t('common.starCount', { count: rating })}
              isSelected={filters.ratings.includes(rating)}
              onPress={() => updateFilters({ ratings: toggleItem(filters.ratings, rating) })}
            />
          ))}
        </ChipGroup>
      </FormField>
      <TechniqueAndTagFields filters={filters} onChange={updateFilters} />
      <ColorFamilyField
        selectedFamilies={filters.colorFamilies}
        onChange={colorFamilies => updateFilters({ colorFamilies })}
      />
      <FormField label={t('gallery.filter.status')}>
        <SegmentedControl
          label={t('gallery.filter.status')}
          values={STATUS_FILTERS}
          selectedValue={filters.status}
          getLabel={status => t(`gallery.filter.statuses.${status}`)}
          onChange={status => updateFilters({ status })}
        />
      </FormField>
      <DateRangeField
        range={filters.dateRange}
        errorMessage={errorMessage}
        onChange={dateRange => updateFilters({ dateRange })}
      />
    </BottomSheet>
  );
}
