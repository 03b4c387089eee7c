import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { RecipeLineIcon } from '../../components/recipe/RecipeLineIcon';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../i18n/I18nProvider';
import type { Ingredient } from '../../models/ingredients';
import { isPerCupLine } from '../../models/recipe';
import { spacing } from '../../theme/layout';

const MIN_LABEL_WIDTH = 110;
const MIN_REGULAR_WINDOW_WIDTH = 360;

type IngredientRowProps = {
  ingredient: Ingredient;
  runningTotal: number | null;
  isChecked: boolean;
  onToggle: () => void;
};

export function IngredientRow({ ingredient, runningTotal, isChecked, onToggle }: IngredientRowProps) {
  const { t } = useTranslation();
  const { formatAmount, formatLineName } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const isCompact = width / fontScale < MIN_REGULAR_WINDOW_WIDTH;
  const { line, amount, unit, isRatio } = ingredient;

  const details: string[] = [];
  if (runningTotal !== null) {
    const key = unit === 'g' ? 'repeat.guide.scaleReading' : 'repeat.guide.runningTotal';
    details.push(t(key, { amount: formatAmount(runningTotal, unit) }));
  }
  if (isRatio && isPerCupLine(line)) details.push(t('terms.perPartPaint'));
  if (line.notes) details.push(line.notes);

  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={onToggle}
      style={[styles.row, isCompact && styles.compactRow]}
    >
      <Icon
        name={isChecked ? 'check-circle' : 'circle-outline'}
        color={isChecked ? 'success' : 'onSurfaceVariant'}
        size={30}
      />
      <RecipeLineIcon line={line} size={isCompact ? 24 : 36} />
      <View style={styles.content}>
        <View style={[styles.labels, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}>
          <AppText variant="bodyStrong">{formatLineName(line)}</AppText>
          {details.map((detail, index) => (
            <AppText key={index} variant="secondary" color="onSurfaceVariant">
              {detail}
            </AppText>
          ))}
        </View>
        <AppText variant={amount === null ? 'heading' : 'title'}>{formatAmount(amount, unit)}</AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    minHeight: 80,
    padding: spacing.row,
  },
  compactRow: { gap: spacing.small, minHeight: 68, padding: 10 },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.medium,
  },
  labels: { flexGrow: 1, maxWidth: '100%' },
});
