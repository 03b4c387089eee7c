import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { CardListSkeleton } from '../../../components/CardList';
import { ErrorState } from '../../../components/feedback/ErrorState';
import { useModalController } from '../../../components/modals/useModalController';
import { DEFAULT_PAINT_QUERY, type Paint } from '../../../models/paint';
import { getSelectablePaints } from '../../../models/paintSelection';
import type { Recipe } from '../../../models/recipe';
import { appendPaint, canAppendLines } from '../../../models/recipeEditing';
import { useServices } from '../../../services/platformContext';
import { useListPaintsQuery } from '../../../store/paintApi';
import { NewPaintSheet } from './NewPaintSheet';
import { PaintPickerList } from './PaintPickerList';
import { SearchSheet } from './SearchSheet';
import { useRecipeEditor } from './useRecipeEditor';

export function PaintPicker({ recipe, onClosed }: { recipe: Recipe; onClosed: () => void }) {
  const { t } = useTranslation();
  const { haptics, idGenerator } = useServices();
  const { editRecipe, showLineLimit } = useRecipeEditor();
  const controller = useModalController(onClosed);
  const [searchText, setSearchText] = useState('');
  const [isNewPaintOpen, setIsNewPaintOpen] = useState(false);
  // The search runs in memory, because it also covers paints that exist only in the draft.
  const { data: libraryPaints, isError, refetch } = useListPaintsQuery(DEFAULT_PAINT_QUERY);
  const paints = useMemo(
    () => libraryPaints && getSelectablePaints(libraryPaints, recipe),
    [libraryPaints, recipe],
  );

  const addPaint = useCallback(
    (paint: Paint) => {
      haptics.playSelection();
      editRecipe(current => appendPaint(current, paint, idGenerator.createId()));
    },
    [editRecipe, haptics, idGenerator],
  );

  function openNewPaint() {
    Keyboard.dismiss();
    if (canAppendLines(recipe, 1)) setIsNewPaintOpen(true);
    else showLineLimit();
  }

  function addNewPaint(paint: Paint) {
    addPaint(paint);
    setSearchText('');
  }

  function renderResults() {
    if (isError) return <ErrorState title={t('paints.loadError')} onRetry={refetch} />;
    if (!paints) return <CardListSkeleton />;
    return (
      <PaintPickerList
        recipe={recipe}
        paints={paints}
        searchText={searchText}
        onAdd={addPaint}
        onCreate={openNewPaint}
      />
    );
  }

  return (
    <SearchSheet
      controller={controller}
      title={t('recipe.addPaint')}
      searchFieldProps={{
        label: t('paints.search'),
        placeholder: t('paints.searchPlaceholder'),
        value: searchText,
        onChangeText: setSearchText,
      }}
    >
      {renderResults()}
      {isNewPaintOpen && paints && (
        <NewPaintSheet
          recipe={recipe}
          knownPaints={paints}
          searchText={searchText}
          onAdd={addNewPaint}
          onClosed={() => setIsNewPaintOpen(false)}
        />
      )}
    </SearchSheet>
  );
}
