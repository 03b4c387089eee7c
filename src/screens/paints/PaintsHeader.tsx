import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { SearchField } from '../../components/fields/SearchField';
import { SegmentedControl } from '../../components/fields/SegmentedControl';
import { TitleRow } from '../../components/TitleRow';
import { countBrands, PAINT_SORT_ORDERS, type Paint, type PaintQuery } from '../../models/paint';
import { spacing } from '../../theme/layout';

type PaintsHeaderProps = {
  /** Undefined until the library has loaded. */
  libraryPaints?: Paint[];
  query: PaintQuery;
  onChangeQuery: (query: PaintQuery) => void;
};

export function PaintsHeader({ libraryPaints, query, onChangeQuery }: PaintsHeaderProps) {
  const { t } = useTranslation();
  const isLibraryEmpty = libraryPaints?.length === 0;
  return (
    <View style={styles.header}>
      <TitleRow title={t('tabs.Paints')}>
        {libraryPaints && !isLibraryEmpty && <LibraryCounts paints={libraryPaints} />}
      </TitleRow>
      {!isLibraryEmpty && (
        <>
          <SearchField
            label={t('paints.search')}
            placeholder={t('paints.searchPlaceholder')}
            value={query.searchText}
            onChangeText={searchText => onChangeQuery({ ...query, searchText })}
          />
          <SegmentedControl
            label={t('paints.sortOrder')}
            values={PAINT_SORT_ORDERS}
            selectedValue={query.sortOrder}
            getLabel={sortOrder => t(`paints.sortOrders.${sortOrder}`)}
            onChange={sortOrder => onChangeQuery({ ...query, sortOrder })}
          />
        </>
      )}
    </View>
  );
}

function LibraryCounts({ paints }: { paints: Paint[] }) {
  const { t } = useTranslation();
  const brandCount = useMemo(() => countBrands(paints), [paints]);
  return (
    <AppText variant="secondary" color="onSurfaceVariant">
      {t('paints.colorCount', { count: paints.length })} · {t('paints.brandCount', { count: brandCount })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.medium,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.small,
    paddingBottom: spacing.medium,
  },
});
