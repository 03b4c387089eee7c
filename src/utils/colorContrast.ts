import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

extend([a11yPlugin]);

const LIGHTNESS_STEP = 0.045;

/** Returns true if white has a higher WCAG contrast ratio on `hex` than black has. */
export function isDarkColor(hex: string): boolean {
  const color = colord(hex);
  return color.contrast('#FFFFFF') > color.contrast('#000000');
}

/** Returns a shade that is just distinguishable from `hex`. */
export function getAdjacentShade(hex: string): string {
  const color = colord(hex);
  return (isDarkColor(hex) ? color.lighten(LIGHTNESS_STEP) : color.darken(LIGHTNESS_STEP)).toHex();
}
