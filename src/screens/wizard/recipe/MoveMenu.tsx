import { useTranslation } from 'react-i18next';
import { MenuSheet, type MenuItem } from '../../../components/modals/MenuSheet';
import { addLineToMix, removeLineFromMix, unlinkMix } from '../../../models/mixEditing';
import type { Mix, Recipe, RecipeLine } from '../../../models/recipe';
import { removeLine } from '../../../models/recipeEditing';
import { canMoveLineOrMix } from '../../../models/recipeOrder';
import { useRecipeEditor } from './useRecipeEditor';

type MoveMenuProps = { recipe: Recipe; id: string; name: string; onClosed: () => void };

/** Reorders the line or mix with `id` without dragging, and moves a line into or out of a mix. */
export function MoveMenu({ recipe, id, name, onClosed }: MoveMenuProps) {
  const { t } = useTranslation();
  const { editRecipe, moveRow } = useRecipeEditor();
  const movedLine = recipe.lines.find(line => line.id === id);
  const movedMix = recipe.mixes.find(mix => mix.id === id);

  function createMixItem(line: RecipeLine, mix: Mix): MenuItem {
    if (line.mixId === mix.id) {
      return {
        label: t('recipe.mix.removeFrom', { name: mix.name }),
        icon: 'link-variant-off',
        onSelect: () => editRecipe(current => removeLineFromMix(current, line.id)),
      };
    }
    return {
      label: t('recipe.mix.addTo', { name: mix.name }),
      icon: 'link-variant',
      onSelect: () => editRecipe(current => addLineToMix(current, line, mix.id)),
    };
  }

  const items: MenuItem[] = [];
  if (canMoveLineOrMix(recipe, id, -1)) {
    items.push({ label: t('common.moveUp'), icon: 'arrow-up', onSelect: () => moveRow(id, -1) });
  }
  if (canMoveLineOrMix(recipe, id, 1)) {
    items.push({ label: t('common.moveDown'), icon: 'arrow-down', onSelect: () => moveRow(id, 1) });
  }
  if (movedMix) {
    items.push({
      label: t('recipe.mix.unlink'),
      icon: 'link-variant-off',
      onSelect: () => editRecipe(current => unlinkMix(current, movedMix)),
    });
  }
  if (movedLine) {
    items.push(...recipe.mixes.map(mix => createMixItem(movedLine, mix)), {
      label: t('recipe.line.remove'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onSelect: () => editRecipe(current => removeLine(current, id)),
    });
  }
  return <MenuSheet title={name} items={items} onClosed={onClosed} />;
}
