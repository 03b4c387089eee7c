import { collapseWhitespace, isEquivalentText, normalizeText } from '../utils/textNormalization';
import { getPaintKey, type Paint } from './paint';
import { createPaintInput, type PaintInput } from './paintInput';
import { listColorSuggestions, setColorName } from './paintSuggestions';
import { getPaintLines, type Recipe } from './recipe';
import { STARTER_BRANDS } from './starterLists';

function findBrandSpelling(brands: string[], text: string): string | undefined {
  return brands.find(brand => isEquivalentText(brand, text));
}

/** Returns the paints of `recipe` that are not stored yet, then `libraryPaints`. */
export function getSelectablePaints(libraryPaints: Paint[], recipe: Recipe): Paint[] {
  const draftPaints = new Map(getPaintLines(recipe.lines).map(({ paint }) => [getPaintKey(paint), paint]));
  for (const paint of libraryPaints) draftPaints.delete(getPaintKey(paint));
  return [...draftPaints.values(), ...libraryPaints];
}

/** Returns the paints in whose color name or brand every word of `searchText` occurs. */
export function filterPaints(paints: Paint[], searchText: string): Paint[] {
  const words = normalizeText(searchText).split(' ');
  return paints.filter(paint => words.every(word => getPaintKey(paint).includes(word)));
}

/** Interprets `searchText` as a brand if it equals a known one, and otherwise as a color name. */
export function createSearchedPaintInput(paints: Paint[], searchText: string): PaintInput {
  const brand = findBrandSpelling([...paints.map(paint => paint.brand), ...STARTER_BRANDS], searchText);
  if (brand) return createPaintInput({ brand });
  return setColorName(createPaintInput(), collapseWhitespace(searchText), listColorSuggestions(paints));
}

/** Returns the item of `paints` with the brand and color of `newPaint`, else `newPaint` under its brand's known spelling. */
export function resolvePaint(paints: Paint[], newPaint: Paint): Paint {
  const existingPaint = paints.find(paint => getPaintKey(paint) === getPaintKey(newPaint));
  if (existingPaint) return { ...existingPaint, swatchHex: existingPaint.swatchHex ?? newPaint.swatchHex };
  const brands = paints.map(paint => paint.brand);
  return { ...newPaint, brand: findBrandSpelling(brands, newPaint.brand) ?? newPaint.brand };
}
