import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { PourCover } from '../../../components/PourCover';
import { getCover, type Pour } from '../../../models/pour';
import { useLogbookNavigation } from '../../../navigation/useLogbookNavigation';
import { spacing } from '../../../theme/layout';
import { PhotoPager } from './PhotoPager';

export function PhotoSection({ pour, size }: { pour: Pour; size: { width: number; height: number } }) {
  const { t } = useTranslation();
  const { openEditWizard } = useLogbookNavigation();
  return (
    <View style={size}>
      {pour.photos.length > 0 ? (
        // The key resets the pager to the cover after photos are added, removed or reordered.
        <PhotoPager key={pour.photos.map(photo => photo.id).join()} pour={pour} size={size} />
      ) : (
        <>
          <PourCover cover={getCover(pour)} style={styles.placeholder} />
          <View style={styles.addButton}>
            <Button
              variant="tonal"
              size="small"
              icon="camera-plus-outline"
              label={t('detail.addPhotos')}
              onPress={() => openEditWizard(pour, 'photos')}
            />
          </View>
        </>
      )}
      {pour.sale && <Badge tone="overlay" label={t('common.sold')} style={styles.soldBadge} />}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1, borderRadius: 0 },
  addButton: { position: 'absolute', alignSelf: 'center', bottom: '20%' },
  soldBadge: { position: 'absolute', left: spacing.screen, bottom: spacing.medium, pointerEvents: 'none' },
});
