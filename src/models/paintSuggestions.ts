import { normalizeText } from '../utils/textNormalization';
import type { Paint } from './paint';
import type { PaintInput } from './paintInput';
import { STARTER_BRANDS, STARTER_COLORS } from './starterLists';

const MAX_SUGGESTION_COUNT = 8;

type NamedOption = { name: string; hex?: string | null };

/** `key` is the normalized `name`. A brand has no `hex`. */
export type PaintSuggestion = NamedOption & { key: string };

/** Of the options that have the same normalized name, retains the first spelling and the first swatch. */
function toSuggestions(options: NamedOption[]): PaintSuggestion[] {
  const suggestionsByKey = new Map<string, PaintSuggestion>();
  for (const { name, hex } of options) {
    const key = normalizeText(name);
    const existing = suggestionsByKey.get(key);
    suggestionsByKey.set(key, { key, name: existing?.name ?? name, hex: existing?.hex ?? hex });
  }
  return [...suggestionsByKey.values()];
}

export function listBrandSuggestions(libraryPaints: Paint[] = []): PaintSuggestion[] {
  const names = [...libraryPaints.map(paint => paint.brand), ...STARTER_BRANDS];
  return toSuggestions(names.map(name => ({ name })));
}

export function listColorSuggestions(libraryPaints: Paint[] = []): PaintSuggestion[] {
  const libraryColors = libraryPaints.map(paint => ({ name: paint.colorName, hex: paint.swatchHex }));
  return toSuggestions([...libraryColors, ...STARTER_COLORS]);
}

/** Returns the first suggestions with a word that starts with `text`, except the one already typed. */
export function filterPaintSuggestions(suggestions: PaintSuggestion[], text: string): PaintSuggestion[] {
  const wordPrefix = ` ${normalizeText(text)}`;
  return suggestions
    .filter(({ key, name }) => ` ${key}`.includes(wordPrefix) && name !== text.trim())
    .slice(0, MAX_SUGGESTION_COUNT);
}

/** Matches the whole name, or else its leading words, as in "Phthalo Blue (Green Shade)". */
function findSwatchHex(colorSuggestions: PaintSuggestion[], colorName: string): string | null {
  const nameKey = normalizeText(colorName);
  const match =
    colorSuggestions.find(({ key }) => key === nameKey) ??
    colorSuggestions.find(({ key }) => nameKey.startsWith(`${key} `));
  return match?.hex ?? null;
}

/** Sets `colorName`, and prefills the swatch of a known color. A stored or chosen swatch is retained. */
export function setColorName(
  input: PaintInput,
  colorName: string,
  colorSuggestions: PaintSuggestion[],
): PaintInput {
  if (input.swatchText !== '' && !input.isSwatchPrefilled) return { ...input, colorName };
  const hex = findSwatchHex(colorSuggestions, colorName);
  return { ...input, colorName, swatchText: hex ?? '', isSwatchPrefilled: hex !== null };
}
