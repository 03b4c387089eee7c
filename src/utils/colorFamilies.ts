import { colord } from 'colord';

export const COLOR_FAMILIES = [
  'red',
  'orange',
  'yellow',
  'green',
  'teal',
  'blue',
  'purple',
  'pink',
  'brown',
  'white',
  'gray',
  'black',
] as const;

export type ColorFamily = (typeof COLOR_FAMILIES)[number];

export const COLOR_FAMILY_HEXES: Record<ColorFamily, string> = {
  red: '#CF2A27',
  orange: '#EE7B1E',
  yellow: '#F5C518',
  green: '#2E8B4F',
  teal: '#22B2AC',
  blue: '#1F4FA8',
  purple: '#6B3FA0',
  pink: '#E0569A',
  brown: '#7A4A2B',
  white: '#F7F7F2',
  gray: '#8C9096',
  black: '#1E1C1B',
};

/** `saturation` and `brightness` are HSV percentages. Returns null for a color with a visible hue. */
function getNeutralFamily(saturation: number, brightness: number): ColorFamily | null {
  const chroma = (saturation * brightness) / 100;
  if (chroma >= 11) return null;
  if (brightness < 22) return 'black';
  return brightness >= 88 ? 'white' : 'gray';
}

/** Classifies hues from red-orange to yellow, whose other shades are perceived as cream, olive or brown. */
function getWarmFamily(hue: number, saturation: number, brightness: number): ColorFamily {
  if (saturation < 22 && brightness >= 88) return 'white';
  if (hue >= 52) return brightness < 60 ? 'green' : 'yellow';
  if (brightness < 74 || (saturation < 35 && brightness < 92)) return 'brown';
  return hue < 38 ? 'orange' : 'yellow';
}

/** The database stores the result for each paint, so a change to the thresholds requires a migration. */
export function getColorFamily(hex: string): ColorFamily {
  const { h: hue, s: saturation, v: brightness } = colord(hex).toHsv();
  const neutralFamily = getNeutralFamily(saturation, brightness);
  if (neutralFamily) return neutralFamily;
  if (hue < 14 || hue >= 345) return saturation < 55 && brightness > 75 ? 'pink' : 'red';
  if (hue < 68) return getWarmFamily(hue, saturation, brightness);
  if (hue < 170) return 'green';
  if (hue < 194) return 'teal';
  if (hue < 252) return 'blue';
  return hue < 300 || (hue < 320 && brightness < 60) ? 'purple' : 'pink';
}
