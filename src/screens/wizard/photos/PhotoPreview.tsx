import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { IconCircle } from '../../../components/IconCircle';
import { PourCover } from '../../../components/PourCover';
import { MAX_PHOTO_COUNT, type Photo } from '../../../models/photo';
import { radii, spacing } from '../../../theme/layout';
import { ImportProgress } from './ImportProgress';

type PhotoPreviewProps = { photo: Photo; isCover: boolean; onMakeCover: () => void };

export function PhotoPreview({ photo, isCover, onMakeCover }: PhotoPreviewProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.frame}>
      <PourCover
        variant="full"
        cover={{ coverFileName: photo.fileName }}
        style={[StyleSheet.absoluteFill, styles.photo]}
      />
      <View style={styles.overlay}>
        {isCover ? (
          <Badge tone="overlay" label={t('wizard.photos.cover')} />
        ) : (
          <Chip icon="image-outline" label={t('wizard.photos.makeCover')} onPress={onMakeCover} />
        )}
      </View>
    </View>
  );
}

/** `remainingCount` is the number of photos that are still being imported. */
export function EmptyPhotoPreview({ remainingCount }: { remainingCount: number }) {
  const { t } = useTranslation();
  return (
    <Card isPadded style={[styles.frame, styles.emptyFrame]}>
      <IconCircle icon="camera-plus-outline" tone="info" size={72} />
      <AppText variant="heading" align="center" style={styles.emptyTitle}>
        {t('wizard.photos.emptyTitle')}
      </AppText>
      {remainingCount > 0 ? (
        <ImportProgress remainingCount={remainingCount} />
      ) : (
        <AppText variant="secondary" color="onSurfaceVariant" align="center" style={styles.emptyMessage}>
          {t('wizard.photos.emptyMessage', { maxCount: MAX_PHOTO_COUNT })}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The frame takes the remaining height, so the buttons below it stay visible on a small phone.
  frame: { flexGrow: 1, minHeight: 120, maxHeight: 520 },
  photo: { borderRadius: radii.card },
  overlay: { position: 'absolute', top: spacing.small, left: spacing.small },
  emptyFrame: { alignItems: 'center', justifyContent: 'center', gap: spacing.extraSmall },
  emptyTitle: { marginTop: spacing.medium },
  emptyMessage: { maxWidth: 220 },
});
