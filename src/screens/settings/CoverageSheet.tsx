import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { WriteErrorNotice } from '../../components/feedback/WriteErrorNotice';
import { QuantityField } from '../../components/fields/QuantityField';
import { BottomSheet } from '../../components/modals/BottomSheet';
import { useModalController } from '../../components/modals/useModalController';
import { useAsyncAction } from '../../components/useAsyncAction';
import { MAX_COVERAGE_INPUT, toCoverageInput, toCoverageRate } from '../../models/coverageInput';
import { DEFAULT_COVERAGE_RATE } from '../../models/settings';
import { useServices } from '../../services/platformContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings, updateSettings } from '../../store/settingsSlice';
import { formatNumberInput, parseQuantity } from '../../utils/numberParsing';

export function CoverageSheet({ onClosed }: { onClosed: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const controller = useModalController(onClosed);
  const { isRunning, error, runAction } = useAsyncAction();
  const { decimalSeparator } = useServices().locale;
  const { defaultUnit, coverageRate } = useAppSelector(selectSettings);
  const storedText = formatNumberInput(toCoverageInput(coverageRate, defaultUnit), decimalSeparator);
  const [text, setText] = useState(storedText);
  const result = parseQuantity(text, decimalSeparator, MAX_COVERAGE_INPUT);

  function saveCoverageRate(newRate: number) {
    return runAction(async () => {
      await dispatch(updateSettings({ coverageRate: newRate }));
      controller.closeModal();
    });
  }

  function saveTypedValue() {
    if (result.isValid) void saveCoverageRate(toCoverageRate(result.value, defaultUnit));
  }

  return (
    <BottomSheet
      controller={controller}
      title={t('settings.coverage.title')}
      hasUnsavedChanges={text !== storedText}
      footer={
        <>
          <WriteErrorNotice error={error} />
          <ButtonRow>
            <Button
              variant="neutral"
              label={t('settings.coverage.reset')}
              isDisabled={isRunning}
              onPress={() => saveCoverageRate(DEFAULT_COVERAGE_RATE)}
            />
            <Button
              isExpanded
              label={t('common.save')}
              isDisabled={!result.isValid}
              isBusy={isRunning}
              onPress={saveTypedValue}
            />
          </ButtonRow>
        </>
      }
    >
      <AppText color="onSurfaceVariant">{t('settings.coverage.hint')}</AppText>
      <QuantityField
        isRequired
        label={t(`settings.coverage.labels.${defaultUnit}`)}
        suffix={t(`settings.coverage.suffixes.${defaultUnit}`)}
        maxValue={MAX_COVERAGE_INPUT}
        value={text}
        onChangeText={setText}
        onSubmitEditing={saveTypedValue}
      />
    </BottomSheet>
  );
}
