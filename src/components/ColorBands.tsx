import Svg, { Path } from 'react-native-svg';
import { createRange } from '../utils/arrays';

const BAND_COUNT = 9;

/** Returns the area below a wave across a 100 × 100 view box. Later bands start lower and cover earlier ones. */
function getBandPath(bandIndex: number): string {
  if (bandIndex === 0) return 'M0 0H100V100H0Z';
  const top = bandIndex * 14 + (bandIndex % 3) * 3;
  const amplitude = 16 + (bandIndex % 2) * 7;
  return `M0 ${top}C30 ${top - amplitude - 10} 58 ${top + amplitude - 14} 100 ${top - 30}V140H0Z`;
}

/** Fills its parent with wavy bands that cycle through `hexes`. */
export function ColorBands({ hexes }: { hexes: string[] }) {
  return (
    <Svg
      style={{ opacity: 0.75 }}
      width="100%"
      height="100%"
      viewBox="0 0 100 100"
      preserveAspectRatio="xMidYMid slice"
    >
      {createRange(BAND_COUNT).map(index => (
        <Path key={index} d={getBandPath(index)} fill={hexes[index % hexes.length]} />
      ))}
    </Svg>
  );
}
