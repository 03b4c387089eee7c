import { useTranslation } from 'react-i18next';
import { MenuSheet, type MenuItem } from '../../../components/modals/MenuSheet';
import { getMixesAvailableForPaint } from '../../../models/mixEditing';
import type { PaintLine, Recipe } from '../../../models/recipe';
import { appendLine } from '../../../models/recipeEditing';
import type { OpenRecipeSheet } from './recipeSheet';
import { useRecipeEditor } from './useRecipeEditor';

type MixMenuProps = {
  recipe: Recipe;
  copiedLine: PaintLine;
  onOpenSheet: OpenRecipeSheet;
  onClosed: () => void;
};

/** Asks which mix receives `copiedLine`. */
export function MixMenu({ recipe, copiedLine, onOpenSheet, onClosed }: MixMenuProps) {
  const { t } = useTranslation();
  const { editRecipe } = useRecipeEditor();

  const mixItems = getMixesAvailableForPaint(recipe, copiedLine.paint.id).map<MenuItem>(mix => ({
    label: t('recipe.mix.addTo', { name: mix.name }),
    icon: 'link-variant',
    onSelect: () => editRecipe(current => appendLine(current, { ...copiedLine, mixId: mix.id })),
  }));
  const newMixItem: MenuItem = {
    label: t('recipe.mix.newMix'),
    icon: 'plus',
    onSelect: () => onOpenSheet({ kind: 'mixEditor', copiedLine }),
  };
  return (
    <MenuSheet title={t('recipe.line.alsoUseInMix')} items={[...mixItems, newMixItem]} onClosed={onClosed} />
  );
}
