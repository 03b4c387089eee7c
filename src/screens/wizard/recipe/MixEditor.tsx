import { dequal } from 'dequal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Notice } from '../../../components/feedback/Notice';
import { FieldError } from '../../../components/fields/FieldError';
import { TextField } from '../../../components/fields/TextField';
import { BottomSheet } from '../../../components/modals/BottomSheet';
import { useModalController } from '../../../components/modals/useModalController';
import { useFormatters } from '../../../i18n/I18nProvider';
import { TEXT_RULES } from '../../../models/fields';
import {
  getLinkableLines,
  getMixCandidateLines,
  isMixNameTaken,
  linkMix,
  unlinkMix,
} from '../../../models/mixEditing';
import {
  getMixLines,
  getPaintLines,
  MIN_MIX_LINE_COUNT,
  type Mix,
  type PaintLine,
  type Recipe,
} from '../../../models/recipe';
import { appendLine } from '../../../models/recipeEditing';
import { useServices } from '../../../services/platformContext';
import { collapseWhitespace } from '../../../utils/textNormalization';
import { LineChecklist } from './LineChecklist';
import { useRecipeEditor } from './useRecipeEditor';

type MixEditorProps = {
  recipe: Recipe;
  /** Undefined for a new mix. */
  mix?: Mix;
  /** A preselected line that is appended to the recipe together with the new mix. */
  copiedLine?: PaintLine;
  onClosed: () => void;
};

function getInitialState({ recipe, mix, copiedLine }: MixEditorProps) {
  if (copiedLine) {
    return {
      lines: getMixCandidateLines(recipe, copiedLine),
      initialLineIds: [copiedLine.id],
      initialName: '',
    };
  }
  return {
    lines: getLinkableLines(recipe, mix?.id),
    initialLineIds: mix ? getMixLines(recipe, mix.id).map(line => line.id) : [],
    initialName: mix?.name ?? '',
  };
}

export function MixEditor(props: MixEditorProps) {
  const { recipe, mix, copiedLine, onClosed } = props;
  const { t } = useTranslation();
  const { formatTextError } = useFormatters();
  const { idGenerator } = useServices();
  const { editRecipe } = useRecipeEditor();
  const controller = useModalController(onClosed);
  const [mixId] = useState(() => mix?.id ?? idGenerator.createId());
  const [{ lines, initialLineIds, initialName }] = useState(() => getInitialState(props));
  const [name, setName] = useState(initialName);
  const [lineIds, setLineIds] = useState(initialLineIds);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const nameError = isMixNameTaken(recipe, name, mixId)
    ? t('recipe.mix.duplicateName')
    : formatTextError(name, TEXT_RULES.mixName, t('validation.nameRequired'));
  const hasEnoughLines = lineIds.length >= MIN_MIX_LINE_COUNT;
  const hasPaint = getPaintLines(lines).some(line => lineIds.includes(line.id));

  function submitMix() {
    setIsSubmitted(true);
    if (!hasEnoughLines) return Keyboard.dismiss();
    if (nameError) return;
    if (copiedLine && lineIds.includes(copiedLine.id)) editRecipe(current => appendLine(current, copiedLine));
    editRecipe(current => linkMix(current, { id: mixId, name: collapseWhitespace(name) }, lineIds));
    controller.closeModal();
  }

  function submitUnlink(linkedMix: Mix) {
    editRecipe(current => unlinkMix(current, linkedMix));
    controller.closeModal();
  }

  return (
    <BottomSheet
      controller={controller}
      title={t(mix ? 'recipe.mix.editTitle' : 'recipe.linkMix')}
      subtitle={t('recipe.mix.lines')}
      hasUnsavedChanges={name.trim() !== initialName || !dequal(new Set(lineIds), new Set(initialLineIds))}
      footer={
        <>
          {isSubmitted && !hasEnoughLines && <FieldError message={t('recipe.mix.tooFewLines')} />}
          <TextField
            label={t('recipe.mix.name')}
            placeholder={t('recipe.mix.namePlaceholder')}
            value={name}
            errorMessage={isSubmitted ? nameError : undefined}
            onChangeText={setName}
          />
          <ButtonRow>
            {mix && (
              <Button
                label={t('recipe.mix.unlink')}
                icon="link-variant-off"
                variant="neutral"
                onPress={() => submitUnlink(mix)}
              />
            )}
            <Button isExpanded label={t(mix ? 'common.done' : 'recipe.mix.link')} onPress={submitMix} />
          </ButtonRow>
        </>
      }
    >
      <LineChecklist lines={lines} selectedLineIds={lineIds} onChange={setLineIds} />
      {lines.length < MIN_MIX_LINE_COUNT && (
        <Notice tone="info" message={t('recipe.mix.tooFewAvailableLines')} />
      )}
      {hasEnoughLines && !hasPaint && <Notice tone="info" message={t('recipe.mix.houseMediumHint')} />}
    </BottomSheet>
  );
}
