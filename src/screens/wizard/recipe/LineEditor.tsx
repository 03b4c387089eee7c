import { dequal } from 'dequal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Chip } from '../../../components/Chip';
import { ChipGroup } from '../../../components/ChipGroup';
import { FormField } from '../../../components/fields/FormField';
import { IconButton } from '../../../components/IconButton';
import { BottomSheet } from '../../../components/modals/BottomSheet';
import { useModalController } from '../../../components/modals/useModalController';
import { RecipeLineIcon } from '../../../components/recipe/RecipeLineIcon';
import { createLineInput, parseLineInput, type LineInput } from '../../../models/lineInput';
import { appendUsedHouseMediums, copyPaintLine, getMixesAvailableForPaint } from '../../../models/mixEditing';
import {
  AMOUNT_UNITS,
  getPaintLines,
  getProductKey,
  type Recipe,
  type RecipeLine,
} from '../../../models/recipe';
import {
  appendLine,
  canAppendLines,
  removeLine,
  replaceLine,
  setAllPaintAmounts,
} from '../../../models/recipeEditing';
import { useServices } from '../../../services/platformContext';
import { useListSavedHouseMediumsQuery } from '../../../store/recipeApi';
import { MIN_TOUCH_SIZE } from '../../../theme/layout';
import { AmountField } from './AmountField';
import { LabelField } from './LabelField';
import { LineDetailFields } from './LineDetailFields';
import { LineSwitches } from './LineSwitches';
import type { OpenRecipeSheet } from './recipeSheet';
import { useRecipeEditor } from './useRecipeEditor';

type LineEditorProps = {
  recipe: Recipe;
  line: RecipeLine;
  onOpenSheet: OpenRecipeSheet;
  onClosed: () => void;
};

/** Edits `line`. If `recipe` does not contain it, submitting appends it. */
export function LineEditor({ recipe, line, onOpenSheet, onClosed }: LineEditorProps) {
  const { t } = useTranslation();
  const { idGenerator, locale } = useServices();
  const { editRecipe, showLineLimit } = useRecipeEditor();
  const controller = useModalController(onClosed);
  const { data: houseMediums = [] } = useListSavedHouseMediumsQuery(undefined, {
    skip: line.kind !== 'medium',
  });
  const initialInput = createLineInput(line, locale.decimalSeparator);
  const [input, setInput] = useState(initialInput);
  const [isNew] = useState(() => recipe.lines.every(({ id }) => id !== line.id));
  const editedLine = parseLineInput(line, input, locale.decimalSeparator);
  const isPaint = line.kind === 'paint';
  const title = isPaint ? line.paint.colorName : t(`terms.lineKinds.${line.kind}`);

  function updateInput(changes: Partial<LineInput>) {
    setInput(current => ({ ...current, ...changes }));
  }

  function submitLine(nextAction?: () => void) {
    if (!editedLine) return;
    // An unchanged label must not restore a house medium that the user removed.
    const relabeledLines = getProductKey(editedLine) === getProductKey(line) ? [] : [editedLine];
    const writeLine = isNew ? appendLine : replaceLine;
    editRecipe(current => {
      const extendedRecipe = appendUsedHouseMediums(
        current,
        relabeledLines,
        houseMediums,
        idGenerator.createId,
      );
      return extendedRecipe && writeLine(extendedRecipe, editedLine);
    });
    controller.closeModal(nextAction);
  }

  function submitForAllPaints() {
    if (editedLine?.kind !== 'paint') return;
    editRecipe(current => setAllPaintAmounts(current, editedLine));
    submitLine();
  }

  function submitAndCopyToMix() {
    if (editedLine?.kind !== 'paint') return;
    if (!canAppendLines(recipe, 1)) return showLineLimit();
    const copiedLine = copyPaintLine(editedLine, idGenerator.createId());
    const hasMixChoice = getMixesAvailableForPaint(recipe, editedLine.paint.id).length > 0;
    submitLine(() => onOpenSheet({ kind: hasMixChoice ? 'mixMenu' : 'mixEditor', copiedLine }));
  }

  function deleteLine() {
    editRecipe(current => removeLine(current, line.id));
    controller.closeModal();
  }

  return (
    <BottomSheet
      controller={controller}
      title={title}
      subtitle={isPaint ? line.paint.brand : undefined}
      leading={<RecipeLineIcon line={line} size={MIN_TOUCH_SIZE} />}
      trailing={
        !isNew && <IconButton icon="trash-can-outline" label={t('recipe.line.remove')} onPress={deleteLine} />
      }
      hasUnsavedChanges={!dequal(input, initialInput)}
      footer={
        <ButtonRow>
          {isPaint && getPaintLines(recipe.lines).some(({ id }) => id !== line.id) && (
            <Button
              label={t('recipe.line.useForAllPaints')}
              variant="tonal"
              isDisabled={!editedLine}
              onPress={submitForAllPaints}
            />
          )}
          <Button isExpanded label={t('common.done')} isDisabled={!editedLine} onPress={submitLine} />
        </ButtonRow>
      }
    >
      {!isPaint && <LabelField recipe={recipe} line={line} input={input} onChange={updateInput} />}
      {!input.isAsNeeded && (
        <>
          <AmountField
            text={input.amount}
            unit={input.amountUnit}
            onChangeText={amount => updateInput({ amount })}
          />
          <FormField label={t('recipe.line.unit')}>
            <ChipGroup>
              {AMOUNT_UNITS.map(amountUnit => (
                <Chip
                  key={amountUnit}
                  label={t(`terms.amountUnits.${amountUnit}`)}
                  isSelected={amountUnit === input.amountUnit}
                  onPress={() => updateInput({ amountUnit })}
                />
              ))}
            </ChipGroup>
          </FormField>
        </>
      )}
      {!isPaint && (
        <LineSwitches
          input={input}
          editedLine={editedLine}
          isInMix={line.mixId !== null}
          onChange={updateInput}
        />
      )}
      <LineDetailFields input={input} onChange={updateInput} />
      {isPaint && (
        <Button
          label={t('recipe.line.alsoUseInMix')}
          icon="link-variant"
          variant="text"
          size="small"
          isDisabled={!editedLine}
          onPress={submitAndCopyToMix}
        />
      )}
    </BottomSheet>
  );
}
