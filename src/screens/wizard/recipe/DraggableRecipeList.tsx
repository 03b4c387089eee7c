import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList, {
  type DragEndParams,
  type RenderItemParams,
} from 'react-native-draggable-flatlist';
import { AppText } from '../../../components/AppText';
import type { Recipe } from '../../../models/recipe';
import { getRecipeBlocks, joinRecipeBlocks } from '../../../models/recipeOrder';
import { useServices } from '../../../services/platformContext';
import { centeredColumn, spacing } from '../../../theme/layout';
import { RecipeBlockCard, type PositionedBlock } from './RecipeBlockCard';
import type { OpenRecipeSheet } from './recipeSheet';
import { useRecipeEditor } from './useRecipeEditor';

// Exceeds the distance at which scrolling starts, so the drag gesture does not capture a scroll.
const DRAG_ACTIVATION_DISTANCE = 16;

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
  const { haptics } = useServices();
  const { editRecipe } = useRecipeEditor();
  const blocks = useMemo(() => getPositionedBlocks(recipe), [recipe]);

  const renderBlock = useCallback(
    ({ item, drag, isActive }: RenderItemParams<PositionedBlock>) => (
      <RecipeBlockCard block={item} isDragged={isActive} onDrag={drag} onOpenSheet={onOpenSheet} />
    ),
    [onOpenSheet],
  );

  function handleDragEnd({ from, to, data }: DragEndParams<PositionedBlock>) {
    if (from !== to) editRecipe(() => joinRecipeBlocks(data));
  }

  return (
    <DraggableFlatList
      data={blocks}
      keyExtractor={block => block.id}
      renderItem={renderBlock}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      onDragBegin={() => haptics.playSelection()}
      onPlaceholderIndexChange={() => haptics.playSelection()}
      onDragEnd={handleDragEnd}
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
