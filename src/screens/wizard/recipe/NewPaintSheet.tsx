import { dequal } from 'dequal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/feedback/Notice';
import { BottomSheet } from '../../../components/modals/BottomSheet';
import { useModalController } from '../../../components/modals/useModalController';
import { PaintFields } from '../../../components/paint/PaintFields';
import type { Paint } from '../../../models/paint';
import { parsePaintInput, type PaintInput } from '../../../models/paintInput';
import { createSearchedPaintInput, resolvePaint } from '../../../models/paintSelection';
import type { Recipe } from '../../../models/recipe';
import { containsPaint } from '../../../models/recipeEditing';
import { useServices } from '../../../services/platformContext';

type NewPaintSheetProps = {
  recipe: Recipe;
  knownPaints: Paint[];
  searchText: string;
  onAdd: (paint: Paint) => void;
  onClosed: () => void;
};

/** The paint exists only in the draft until its pour is saved. */
export function NewPaintSheet({ recipe, knownPaints, searchText, onAdd, onClosed }: NewPaintSheetProps) {
  const { t } = useTranslation();
  const { idGenerator } = useServices();
  const controller = useModalController(onClosed);
  const [initialInput] = useState(() => createSearchedPaintInput(knownPaints, searchText));
  const [input, setInput] = useState(initialInput);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isDuplicate, setIsDuplicate] = useState(false);

  function changeInput(changedInput: PaintInput) {
    setInput(changedInput);
    setIsDuplicate(false);
  }

  function submitPaint() {
    setIsSubmitted(true);
    const values = parsePaintInput(input);
    if (!values) return;
    const paint = resolvePaint(knownPaints, { ...values, id: idGenerator.createId() });
    if (containsPaint(recipe, paint)) return setIsDuplicate(true);
    onAdd(paint);
    controller.closeModal();
  }

  return (
    <BottomSheet
      controller={controller}
      title={t('recipe.picker.newPaint')}
      hasUnsavedChanges={!dequal(input, initialInput)}
      footer={
        <>
          {isDuplicate && <Notice tone="info" message={t('recipe.picker.duplicate')} />}
          <Button label={t('recipe.picker.addToRecipe')} onPress={submitPaint} />
        </>
      }
    >
      <PaintFields
        input={input}
        onChange={changeInput}
        hasLinkField={false}
        isSubmitted={isSubmitted}
        libraryPaints={knownPaints}
      />
    </BottomSheet>
  );
}
