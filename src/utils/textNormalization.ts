const LATIN_OR_GREEK_ACCENTS = /([a-z\u0370-\u03ff])[\u0300-\u036f]+/g;
const APOSTROPHES = /[\u2018\u2019\u02bc\u2032`\u00b4]/g;

// These letters have no decomposition, or a case mapping that toLowerCase does not apply.
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  ς: 'σ',
  ı: 'i',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ё: 'е',
};
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

/** Trims `text` and replaces each run of whitespace with one space. */
export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/**
 * Returns the key for searching and comparing names: `text` without differences in case, accents,
 * apostrophe style or spacing. Marks that form distinct letters in other scripts (й, ガ) are retained.
 */
export function normalizeText(text: string): string {
  return collapseWhitespace(text)
    .replace(APOSTROPHES, "'")
    .normalize('NFKC')
    .toLowerCase()
    .replace(REPLACED_LETTERS, letter => LETTER_REPLACEMENTS[letter] ?? letter)
    .normalize('NFD')
    .replace(LATIN_OR_GREEK_ACCENTS, '$1')
    .normalize('NFC');
}

/** Returns true if the texts differ only in ways that normalizeText removes. */
export function isEquivalentText(first: string, second: string): boolean {
  return normalizeText(first) === normalizeText(second);
}

export function filterByName<Item extends { name: string }>(items: Item[], searchText: string): Item[] {
  const searchKey = normalizeText(searchText);
  return items.filter(item => normalizeText(item.name).includes(searchKey));
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}
