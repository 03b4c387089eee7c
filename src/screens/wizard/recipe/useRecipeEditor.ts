import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../components/feedback/ToastProvider';
import { MAX_LINE_COUNT, type Recipe } from '../../../models/recipe';
import { moveLineOrMix } from '../../../models/recipeOrder';
import { useServices } from '../../../services/platformContext';
import { selectDraftSession, updateDraft } from '../../../store/draftSlice';
import { useAppDispatch } from '../../../store/hooks';
import type { MoveOffset } from '../../../utils/arrays';

/** The returned functions read the recipe when they are called, so a row can use them without subscribing to it. */
export function useRecipeEditor() {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const dispatch = useAppDispatch();
  const { showError } = useToast();

  return useMemo(() => {
    function showLineLimit() {
      showError(t('recipe.lineLimit', { maxCount: MAX_LINE_COUNT }));
    }

    /** `applyEdit` returns null if its result would exceed MAX_LINE_COUNT. */
    function editRecipe(applyEdit: (recipe: Recipe) => Recipe | null) {
      dispatch((_dispatch, getState) => {
        const session = selectDraftSession(getState());
        if (!session) return;
        const recipe = applyEdit(session.draft.recipe);
        if (recipe) dispatch(updateDraft({ recipe }));
        else showLineLimit();
      });
    }

    function moveRow(id: string, offset: MoveOffset) {
      haptics.playSelection();
      editRecipe(recipe => moveLineOrMix(recipe, id, offset));
    }

    return { editRecipe, moveRow, showLineLimit };
  }, [dispatch, haptics, showError, t]);
}
