import { StyleSheet } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { SELECTION_INSET } from '../../../components/SelectionOutline';
import type { Photo } from '../../../models/photo';
import { useServices } from '../../../services/platformContext';
import { spacing } from '../../../theme/layout';
import { PhotoThumbnail } from './PhotoThumbnail';

// Without a threshold, the list's pan gesture also captures vertical scrolling.
const ACTIVATION_DISTANCE = 8;

type PhotoStripProps = {
  photos: Photo[];
  selectedPhotoId: string;
  onSelect: (photoId: string) => void;
  onMove: (fromIndex: number, toIndex: number) => void;
  onRemove: (photo: Photo) => void;
};

export function PhotoStrip({ photos, selectedPhotoId, onSelect, onMove, onRemove }: PhotoStripProps) {
  const { haptics } = useServices();
  return (
    <DraggableFlatList
      horizontal
      data={photos}
      keyExtractor={photo => photo.id}
      activationDistance={ACTIVATION_DISTANCE}
      showsHorizontalScrollIndicator={false}
      onDragBegin={() => haptics.playSelection()}
      onDragEnd={({ from, to }) => onMove(from, to)}
      containerStyle={styles.container}
      contentContainerStyle={styles.content}
      renderItem={({ item: photo, drag, isActive }) => {
        const index = photos.indexOf(photo);
        return (
          <PhotoThumbnail
            photo={photo}
            photoNumber={index + 1}
            isSelected={photo.id === selectedPhotoId}
            isDragging={isActive}
            onSelect={() => onSelect(photo.id)}
            onDragStart={drag}
            onMove={offset => onMove(index, index + offset)}
            onRemove={() => onRemove(photo)}
          />
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  container: { marginHorizontal: -spacing.screen, marginTop: -SELECTION_INSET },
  content: { paddingHorizontal: spacing.screen - SELECTION_INSET },
});
