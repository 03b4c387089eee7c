import { countCodePoints, filterByName, normalizeText } from './textNormalization';

describe('normalizeText', () => {
  it.each([
    ['Été', 'ete'],
    [' PÉBÉO ', 'Pébéo'],
    ['Синий', 'синий'],
    ['ΚΥΑΝΟΣ', 'κυανός'],
    ['WEISS', 'Weiß'],
    ['KIRMIZI', 'kırmızı'],
    ['Payne’s', "Payne's"],
    ['deep \n sea', 'deep sea'],
    ['Pe\u0301be\u0301o', 'Pébéo'],
  ])('returns one key for %j and %j', (firstText, secondText) => {
    expect(normalizeText(firstText)).toBe(normalizeText(secondText));
  });

  it.each([
    ['мой', 'мои'],
    ['ガラス', 'カラス'],
  ])('returns different keys for %j and %j', (firstText, secondText) => {
    expect(normalizeText(firstText)).not.toBe(normalizeText(secondText));
  });
});

describe('countCodePoints', () => {
  it('counts a surrogate pair once', () => {
    expect(countCodePoints('a🎨')).toBe(2);
  });
});

describe('filterByName', () => {
  it('ignores case, accents and surrounding spaces', () => {
    expect(filterByName([{ name: 'Été' }, { name: 'ocean' }], ' ETE ')).toEqual([{ name: 'Été' }]);
  });
});
