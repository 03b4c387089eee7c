import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { ConfirmDialog } from '../../../components/modals/ConfirmDialog';
import { ScrollContent } from '../../../components/ScrollContent';
import { TitleRow } from '../../../components/TitleRow';
import { MAX_PHOTO_COUNT, type Photo } from '../../../models/photo';
import { useServices } from '../../../services/platformContext';
import { removeDraftPhoto } from '../../../store/draftPhotoThunks';
import { updateDraft } from '../../../store/draftSlice';
import { useAppDispatch } from '../../../store/hooks';
import { spacing } from '../../../theme/layout';
import { moveItem } from '../../../utils/arrays';
import { ImportProgress } from './ImportProgress';
import { EmptyPhotoPreview, PhotoPreview } from './PhotoPreview';
import { PhotoStrip } from './PhotoStrip';
import type { PhotoImport } from './usePhotoImport';

const SOURCE_BUTTONS = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'library', icon: 'image-multiple-outline' },
] as const;

export function PhotosStep({ photos, photoImport }: { photos: Photo[]; photoImport: PhotoImport }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const dispatch = useAppDispatch();
  const [selectedPhotoId, setSelectedPhotoId] = useState<string | null>(null);
  const [photoToRemove, setPhotoToRemove] = useState<Photo | null>(null);
  const { isImporting, remainingCount, addPhotos } = photoImport;
  const selectedPhoto = photos.find(photo => photo.id === selectedPhotoId) ?? photos[0];

  function movePhoto(fromIndex: number, toIndex: number) {
    haptics.playSelection();
    dispatch(updateDraft({ photos: moveItem(photos, fromIndex, toIndex) }));
  }

  return (
    <ScrollContent contentContainerStyle={styles.content}>
      <TitleRow title={t('wizard.steps.photos')}>
        <AppText variant="bodyStrong" color="onSurfaceVariant">
          {t('wizard.photos.count', { photoCount: photos.length, maxCount: MAX_PHOTO_COUNT })}
        </AppText>
      </TitleRow>
      {selectedPhoto ? (
        <>
          <PhotoPreview
            photo={selectedPhoto}
            isCover={selectedPhoto === photos[0]}
            onMakeCover={() => movePhoto(photos.indexOf(selectedPhoto), 0)}
          />
          <View style={styles.strip}>
            <PhotoStrip
              photos={photos}
              selectedPhotoId={selectedPhoto.id}
              onSelect={setSelectedPhotoId}
              onMove={movePhoto}
              onRemove={setPhotoToRemove}
            />
            {remainingCount > 0 && <ImportProgress remainingCount={remainingCount} />}
            {remainingCount === 0 && photos.length > 1 && (
              <AppText variant="secondary" color="onSurfaceVariant">
                {t('wizard.photos.reorderHint')}
              </AppText>
            )}
          </View>
        </>
      ) : (
        <EmptyPhotoPreview remainingCount={remainingCount} />
      )}
      {photos.length < MAX_PHOTO_COUNT ? (
        <ButtonRow>
          {SOURCE_BUTTONS.map(({ source, icon }) => (
            <Button
              key={source}
              isExpanded
              variant="tonal"
              icon={icon}
              label={t(`wizard.photos.${source}`)}
              isDisabled={isImporting}
              onPress={() => addPhotos(source)}
            />
          ))}
        </ButtonRow>
      ) : (
        <AppText variant="secondaryMedium">
          {t('wizard.photos.limitHint', { maxCount: MAX_PHOTO_COUNT })}
        </AppText>
      )}
      {photoToRemove && (
        <ConfirmDialog
          isDestructive
          title={t('wizard.photos.removeTitle')}
          message={t('wizard.photos.removeMessage')}
          cancelLabel={t('wizard.photos.keep')}
          confirmLabel={t('wizard.photos.remove')}
          onConfirmed={() => dispatch(removeDraftPhoto(photoToRemove))}
          onClosed={() => setPhotoToRemove(null)}
        />
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.medium, paddingBottom: spacing.large },
  strip: { gap: spacing.small },
});
