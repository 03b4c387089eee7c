import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { SearchField } from '../../components/fields/SearchField';
import { TitleRow } from '../../components/TitleRow';
import { hasSearchOrFilters } from '../../models/activeFilters';
import type { GalleryQuery, PourFilters } from '../../models/galleryQuery';
import { setFilters, setSearchText, setSortOrder } from '../../store/gallerySlice';
import { useAppDispatch } from '../../store/hooks';
import { useCountPoursQuery } from '../../store/pourApi';
import { spacing } from '../../theme/layout';
import { ActiveFilterChips } from './filter/ActiveFilterChips';
import { FilterButton } from './filter/FilterButton';
import { SortButton } from './SortButton';

/** `totalCount` ignores the search and filters, and is undefined until it has loaded. */
type GalleryHeaderProps = { query: GalleryQuery; totalCount: number | undefined };

export function GalleryHeader({ query, totalCount }: GalleryHeaderProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const applyFilters = (filters: PourFilters) => dispatch(setFilters(filters));

  if (totalCount === 0 && !hasSearchOrFilters(query)) {
    return (
      <View style={styles.header}>
        <TitleRow title={t('tabs.Gallery')} />
      </View>
    );
  }
  return (
    <View style={styles.header}>
      <TitleRow title={t('tabs.Gallery')}>
        <ResultCount query={query} totalCount={totalCount} />
        <SortButton sortOrder={query.sortOrder} onChange={sortOrder => dispatch(setSortOrder(sortOrder))} />
      </TitleRow>
      <View style={styles.searchRow}>
        <SearchField
          label={t('gallery.search')}
          placeholder={t('gallery.searchPlaceholder')}
          value={query.searchText}
          onChangeText={text => dispatch(setSearchText(text))}
          style={styles.searchField}
        />
        <FilterButton filters={query.filters} onChange={applyFilters} />
      </View>
      <ActiveFilterChips filters={query.filters} onChange={applyFilters} />
    </View>
  );
}

function ResultCount({ query, totalCount }: GalleryHeaderProps) {
  const { t } = useTranslation();
  const { data: matchCount, isError } = useCountPoursQuery(query);
  if (isError || matchCount === undefined || totalCount === undefined) return null;
  return (
    <AppText variant="secondary" color="onSurfaceVariant">
      {matchCount < totalCount
        ? t('gallery.matchCount', { matchCount, totalCount })
        : t('common.pourCount', { count: matchCount })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.small, paddingHorizontal: spacing.screen, paddingVertical: spacing.small },
  searchRow: { flexDirection: 'row', gap: spacing.small },
  searchField: { flex: 1 },
});
