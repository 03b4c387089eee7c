import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionBar } from '../../components/ActionBar';
import { AppText } from '../../components/AppText';
import { StatusHeading } from '../../components/backup/StatusHeading';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { Section } from '../../components/Section';
import type { PourConflict } from '../../models/backup/restorePlan';
import { useAppNavigation } from '../../navigation/routes';
import { centeredColumn, spacing } from '../../theme/layout';
import { hasAdditions, type RestorePreview } from '../../workflows/backup/previewRestore';
import { ConflictRow } from './ConflictRow';
import { PreviewSummary } from './PreviewSummary';

type SelectionProps = {
  replacedPourIds: ReadonlySet<string>;
  onChange: (replacedPourIds: Set<string>) => void;
};
type RestoreReviewProps = SelectionProps & { preview: RestorePreview; onRestore: () => void };

export function RestoreReview({ preview, replacedPourIds, onChange, onRestore }: RestoreReviewProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { conflicts, isLogbookEmpty } = preview.plan;
  const replacedCount = replacedPourIds.size;
  const hasChanges = replacedCount > 0 || hasAdditions(preview.counts) || isLogbookEmpty;

  function setIsReplaced(pourId: string, isReplaced: boolean) {
    const pourIds = new Set(replacedPourIds);
    if (isReplaced) pourIds.add(pourId);
    else pourIds.delete(pourId);
    onChange(pourIds);
  }

  return (
    <>
      <View style={styles.list}>
        <CardList
          items={conflicts}
          getKey={conflict => conflict.localPour.id}
          renderRow={conflict => (
            <ConflictRow
              conflict={conflict}
              isReplaced={replacedPourIds.has(conflict.localPour.id)}
              onChange={isReplaced => setIsReplaced(conflict.localPour.id, isReplaced)}
            />
          )}
          header={
            <View style={styles.header}>
              <PreviewSummary preview={preview} />
              {conflicts.length > 0 && (
                <ConflictHeader conflicts={conflicts} replacedPourIds={replacedPourIds} onChange={onChange} />
              )}
              {conflicts.length === 0 && !hasChanges && (
                <StatusHeading
                  icon="check"
                  tone="success"
                  title={t('restore.upToDateTitle')}
                  message={t('restore.upToDateMessage')}
                />
              )}
            </View>
          }
        />
      </View>
      <ActionBar>
        {hasChanges ? (
          <Button
            isExpanded
            label={t(replacedCount > 0 ? 'restore.confirmReplace' : 'restore.confirm', {
              count: replacedCount,
            })}
            onPress={onRestore}
          />
        ) : (
          <Button isExpanded label={t('common.done')} onPress={navigation.goBack} />
        )}
      </ActionBar>
    </>
  );
}

function ConflictHeader({
  conflicts,
  replacedPourIds,
  onChange,
}: SelectionProps & { conflicts: PourConflict[] }) {
  const { t } = useTranslation();
  return (
    <Section title={t('restore.conflicts.title', { count: conflicts.length })}>
      <AppText variant="secondary" color="onSurfaceVariant">
        {t('restore.conflicts.hint')}
      </AppText>
      {conflicts.length > 1 && (
        <ChipGroup>
          <Chip
            label={t('restore.conflicts.keepAll')}
            isSelected={replacedPourIds.size === 0}
            onPress={() => onChange(new Set())}
          />
          <Chip
            label={t('restore.conflicts.replaceAll')}
            isSelected={replacedPourIds.size === conflicts.length}
            onPress={() => onChange(new Set(conflicts.map(conflict => conflict.localPour.id)))}
          />
        </ChipGroup>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  list: { ...centeredColumn, flex: 1 },
  header: { gap: spacing.screen, paddingTop: spacing.small, paddingBottom: spacing.medium },
});
