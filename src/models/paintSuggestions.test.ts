import { buildPaint } from '../../dev/testing/builders';
import { createPaintInput } from './paintInput';
import {
  filterPaintSuggestions,
  listBrandSuggestions,
  listColorSuggestions,
  setColorName,
} from './paintSuggestions';

function suggestBrands(text, libraryBrands = []) {
  const suggestions = listBrandSuggestions(libraryBrands.map(brand => buildPaint({ brand })));
  return filterPaintSuggestions(suggestions, text).map(suggestion => suggestion.name);
}

describe('filterPaintSuggestions', () => {
  it('lists library names before starter names', () => {
    expect(suggestBrands('liq', ['Liquid Art'])).toEqual([
      'Liquid Art',
      'Liquitex Basics',
      'Liquitex Soft Body',
    ]);
  });

  it('lists a name once, in the spelling of the library', () => {
    expect(suggestBrands('peb', ['PEBEO', 'PEBEO'])).toEqual(['PEBEO']);
  });

  it('ignores case and accents', () => {
    expect(suggestBrands(' PEBEO ')).toEqual(['Pébéo']);
  });

  it('matches the start of any word', () => {
    expect(suggestBrands('ba')).toEqual(['Apple Barrel', 'Liquitex Basics']);
  });

  it('omits the name that is already typed', () => {
    expect(suggestBrands('Golden')).toEqual([]);
  });
});

describe('setColorName', () => {
  const suggestions = listColorSuggestions();

  it.each(['phthalo blue', 'Phthalo Blue (Green Shade)'])('prefills the swatch for "%s"', colorName => {
    expect(setColorName(createPaintInput(), colorName, suggestions).swatchText).toBe('#0E2F7A');
  });

  it('prefers the swatch of a library paint', () => {
    const librarySuggestions = listColorSuggestions([
      buildPaint({ colorName: 'Gold', swatchHex: '#FFD700' }),
    ]);

    expect(setColorName(createPaintInput(), 'Gold', librarySuggestions).swatchText).toBe('#FFD700');
  });

  it('uses the starter swatch when the library paint has none', () => {
    const librarySuggestions = listColorSuggestions([buildPaint({ colorName: 'Gold', swatchHex: null })]);

    expect(setColorName(createPaintInput(), 'Gold', librarySuggestions).swatchText).toBe('#C9A13B');
  });

  it('clears a prefilled swatch when the name no longer matches', () => {
    const goldInput = setColorName(createPaintInput(), 'Gold', suggestions);

    expect(setColorName(goldInput, 'Goldfish', suggestions).swatchText).toBe('');
  });

  it('retains a stored swatch', () => {
    const input = createPaintInput({ swatchHex: '#123456' });

    expect(setColorName(input, 'Gold', suggestions).swatchText).toBe('#123456');
  });
});
