import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CoverStrip } from '../../components/backup/CoverStrip';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { DEFAULT_GALLERY_QUERY } from '../../models/galleryQuery';
import { useGetBackupStatusQuery } from '../../store/backupApi';
import { useListPoursInfiniteQuery } from '../../store/pourApi';
import { spacing } from '../../theme/layout';
import { useBackupSummaryLines } from './useBackupSummary';

export function BackupStatusCard() {
  const { t } = useTranslation();
  const pours = useListPoursInfiniteQuery(DEFAULT_GALLERY_QUERY).data?.pages[0]?.pours;
  return (
    <Card isPadded style={styles.card}>
      {pours?.length !== 0 && <CoverStrip covers={pours ?? []} />}
      <LastBackup />
      <AppText variant="secondary" color="onSurfaceVariant">
        {t('backup.intro')}
      </AppText>
    </Card>
  );
}

function LastBackup() {
  const { t } = useTranslation();
  const { isError, refetch } = useGetBackupStatusQuery();
  const summaryLines = useBackupSummaryLines();

  if (isError) {
    const retryButton = <Button variant="text" size="small" label={t('common.retry')} onPress={refetch} />;
    return <Notice tone="error" message={t('backup.statusFailed')} action={retryButton} />;
  }
  if (!summaryLines) {
    return (
      <Skeleton>
        <SkeletonBlock width="60%" height={24} />
      </Skeleton>
    );
  }
  const [title, changes] = summaryLines;
  return (
    <View>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {changes !== undefined && <AppText variant="bodyMedium">{changes}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.medium },
});
