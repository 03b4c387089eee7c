import { useTranslation } from 'react-i18next';
import { RecipeList } from '../../components/recipe/RecipeList';
import { Section } from '../../components/Section';
import type { Pour } from '../../models/pour';
import { useLogbookNavigation } from '../../navigation/useLogbookNavigation';
import { EditLink } from './EditLink';
import { EmptySectionRow } from './EmptySectionRow';

export function RecipeSection({ pour }: { pour: Pour }) {
  const { t } = useTranslation();
  const { openEditWizard, openPaint } = useLogbookNavigation();
  const editRecipe = () => openEditWizard(pour, 'recipe');
  return (
    <Section
      title={t('detail.recipe')}
      trailing={<EditLink accessibilityLabel={t('detail.editRecipe')} onPress={editRecipe} />}
    >
      {pour.recipe.lines.length > 0 ? (
        <RecipeList recipe={pour.recipe} onOpenPaint={openPaint} />
      ) : (
        <EmptySectionRow
          icon="palette-outline"
          title={t('detail.addRecipe')}
          subtitle={t('detail.addRecipeHint')}
          onPress={editRecipe}
        />
      )}
    </Section>
  );
}
