import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { PourCover } from '../../components/PourCover';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { DEFAULT_GALLERY_QUERY } from '../../models/galleryQuery';
import type { Cover } from '../../models/pour';
import { useGetBackupStatusQuery } from '../../store/backupApi';
import { useListPoursInfiniteQuery } from '../../store/pourApi';
import { radii, spacing } from '../../theme/layout';
import { createRange } from '../../utils/arrays';
import { useBackupSummaryLines } from './useBackupSummary';

const COVER_COUNT = 5;
const EMPTY_COVER: Cover = { coverFileName: null, swatchHexes: [] };

export function BackupStatusCard() {
  const { t } = useTranslation();
  const pours = useListPoursInfiniteQuery(DEFAULT_GALLERY_QUERY).data?.pages[0]?.pours;
  return (
    <Card isPadded style={styles.card}>
      <View aria-hidden style={styles.covers}>
        {createRange(COVER_COUNT).map(index => (
          <PourCover key={index} cover={pours?.[index] ?? EMPTY_COVER} style={styles.cover} />
        ))}
      </View>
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
  card: { gap: spacing.extraSmall },
  covers: { flexDirection: 'row', gap: spacing.small, marginBottom: spacing.medium },
  cover: { flex: 1, aspectRatio: 1, borderRadius: radii.small },
});
