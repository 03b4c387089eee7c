import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { ChipGroup } from '../../../components/ChipGroup';
import { FormField } from '../../../components/fields/FormField';
import { SearchField } from '../../../components/fields/SearchField';
import { rankFilterOptions, type FilterOption } from '../../../models/filterOptions';
import { toggleItem } from '../../../utils/arrays';
import { filterByName } from '../../../utils/textNormalization';

const INITIAL_OPTION_COUNT = 12;
const OPTION_PAGE_SIZE = 40;
const MIN_SEARCHABLE_OPTION_COUNT = 20;

type OptionChipsProps = {
  label: string;
  searchLabel: string;
  options: FilterOption[];
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
};

/** A multiple choice that displays the most used and the selected options, and the others on request. */
export function OptionChips({ label, searchLabel, options, selectedIds, onChange }: OptionChipsProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [maxOptionCount, setMaxOptionCount] = useState(INITIAL_OPTION_COUNT);

  const rankedOptions = rankFilterOptions(options, selectedIds);
  if (rankedOptions.length === 0) return null;

  const matchingOptions = filterByName(rankedOptions, searchText);
  const visibleOptions = matchingOptions.filter(
    ({ id }, index) => index < maxOptionCount || selectedIds.includes(id),
  );
  const hiddenCount = matchingOptions.length - visibleOptions.length;
  return (
    <FormField label={label}>
      {rankedOptions.length >= MIN_SEARCHABLE_OPTION_COUNT && (
        <SearchField
          label={searchLabel}
          placeholder={searchLabel}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <ChipGroup>
        {visibleOptions.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            isSelected={selectedIds.includes(id)}
            onPress={() => onChange(toggleItem(selectedIds, id))}
          />
        ))}
        {hiddenCount > 0 && (
          <Chip
            icon="chevron-down"
            label={t('gallery.filter.moreOptions', { hiddenCount })}
            onPress={() => setMaxOptionCount(maxOptionCount + OPTION_PAGE_SIZE)}
          />
        )}
        {matchingOptions.length === 0 && (
          <AppText variant="secondary" color="onSurfaceVariant">
            {t('gallery.filter.noOptions')}
          </AppText>
        )}
      </ChipGroup>
    </FormField>
  );
}
