const SHARED_COLORS = {
  badge: '#111316D0',
  onBadge: '#FFFFFF',
  scrim: '#000000',
};

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#F8F7F4',
  surface: '#FFFFFF',
  surfaceVariant: '#EFEDE8',
  selectedSegment: '#FFFFFF',
  outlineVariant: '#E2DFD8',
  swatchOutline: '#17191C26',
  onSurface: '#17191C',
  onSurfaceVariant: '#5F646B',
  primary: '#0F4C81',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E2ECF5',
  rating: '#B7791F',
  success: '#1E6B4A',
  successContainer: '#E1F0E7',
  error: '#B3261E',
  errorContainer: '#FBE9E7',
};

export const DARK_COLORS: typeof LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#111316',
  surface: '#1B1E23',
  surfaceVariant: '#262A31',
  selectedSegment: '#3D434D',
  outlineVariant: '#31363E',
  swatchOutline: '#F2F1EE33',
  onSurface: '#F2F1EE',
  onSurfaceVariant: '#A3A9B2',
  primary: '#8EC3F2',
  onPrimary: '#08233C',
  primaryContainer: '#1B3147',
  rating: '#E8B84F',
  success: '#7FD1A6',
  successContainer: '#173326',
  error: '#F2A59F',
  errorContainer: '#3D1C1A',
};

export type ColorName = keyof typeof LIGHT_COLORS;

/** Color pairs with sufficient text contrast. `overlay` is for content on a photo. */
export const TONE_COLORS = {
  neutral: { background: 'surfaceVariant', foreground: 'onSurfaceVariant' },
  info: { background: 'primaryContainer', foreground: 'primary' },
  success: { background: 'successContainer', foreground: 'success' },
  error: { background: 'errorContainer', foreground: 'error' },
  overlay: { background: 'badge', foreground: 'onBadge' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof TONE_COLORS;
