import { StyleSheet, View } from 'react-native';
import type { Recipe } from '../../models/recipe';
import { getRecipeGroups } from '../../models/recipeGroups';
import { spacing } from '../../theme/layout';
import { ListGroup } from '../ListGroup';
import { ColorStrip } from './ColorStrip';
import { MixHeader } from './MixHeader';
import { RecipeLineRow } from './RecipeLineRow';

type RecipeListProps = { recipe: Recipe; onOpenPaint: (paintId: string) => void };

/** A read-only recipe: its color strip, then its lines in pouring order, with one card for each mix. */
export function RecipeList({ recipe, onOpenPaint }: RecipeListProps) {
  return (
    <View style={styles.list}>
      <ColorStrip lines={recipe.lines} />
      {getRecipeGroups(recipe).map(({ mix, lines }) => (
        <ListGroup key={lines[0]?.id}>
          {mix && <MixHeader name={mix.name} lines={lines} />}
          {lines.map(line => (
            <RecipeLineRow
              key={line.id}
              line={line}
              onPress={line.kind === 'paint' ? () => onOpenPaint(line.paint.id) : undefined}
            />
          ))}
        </ListGroup>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.medium },
});
