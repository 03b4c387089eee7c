import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconCircle } from '../../../components/IconCircle';
import { Touchable } from '../../../components/Touchable';
import { useReorderActions } from '../../../components/useReorderActions';
import type { Photo } from '../../../models/photo';
import { DRAG_DELAY_MS, spacing } from '../../../theme/layout';
import type { MoveOffset } from '../../../utils/arrays';
import { SelectableCover } from '../SelectableCover';

const THUMBNAIL_SIZE = 78;
const REMOVE_ICON_SIZE = 26;
// Extends the target to 44 pt, mostly away from the center of the thumbnail.
const REMOVE_HIT_SLOP = { top: 10, right: 10, bottom: 8, left: 8 };

type PhotoThumbnailProps = {
  photo: Photo;
  photoNumber: number;
  isSelected: boolean;
  isDragging: boolean;
  onSelect: () => void;
  onDragStart: () => void;
  onMove: (offset: MoveOffset) => void;
  onRemove: () => void;
};

export function PhotoThumbnail({
  photo,
  photoNumber,
  isSelected,
  isDragging,
  onSelect,
  onDragStart,
  onMove,
  onRemove,
}: PhotoThumbnailProps) {
  const { t } = useTranslation();
  const reorderActions = useReorderActions(onMove);
  return (
    <View style={isDragging && styles.dragging}>
      <Touchable
        aria-label={t('wizard.photos.photo', { photoNumber })}
        accessibilityState={{ selected: isSelected }}
        onPress={onSelect}
        delayLongPress={DRAG_DELAY_MS}
        onLongPress={onDragStart}
        {...reorderActions}
      >
        <SelectableCover
          fileName={photo.fileName}
          width={THUMBNAIL_SIZE}
          height={THUMBNAIL_SIZE}
          isSelected={isSelected || isDragging}
        />
      </Touchable>
      <Touchable
        aria-label={t('wizard.photos.removePhoto', { photoNumber })}
        hitSlop={REMOVE_HIT_SLOP}
        onPress={onRemove}
        style={styles.removeButton}
      >
        <IconCircle icon="close" tone="overlay" size={REMOVE_ICON_SIZE} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  dragging: { opacity: 0.85 },
  removeButton: { position: 'absolute', top: spacing.small, right: spacing.small },
});
