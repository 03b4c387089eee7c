import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { Notice } from '../../components/feedback/Notice';
import { ScrollContent } from '../../components/ScrollContent';
import { useFormatters } from '../../i18n/I18nProvider';
import { createMixingPlan } from '../../models/mixingPlan';
import { estimatePaint } from '../../models/paintEstimate';
import { getCover, type Pour } from '../../models/pour';
import { MAX_AMOUNT, type RecipeLine } from '../../models/recipe';
import { hasAllPaintsInParts } from '../../models/recipeGroups';
import { findOversizedLine, isMeasuredLine, scaleRecipe } from '../../models/scaling';
import { useAppNavigation } from '../../navigation/routes';
import { useRepeatWizard } from '../../navigation/useRepeatWizard';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { startMixing } from '../../store/mixingSlice';
import { selectSettings } from '../../store/settingsSlice';
import { MultiplierField } from './MultiplierField';
import { ScalePreview } from './ScalePreview';
import { SizeFields } from './SizeFields';
import { TotalsList } from './TotalsList';
import { useRepeatTarget } from './useRepeatTarget';

export function RepeatForm({ pour, repeatTitle }: { pour: Pour; repeatTitle: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const openRepeatWizard = useRepeatWizard();
  const { coverageRate } = useAppSelector(selectSettings);
  const target = useRepeatTarget(pour.surface);

  const { attemptGroupId, techniqueId, tags } = pour;
  const { surface, scaleFactor, needsMultiplier } = target;
  const recipe = scaleRecipe(pour.recipe, scaleFactor ?? 1);
  const repeatValues = { attemptGroupId, title: repeatTitle, techniqueId, recipe, surface, tags };
  const estimate = estimatePaint(surface, coverageRate);
  const oversizedLine = findOversizedLine(recipe);
  const isInvalid = scaleFactor === null || oversizedLine !== undefined;
  const hasRecipe = recipe.lines.length > 0;
  const isInParts = hasAllPaintsInParts(recipe);
  // A multiplier does not apply to parts, so it would misstate the size of such a batch.
  const batchFactor = isInParts && needsMultiplier ? null : scaleFactor;

  function openMixingGuide() {
    Keyboard.dismiss();
    dispatch(startMixing({ values: repeatValues, estimate }));
    navigation.navigate('MixingGuide');
  }

  return (
    <>
      <ScrollContent>
        <ScalePreview
          cover={getCover(pour)}
          source={pour.surface}
          target={surface}
          scaleFactor={batchFactor}
        />
        <SizeFields source={pour.surface} target={target} />
        {isInParts && !estimate && <Notice tone="info" message={t('repeat.sizePrompt')} />}
        {needsMultiplier && recipe.lines.some(isMeasuredLine) && (
          <MultiplierField target={target} isInParts={isInParts} />
        )}
        {!hasRecipe && <Notice tone="info" message={t('repeat.noRecipe')} />}
        {scaleFactor !== null && (
          <TotalsList plan={createMixingPlan(recipe, estimate)} sourceRecipe={pour.recipe} />
        )}
      </ScrollContent>
      <ActionBar header={oversizedLine && <OversizedLineNotice line={oversizedLine} />}>
        <Button
          label={t('repeat.logNow')}
          variant={hasRecipe ? 'neutral' : 'primary'}
          isExpanded={!hasRecipe}
          isDisabled={isInvalid}
          onPress={() => openRepeatWizard(repeatValues)}
        />
        {hasRecipe && (
          <Button
            isExpanded
            label={t('repeat.startMixing')}
            isDisabled={isInvalid}
            onPress={openMixingGuide}
          />
        )}
      </ActionBar>
    </>
  );
}

function OversizedLineNotice({ line }: { line: RecipeLine }) {
  const { t } = useTranslation();
  const { formatAmount, formatLineName } = useFormatters();
  const message = t('repeat.amountTooLarge', {
    name: formatLineName(line),
    amount: formatAmount(line.amount, line.amountUnit),
    maxAmount: formatAmount(MAX_AMOUNT, line.amountUnit),
  });
  return <Notice tone="error" message={message} />;
}
