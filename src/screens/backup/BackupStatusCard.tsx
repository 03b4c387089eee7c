import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CoverStrip } from '../../components/backup/CoverStrip';
import { Card } from '../../components/Card';
import { RetryNotice } from '../../components/feedback/RetryNotice';
import { Skeleton, SkeletonBlock } from '../../components/feedback/Skeleton';
import { DEFAULT_GALLERY_QUERY } from '../../models/galleryQuery';
import { useGetBackupStatusQuery } from '../../store/backupApi';
import { useListPoursInfiniteQuery } from '../../store/pourApi';
import { spacing } from '../../theme/layout';
import { useBackupSummary } from '../shared/useBackupSummary';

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
  const summary = useBackupSummary();

  if (isError) return <RetryNotice message={t('backup.statusFailed')} onRetry={refetch} />;
  if (!summary) {
    return (
      <Skeleton>
        <SkeletonBlock width="60%" height={24} />
      </Skeleton>
    );
  }
  const { title, changes } = summary;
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
