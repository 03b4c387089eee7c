import type { Mix, PaintLine, RecipeLine } from '../../../models/recipe';

/** The sheet that is open over the recipe. A `copiedLine` is not part of the recipe yet. */
export type RecipeSheet =
  | { kind: 'paintPicker' }
  | { kind: 'savedMixes' }
  | { kind: 'lineEditor'; line: RecipeLine }
  | { kind: 'mixEditor'; mix?: Mix; copiedLine?: PaintLine }
  | { kind: 'mixMenu'; copiedLine: PaintLine }
  | { kind: 'moveMenu'; id: string; name: string };

export type OpenRecipeSheet = (sheet: RecipeSheet) => void;
