import { COLOR_FAMILIES, COLOR_FAMILY_HEXES, getColorFamily } from './colorFamilies';

describe('getColorFamily', () => {
  it.each(COLOR_FAMILIES)('returns %s for the display color of that family', family => {
    expect(getColorFamily(COLOR_FAMILY_HEXES[family])).toBe(family);
  });

  it.each([
    ['blush', '#F4C2C2', 'pink'],
    ['olive', '#6B6B23', 'green'],
    ['lavender', '#B9A2E0', 'purple'],
    ['plum', '#6A2260', 'purple'],
    ['tan', '#D2B48C', 'brown'],
    ['sky blue', '#A7D3F2', 'blue'],
    ['burgundy', '#6D1A2A', 'red'],
  ])('classifies %s (%s) as %s', (_name, hex, family) => {
    expect(getColorFamily(hex)).toBe(family);
  });
});
