import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../../components/ChipGroup';
import { RemovableChip } from '../../../components/RemovableChip';
import { useFormatters } from '../../../i18n/I18nProvider';
import { listActiveFilters, removeActiveFilter, type ActiveFilter } from '../../../models/activeFilters';
import type { PourFilters } from '../../../models/galleryQuery';
import { useListTagsQuery } from '../../../store/tagApi';
import { useListTechniquesQuery } from '../../../store/techniqueApi';

type ActiveFilterChipsProps = { filters: PourFilters; onChange: (filters: PourFilters) => void };

export function ActiveFilterChips({ filters, onChange }: ActiveFilterChipsProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { data: techniques } = useListTechniquesQuery(undefined, { skip: filters.techniqueIds.length === 0 });
  const { data: tags } = useListTagsQuery(undefined, { skip: filters.tagIds.length === 0 });
  const activeFilters = listActiveFilters(filters);

  function getLabel({ category, value }: ActiveFilter): string {
    switch (category) {
      case 'rating':
        return t('common.starCount', { count: value });
      case 'technique':
        return techniques?.find(({ id }) => id === value)?.name ?? t('gallery.filter.technique');
      case 'tag':
        return tags?.find(({ id }) => id === value)?.name ?? t('gallery.filter.tags');
      case 'color':
        return t(`gallery.filter.colorFamilies.${value}`);
      case 'status':
        return t(`gallery.filter.statuses.${value}`);
      case 'dateRange':
        return t('gallery.filter.dateRange', { from: formatDate(value.from), to: formatDate(value.to) });
    }
  }

  if (activeFilters.length === 0) return null;
  return (
    <ChipGroup isScrollable>
      {activeFilters.map((activeFilter, index) => (
        <RemovableChip
          key={index}
          label={getLabel(activeFilter)}
          onRemove={() => onChange(removeActiveFilter(filters, activeFilter))}
        />
      ))}
    </ChipGroup>
  );
}
