import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LayoutAnimationConfig } from 'react-native-reanimated';
import { EmptyState } from '../../../components/feedback/EmptyState';
import type { PourDraft } from '../../../models/draft';
import { DraggableRecipeList } from './DraggableRecipeList';
import { LineEditor } from './LineEditor';
import { MixEditor } from './MixEditor';
import { MixMenu } from './MixMenu';
import { MoveMenu } from './MoveMenu';
import { PaintPicker } from './PaintPicker';
import { RecipeHeader } from './RecipeHeader';
import type { RecipeSheet } from './recipeSheet';
import { SavedMixPicker } from './SavedMixPicker';

export function RecipeStep({ draft: { recipe } }: { draft: PourDraft }) {
  const { t } = useTranslation();
  const [activeSheet, setActiveSheet] = useState<RecipeSheet | null>(null);
  const header = <RecipeHeader recipe={recipe} onOpenSheet={setActiveSheet} />;

  function renderSheet(sheet: RecipeSheet) {
    const sheetProps = { recipe, onClosed: () => setActiveSheet(null) };
    switch (sheet.kind) {
      case 'paintPicker':
        return <PaintPicker {...sheetProps} />;
      case 'savedMixes':
        return <SavedMixPicker {...sheetProps} />;
      case 'lineEditor':
        return <LineEditor {...sheetProps} line={sheet.line} onOpenSheet={setActiveSheet} />;
      case 'mixEditor':
        return <MixEditor {...sheetProps} mix={sheet.mix} copiedLine={sheet.copiedLine} />;
      case 'mixMenu':
        return <MixMenu {...sheetProps} copiedLine={sheet.copiedLine} onOpenSheet={setActiveSheet} />;
      case 'moveMenu':
        return <MoveMenu {...sheetProps} id={sheet.id} name={sheet.name} />;
    }
  }

  return (
    <>
      {recipe.lines.length > 0 ? (
        // Rows animate when they are added or removed, but not when the step changes.
        <LayoutAnimationConfig skipEntering skipExiting>
          <DraggableRecipeList recipe={recipe} header={header} onOpenSheet={setActiveSheet} />
        </LayoutAnimationConfig>
      ) : (
        <>
          {header}
          <EmptyState
            icon="palette-outline"
            title={t('recipe.emptyTitle')}
            message={t('recipe.emptyMessage')}
          />
        </>
      )}
      {activeSheet && renderSheet(activeSheet)}
    </>
  );
}
