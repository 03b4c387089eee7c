import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { ChipGroup } from '../../../components/ChipGroup';
import { useToast } from '../../../components/feedback/ToastProvider';
import { ColorStrip } from '../../../components/recipe/ColorStrip';
import { TitleRow } from '../../../components/TitleRow';
import { getLinkableLines } from '../../../models/mixEditing';
import { MIN_MIX_LINE_COUNT, NON_PAINT_KINDS, type NonPaintKind, type Recipe } from '../../../models/recipe';
import { canAppendLines, createNonPaintLine } from '../../../models/recipeEditing';
import { useServices } from '../../../services/platformContext';
import { centeredColumn, spacing } from '../../../theme/layout';
import type { OpenRecipeSheet } from './recipeSheet';
import { useRecipeEditor } from './useRecipeEditor';

const MIN_TWO_ROW_CHIPS_WIDTH = 360;

export function RecipeHeader({ recipe, onOpenSheet }: { recipe: Recipe; onOpenSheet: OpenRecipeSheet }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const { idGenerator } = useServices();
  const { showLineLimit } = useRecipeEditor();
  const { showError } = useToast();

  function openNewLine(kind: NonPaintKind) {
    if (!canAppendLines(recipe, 1)) return showLineLimit();
    onOpenSheet({ kind: 'lineEditor', line: createNonPaintLine(kind, idGenerator.createId()) });
  }

  function openNewMix() {
    if (getLinkableLines(recipe).length >= MIN_MIX_LINE_COUNT) onOpenSheet({ kind: 'mixEditor' });
    else showError(t('recipe.mix.tooFewAvailableLines'));
  }

  return (
    <View style={styles.header}>
      <TitleRow title={t('wizard.steps.recipe')}>
        <Button
          label={t('recipe.addPaint')}
          icon="plus"
          size="small"
          onPress={() => onOpenSheet({ kind: 'paintPicker' })}
        />
      </TitleRow>
      <ChipGroup isScrollable={width / fontScale < MIN_TWO_ROW_CHIPS_WIDTH}>
        {NON_PAINT_KINDS.map(kind => (
          <Chip
            key={kind}
            label={t(`terms.lineKinds.${kind}`)}
            icon="plus"
            onPress={() => openNewLine(kind)}
          />
        ))}
        <Chip label={t('recipe.linkMix')} icon="link-variant" onPress={openNewMix} />
        <Chip
          label={t('recipe.earlierMix')}
          icon="history"
          onPress={() => onOpenSheet({ kind: 'savedMixes' })}
        />
      </ChipGroup>
      <ColorStrip lines={recipe.lines} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...centeredColumn,
    gap: spacing.medium,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.small,
    paddingBottom: spacing.extraSmall,
  },
});
