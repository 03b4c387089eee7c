import { useWindowDimensions } from 'react-native';
import { MAX_COMPACT_FONT_SCALE } from './typography';

export const spacing = {
  extraSmall: 4,
  small: 8,
  medium: 12,
  row: 14,
  large: 16,
  screen: 20,
  extraLarge: 24,
};

export const radii = { small: 10, field: 14, photo: 14, card: 18, sheet: 28, full: 999 };

export const shadows = { low: '0 1px 3px #0000001F', high: '0 8px 20px #00000033' };

export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 52;
export const COVER_ASPECT_RATIO = 4 / 5;
export const MOTION_DURATION_MS = 200;
export const DRAG_DELAY_MS = 250;

const MAX_CONTENT_WIDTH = 600;
const MIN_SPLIT_VIEW_WIDTH = 700;

/** Centers a form or sheet in a wide window. */
export const centeredColumn = { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' } as const;

/** Returns true if the window is wide enough to display a list beside its detail. */
export function useIsSplitView(): boolean {
  return useWindowDimensions().width >= MIN_SPLIT_VIEW_WIDTH;
}

/** Returns true if the system font is too large for a label and its value to share a row. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= MAX_COMPACT_FONT_SCALE;
}
