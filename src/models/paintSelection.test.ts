import { buildPaint, buildPourWithPaints } from '../../dev/testing/builders';
import { createSearchedPaintInput, filterPaints, getSelectablePaints, resolvePaint } from './paintSelection';

const GRAY = buildPaint({
  brand: 'Pébéo',
  colorName: "Payne's Gray",
  purchaseUrl: 'https://example.com/gray',
});
const GOLD = buildPaint({ brand: 'DecoArt', colorName: 'Gold', swatchHex: null });
const LIBRARY = [GRAY, GOLD];

describe('getSelectablePaints', () => {
  it('lists each unsaved paint once, before the library', () => {
    const newPaint = buildPaint();
    const { recipe } = buildPourWithPaints([GOLD, newPaint, newPaint]);
    expect(getSelectablePaints(LIBRARY, recipe)).toEqual([newPaint, GRAY, GOLD]);
  });
});

describe('filterPaints', () => {
  it.each(['PEBEO', 'Payne’s', ' pébéo  gray '])('finds the paint for "%s"', searchText => {
    expect(filterPaints(LIBRARY, searchText)).toEqual([GRAY]);
  });
});

describe('createSearchedPaintInput', () => {
  it('prefills the brand from a known brand', () => {
    expect(createSearchedPaintInput(LIBRARY, 'decoart')).toMatchObject({ brand: 'DecoArt', colorName: '' });
  });

  it('prefills the color name from other text', () => {
    expect(createSearchedPaintInput(LIBRARY, ' Lagoon ')).toMatchObject({ brand: '', colorName: 'Lagoon' });
  });
});

describe('resolvePaint', () => {
  it('returns the library paint for an existing brand and color', () => {
    const newPaint = buildPaint({ brand: 'PEBEO', colorName: 'payne’s gray', swatchHex: '#111111' });
    expect(resolvePaint(LIBRARY, newPaint)).toEqual(GRAY);
  });

  it('fills the missing swatch of a library paint', () => {
    const newPaint = { ...GOLD, id: 'new', swatchHex: '#C9A13B' };
    expect(resolvePaint(LIBRARY, newPaint)).toEqual({ ...GOLD, swatchHex: '#C9A13B' });
  });

  it('retains the first spelling of a brand', () => {
    expect(resolvePaint(LIBRARY, buildPaint({ brand: ' PÉBÉO ' })).brand).toBe('Pébéo');
  });
});
