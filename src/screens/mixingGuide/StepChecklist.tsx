import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/ListGroup';
import { TitleRow } from '../../components/TitleRow';
import { useFormatters } from '../../i18n/I18nProvider';
import { getRunningTotal } from '../../models/ingredients';
import type { MixingStep } from '../../models/mixingPlan';
import { getCheckKey, type MixingSession } from '../../models/mixingSession';
import { useServices } from '../../services/platformContext';
import { useAppDispatch } from '../../store/hooks';
import { toggleIngredient } from '../../store/mixingSlice';
import { IngredientRow } from './IngredientRow';
import { formatStepName } from './stepLabels';

export function StepChecklist({ step, session }: { step: MixingStep; session: MixingSession }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { haptics } = useServices();
  const dispatch = useAppDispatch();

  function toggleCheck(checkKey: string) {
    haptics.playSelection();
    dispatch(toggleIngredient(checkKey));
  }

  return (
    <>
      <TitleRow title={formatStepName(t, step)}>
        {step.kind === 'houseMedium' && step.total && (
          <AppText variant="heading" color="onSurfaceVariant">
            {formatAmount(step.total.amount, step.total.unit)}
          </AppText>
        )}
      </TitleRow>
      <ListGroup>
        {step.ingredients.map((ingredient, index) => {
          const checkKey = getCheckKey(session.stepIndex, ingredient);
          return (
            <IngredientRow
              key={checkKey}
              ingredient={ingredient}
              runningTotal={step.kind === 'extras' ? null : getRunningTotal(step.ingredients, index)}
              isChecked={session.checkedKeys.includes(checkKey)}
              onToggle={() => toggleCheck(checkKey)}
            />
          );
        })}
      </ListGroup>
    </>
  );
}
