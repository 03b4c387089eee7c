import type { Mix, PaintLine, RecipeLine } from '../../../models/recipe';

/** The sheet that is open over the recipe. A `copiedLine` is not part of the recipe yet. */
export type RecipeSheet =
  | { type: 'paintPicker' }
  | { type: 'savedMixes' }
  | { type: 'lineEditor'; line: RecipeLine }
  | { type: 'mixEditor'; mix?: Mix; copiedLine?: PaintLine }
  | { type: 'mixMenu'; copiedLine: PaintLine }
  | { type: 'moveMenu'; id: string; name: string };

export type OpenRecipeSheet = (sheet: RecipeSheet) => void;
