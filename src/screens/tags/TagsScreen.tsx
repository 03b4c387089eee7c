import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { CardListSkeleton } from '../../components/CardList';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ErrorState } from '../../components/feedback/ErrorState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { TagSummary } from '../../models/tag';
import type { RootScreenProps } from '../../navigation/routes';
import { useListTagsQuery } from '../../store/tagApi';
import { centeredColumn, spacing } from '../../theme/layout';
import { TagActionModal, type TagAction } from './TagActionModal';
import { TagList } from './TagList';

export function TagsScreen({ navigation }: RootScreenProps<'Tags'>) {
  const { t } = useTranslation();
  const { data: tags, isError, refetch } = useListTagsQuery();
  const [action, setAction] = useState<TagAction | null>(null);

  function openMenu(tag: TagSummary) {
    Keyboard.dismiss();
    setAction({ kind: 'menu', tag });
  }

  function renderContent() {
    if (isError) return <ErrorState title={t('tags.loadError')} onRetry={refetch} />;
    if (!tags) return <CardListSkeleton />;
    if (tags.length === 0) {
      return <EmptyState icon="tag-outline" title={t('tags.emptyTitle')} message={t('tags.emptyMessage')} />;
    }
    return <TagList tags={tags} onSelect={openMenu} />;
  }

  return (
    <Screen>
      <ScreenHeader title={t('tags.title')} onExit={navigation.goBack} />
      <View style={styles.content}>{renderContent()}</View>
      {action && <TagActionModal action={action} onChange={setAction} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...centeredColumn, flex: 1, paddingTop: spacing.small },
});
