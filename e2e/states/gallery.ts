import type { ScreenState } from '../screenState';

export const GALLERY_STATES: ScreenState[] = [
  { name: 'gallery-grid', isMainState: true, expectedText: '16 pours' },
];
