import { normalizeText } from '../utils/textNormalization';
import { getHouseMediums, type NonPaintKind, type NonPaintLine, type Recipe } from './recipe';
import { STARTER_ADDITIVES, STARTER_MEDIUMS } from './starterLists';

const MAX_SUGGESTION_COUNT = 12;

const STARTER_LABELS: Record<NonPaintKind, string[]> = {
  medium: STARTER_MEDIUMS,
  additive: STARTER_ADDITIVES,
  water: [],
};

/** `recentLine` is the latest use of `label` in an earlier pour whose amount applies to the edited line. */
export type LabelSuggestion = { label: string; recentLine?: NonPaintLine };

/** An amount in a mix is relative to that mix, and an amount for each cup is not one for the whole pour. */
function hasSameContext(line: NonPaintLine, recentLine: NonPaintLine): boolean {
  return line.mixId === null && recentLine.mixId === null && line.isPerCup === recentLine.isPerCup;
}

/** Returns the house mediums of `recipe`, then `recentLines`, then starter labels, that contain `line.label`. */
export function getLabelSuggestions(
  line: NonPaintLine,
  recipe: Recipe,
  recentLines: NonPaintLine[],
): LabelSuggestion[] {
  const houseMediums = line.kind === 'medium' ? getHouseMediums(recipe) : [];
  const candidates: LabelSuggestion[] = [
    ...houseMediums.filter(mix => mix.id !== line.mixId).map(mix => ({ label: mix.name })),
    ...recentLines
      .filter(recentLine => hasSameContext(line, recentLine))
      .map(recentLine => ({ label: recentLine.label, recentLine })),
    ...recentLines.map(({ label }) => ({ label })),
    ...STARTER_LABELS[line.kind].map(label => ({ label })),
  ];

  const searchKey = normalizeText(line.label);
  const suggestionsByKey = new Map<string, LabelSuggestion>();
  for (const candidate of candidates) {
    const key = normalizeText(candidate.label);
    if (key !== '' && key.includes(searchKey) && !suggestionsByKey.has(key)) {
      suggestionsByKey.set(key, candidate);
    }
  }
  return [...suggestionsByKey.values()].slice(0, MAX_SUGGESTION_COUNT);
}
