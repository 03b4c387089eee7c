import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { CardList } from '../../components/CardList';
import { NoMatchesState } from '../../components/feedback/NoMatchesState';
import { SearchField } from '../../components/fields/SearchField';
import { Icon } from '../../components/Icon';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import type { TagSummary } from '../../models/tag';
import { spacing } from '../../theme/layout';
import { filterByName } from '../../utils/textNormalization';

export function TagList({ tags, onSelect }: { tags: TagSummary[]; onSelect: (tag: TagSummary) => void }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [searchText, setSearchText] = useState('');
  const matchingTags = useMemo(() => filterByName(tags, searchText), [tags, searchText]);

  return (
    <>
      <View style={styles.header}>
        <SearchField
          label={t('tags.search')}
          placeholder={t('tags.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
        <AppText variant="secondary" color="onSurfaceVariant">
          {t('tags.hint')}
        </AppText>
      </View>
      {matchingTags.length === 0 ? (
        <NoMatchesState title={t('tags.noMatchesTitle')} message={t('tags.noMatchesMessage')} />
      ) : (
        <CardList
          items={matchingTags}
          getKey={tag => tag.id}
          renderRow={tag => (
            <ListRow
              title={tag.name}
              subtitle={t('common.pourCount', { count: tag.pourCount })}
              leading={<IconCircle icon="tag-outline" />}
              trailing={<Icon name="dots-horizontal" />}
              onPress={() => onSelect(tag)}
            />
          )}
          scrollResetKey={searchText}
          bottomInset={insets.bottom}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.medium, paddingHorizontal: spacing.screen, paddingBottom: spacing.medium },
});
