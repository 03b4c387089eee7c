import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';
import { AppText } from '../../../components/AppText';
import { useRowDragProps } from '../../../components/useRowDragProps';
import type { Recipe } from '../../../models/recipe';
import { getRecipeBlocks, joinRecipeBlocks } from '../../../models/recipeOrder';
import { centeredColumn, spacing } from '../../../theme/layout';
import { RecipeBlockCard, type PositionedBlock } from './RecipeBlockCard';
import type { OpenRecipeSheet } from './recipeSheet';
import { useRecipeEditor } from './useRecipeEditor';

type DraggableRecipeListProps = { recipe: Recipe; header: ReactElement; onOpenSheet: OpenRecipeSheet };

/** Each mix is one card, and adjacent lines outside any mix share one. */
function getPositionedBlocks(recipe: Recipe): PositionedBlock[] {
  return getRecipeBlocks(recipe).map((block, index, blocks) => ({
    ...block,
    isFirstInCard: blocks[index - 1]?.mix !== block.mix,
    isLastInCard: blocks[index + 1]?.mix !== block.mix,
  }));
}

export function DraggableRecipeList({ recipe, header, onOpenSheet }: DraggableRecipeListProps) {
  const { t } = useTranslation();
  const { editRecipe } = useRecipeEditor();
  const dragProps = useRowDragProps<PositionedBlock>(rows => editRecipe(() => joinRecipeBlocks(rows)));
  const blocks = useMemo(() => getPositionedBlocks(recipe), [recipe]);

  const renderBlock = useCallback(
    ({ item, drag, isActive }: RenderItemParams<PositionedBlock>) => (
      <RecipeBlockCard block={item} isDragging={isActive} onDragStart={drag} onOpenSheet={onOpenSheet} />
    ),
    [onOpenSheet],
  );

  return (
    <DraggableFlatList
      data={blocks}
      keyExtractor={block => block.id}
      renderItem={renderBlock}
      {...dragProps}
      ListHeaderComponent={header}
      ListFooterComponent={
        <View style={styles.footer}>
          {blocks.length > 1 && (
            <AppText variant="secondary" color="onSurfaceVariant">
              {t('recipe.orderHint')}
            </AppText>
          )}
        </View>
      }
      containerStyle={styles.fill}
      style={styles.fill}
      contentContainerStyle={centeredColumn}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { paddingHorizontal: spacing.screen, paddingVertical: spacing.medium },
});
