import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/CardList';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { useToast } from '../../../components/feedback/ToastProvider';
import { ListRow } from '../../../components/ListRow';
import { PaintSwatch } from '../../../components/paint/PaintSwatch';
import { getPaintKey, type Paint } from '../../../models/paint';
import { filterPaints } from '../../../models/paintSelection';
import type { Recipe } from '../../../models/recipe';
import { getRecipePaintKeys } from '../../../models/recipeEditing';
import { spacing } from '../../../theme/layout';
import { AddStatus } from './AddStatus';

type PaintOptionRowProps = { paint: Paint; isAdded: boolean; onAdd: (paint: Paint) => void };

type PaintPickerListProps = {
  recipe: Recipe;
  paints: Paint[];
  searchText: string;
  onAdd: (paint: Paint) => void;
  onCreate: () => void;
};

const PaintOptionRow = memo(function PaintOptionRow({ paint, isAdded, onAdd }: PaintOptionRowProps) {
  const { t } = useTranslation();
  const { showError } = useToast();

  function handlePress() {
    if (isAdded) showError(t('recipe.picker.duplicate'));
    else onAdd(paint);
  }

  return (
    <ListRow
      title={paint.colorName}
      subtitle={paint.brand}
      leading={<PaintSwatch hex={paint.swatchHex} />}
      trailing={<AddStatus isAdded={isAdded} />}
      onPress={handlePress}
    />
  );
});

export function PaintPickerList({ recipe, paints, searchText, onAdd, onCreate }: PaintPickerListProps) {
  const { t } = useTranslation();
  const matchingPaints = filterPaints(paints, searchText);
  const addedPaintKeys = getRecipePaintKeys(recipe);

  if (matchingPaints.length === 0) {
    const cause = paints.length === 0 ? 'empty' : 'noMatches';
    return (
      <EmptyState
        isAnnounced
        icon="palette-outline"
        title={t(`recipe.picker.${cause}Title`)}
        message={t(`recipe.picker.${cause}Message`)}
      >
        <Button label={t('recipe.picker.newPaint')} icon="plus" onPress={onCreate} />
      </EmptyState>
    );
  }

  return (
    <CardList
      items={matchingPaints}
      getKey={paint => paint.id}
      renderRow={paint => (
        <PaintOptionRow paint={paint} isAdded={addedPaintKeys.has(getPaintKey(paint))} onAdd={onAdd} />
      )}
      header={
        <View style={styles.header}>
          <Button label={t('recipe.picker.newPaint')} icon="plus" variant="tonal" onPress={onCreate} />
          <AppText variant="label" color="onSurfaceVariant">
            {t('recipe.picker.listLabel')}
          </AppText>
        </View>
      }
      scrollResetKey={searchText}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.large, paddingBottom: spacing.small },
});
