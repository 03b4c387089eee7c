import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FormField } from '../../components/fields/FormField';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { EstimateNotice } from '../../components/recipe/EstimateNotice';
import { RecipeLineIcon } from '../../components/recipe/RecipeLineIcon';
import { useFormatters } from '../../i18n/I18nProvider';
import type { Ingredient } from '../../models/ingredients';
import { createMixingPlan, type MixingPlan } from '../../models/mixingPlan';
import { isPerCupLine, type Recipe } from '../../models/recipe';
import { spacing, useHasLargeText } from '../../theme/layout';

/** The totals of `plan` beside those of `sourceRecipe`, then the ingredients of each house medium. */
export function TotalsList({ plan, sourceRecipe }: { plan: MixingPlan; sourceRecipe: Recipe }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const sourceTotals = createMixingPlan(sourceRecipe, null).totals;
  const sourceAmounts = new Map(sourceTotals.map(total => [total.key, total.amount]));
  const houseMediumSteps = plan.steps.filter(step => step.kind === 'houseMedium');

  return (
    <>
      {plan.totals.length > 0 && (
        <FormField label={t('repeat.totals')}>
          {plan.estimate && <EstimateNotice estimate={plan.estimate} />}
          <ListGroup>
            {plan.totals.map(total => (
              <TotalRow key={total.key} ingredient={total} sourceAmount={sourceAmounts.get(total.key)} />
            ))}
          </ListGroup>
        </FormField>
      )}
      {houseMediumSteps.map(({ name, total, ingredients }, index) => (
        <FormField
          key={index}
          label={
            total
              ? t('repeat.houseMediumAmount', { name, amount: formatAmount(total.amount, total.unit) })
              : t('repeat.houseMedium', { name })
          }
        >
          <ListGroup>
            {ingredients.map(ingredient => (
              <TotalRow key={ingredient.line.id} ingredient={ingredient} />
            ))}
          </ListGroup>
        </FormField>
      ))}
    </>
  );
}

type TotalRowProps = { ingredient: Ingredient; sourceAmount?: number | null };

function TotalRow({ ingredient: { line, amount, unit, isRatio }, sourceAmount = null }: TotalRowProps) {
  const { t } = useTranslation();
  const { formatAmount, formatLineName } = useFormatters();
  const hasLargeText = useHasLargeText();
  const amounts = (
    <View style={[styles.amounts, !hasLargeText && styles.trailingAmounts]}>
      {sourceAmount !== null && sourceAmount !== amount && (
        <AppText variant="secondary" color="onSurfaceVariant">
          {t('repeat.previousAmount', { amount: formatAmount(sourceAmount, unit) })}
        </AppText>
      )}
      <AppText variant="bodyStrong">{formatAmount(amount, unit)}</AppText>
    </View>
  );
  return (
    <ListRow
      title={formatLineName(line)}
      subtitle={isRatio && isPerCupLine(line) ? t('terms.perPartPaint') : undefined}
      leading={<RecipeLineIcon line={line} size={28} />}
      details={hasLargeText && amounts}
      trailing={!hasLargeText && amounts}
    />
  );
}

const styles = StyleSheet.create({
  amounts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.small },
  trailingAmounts: { justifyContent: 'flex-end', maxWidth: '50%' },
});
