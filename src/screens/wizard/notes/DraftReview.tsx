import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { FormField } from '../../../components/fields/FormField';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow, type ListRowProps } from '../../../components/ListRow';
import { CoverThumbnail } from '../../../components/PourCover';
import { StarRating } from '../../../components/StarRating';
import { useFormatters } from '../../../i18n/I18nProvider';
import type { PourDraft, WizardStep } from '../../../models/draft';
import { getCover } from '../../../models/pour';
import type { Recipe } from '../../../models/recipe';
import { getRecipePaintKeys } from '../../../models/recipeEditing';
import { parseSurfaceInput, type SurfaceInput } from '../../../models/surfaceInput';
import { useServices } from '../../../services/platformContext';
import { useListTechniquesQuery } from '../../../store/techniqueApi';
import { spacing } from '../../../theme/layout';

function useRecipeSummary(recipe: Recipe): string {
  const { t } = useTranslation();
  const { formatLineName } = useFormatters();
  const { lines, mixes } = recipe;
  if (lines.length === 0) return t('wizard.review.noRecipe');

  const paintCount = getRecipePaintKeys(recipe).size;
  return [
    paintCount > 0 && t('wizard.review.paintCount', { count: paintCount }),
    mixes.length > 0 && t('wizard.review.mixCount', { count: mixes.length }),
    ...new Set(lines.filter(line => line.kind !== 'paint').map(formatLineName)),
  ]
    .filter(Boolean)
    .join(', ');
}

function useSurfaceSummary(input: SurfaceInput): string {
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  const surface = parseSurfaceInput(input, useServices().locale.decimalSeparator);
  const size = surface && formatSize(surface);
  return `${t(`terms.surfaceTypes.${input.type}`)}, ${size ?? t(`terms.surfaceShapes.${input.shape}`)}`;
}

export function DraftReview({
  draft,
  onOpenStep,
}: {
  draft: PourDraft;
  onOpenStep: (step: WizardStep) => void;
}) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { data: techniques } = useListTechniquesQuery();
  const techniqueName = techniques?.find(({ id }) => id === draft.techniqueId)?.name;
  const recipeSummary = useRecipeSummary(draft.recipe);
  const surfaceSummary = useSurfaceSummary(draft.surface);

  function getRowProps(step: WizardStep, summary: string): ListRowProps {
    return {
      title: summary,
      'aria-label': t('wizard.review.editStep', { step: t(`wizard.steps.${step}`), summary }),
      trailing: (
        <AppText variant="secondaryStrong" color="primary">
          {t('common.edit')}
        </AppText>
      ),
      onPress: () => onOpenStep(step),
    };
  }

  return (
    <FormField label={t('wizard.review.title')}>
      <ListGroup>
        <ListRow
          {...getRowProps('basics', draft.title)}
          leading={<CoverThumbnail cover={getCover(draft)} size={44} />}
          details={
            <View style={styles.details}>
              <StarRating rating={draft.rating ?? 0} />
              <AppText variant="secondary" color="onSurfaceVariant">
                {formatDate(draft.pourDate)}
              </AppText>
            </View>
          }
        />
        <ListRow {...getRowProps('technique', techniqueName ?? t('wizard.steps.technique'))} />
        <ListRow {...getRowProps('recipe', recipeSummary)} />
        <ListRow {...getRowProps('surface', surfaceSummary)} />
      </ListGroup>
    </FormField>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.small },
});
