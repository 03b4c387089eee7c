import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

const MIN_TWO_COLUMN_WIDTH = 680;
const MIN_PHOTO_ASPECT_RATIO = 13 / 15;
const MAX_PHOTO_WINDOW_FRACTION = { oneColumn: 0.52, twoColumns: 0.42 };

export type DetailLayout = { width: number; photoHeight: number; hasTwoColumns: boolean };

/** Derives the layout from the width of the view that receives `handleLayout`. */
export function useDetailLayout() {
  const windowSize = useWindowDimensions();
  const [width, setWidth] = useState(windowSize.width);
  const hasTwoColumns = width >= MIN_TWO_COLUMN_WIDTH * Math.max(windowSize.fontScale, 1);
  const maxPhotoHeight =
    windowSize.height * MAX_PHOTO_WINDOW_FRACTION[hasTwoColumns ? 'twoColumns' : 'oneColumn'];
  const photoHeight = Math.round(Math.min(width / MIN_PHOTO_ASPECT_RATIO, maxPhotoHeight));

  function handleLayout({ nativeEvent }: LayoutChangeEvent) {
    // A hidden view reports a width of 0, which the photo pager rejects.
    if (nativeEvent.layout.width > 0) setWidth(nativeEvent.layout.width);
  }

  return { layout: { width, photoHeight, hasTwoColumns }, handleLayout };
}
