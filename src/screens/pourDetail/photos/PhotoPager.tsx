import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
  type CarouselRenderItemInfo,
} from 'react-native-reanimated-carousel';
import { PourCover } from '../../../components/PourCover';
import { Touchable } from '../../../components/Touchable';
import type { Photo } from '../../../models/photo';
import { getCover, type Pour } from '../../../models/pour';
import { MOTION_DURATION_MS, spacing } from '../../../theme/layout';
import { PhotoCounter } from './PhotoCounter';
import { PhotoViewer } from './PhotoViewer';

const PAN_THRESHOLD = 10;
// Prevents the photo from dimming at the start of a swipe.
const PRESS_DELAY_MS = 100;
const PAGE_ANIMATION = { type: 'timing', duration: MOTION_DURATION_MS } as const;

/** Leaves vertical drags to the enclosing scroll view. */
function configurePanGesture(gesture: CarouselPanGesture) {
  gesture.activeOffsetX([-PAN_THRESHOLD, PAN_THRESHOLD]).failOffsetY([-PAN_THRESHOLD, PAN_THRESHOLD]);
}

export function PhotoPager({ pour, size }: { pour: Pour; size: { width: number; height: number } }) {
  const { t } = useTranslation();
  const carouselRef = useRef<CarouselRef>(null);
  const [photoIndex, setPhotoIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const photoCount = pour.photos.length;

  function renderPhoto({ item: photo, index, relativeProgress }: CarouselRenderItemInfo<Photo>) {
    function openViewer() {
      const isDragged = Math.abs(relativeProgress.get() * size.width) >= 1;
      if (!isDragged) setViewerIndex(index);
    }

    return (
      <Touchable
        aria-label={t('detail.photoLabel', { photoNumber: index + 1, photoCount })}
        accessibilityHint={t('detail.photoHint')}
        tabIndex={index === photoIndex ? 0 : -1}
        unstable_pressDelay={PRESS_DELAY_MS}
        onPress={openViewer}
        style={size}
      >
        <PourCover
          variant="full"
          cover={{ ...getCover(pour), coverFileName: photo.fileName }}
          style={styles.photo}
        />
      </Touchable>
    );
  }

  return (
    <>
      <Carousel
        ref={carouselRef}
        data={pour.photos}
        keyExtractor={photo => photo.id}
        renderItem={renderPhoto}
        scrollEnabled={photoCount > 1}
        overscrollEnabled={false}
        animation={PAGE_ANIMATION}
        onConfigurePanGesture={configurePanGesture}
        onSnapToItem={setPhotoIndex}
        style={size}
      />
      <View style={styles.counter}>
        <PhotoCounter photoIndex={photoIndex} photoCount={photoCount} />
      </View>
      {viewerIndex !== null && (
        <PhotoViewer
          pour={pour}
          initialIndex={viewerIndex}
          onIndexChange={index => carouselRef.current?.scrollTo({ index, animated: false })}
          onClosed={() => setViewerIndex(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1, borderRadius: 0, pointerEvents: 'none' },
  counter: { position: 'absolute', right: spacing.screen, bottom: spacing.medium, pointerEvents: 'none' },
});
