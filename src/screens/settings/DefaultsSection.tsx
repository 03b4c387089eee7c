import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/feedback/ToastProvider';
import { CurrencyPicker } from '../../components/fields/CurrencyPicker';
import { FormField } from '../../components/fields/FormField';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { MenuSheet } from '../../components/modals/MenuSheet';
import { LengthUnitControl } from '../../components/surface/LengthUnitControl';
import { useFormatters } from '../../i18n/I18nProvider';
import { toCoverageInput } from '../../models/coverageInput';
import { APPEARANCES, type Settings } from '../../models/settings';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings, updateSettings } from '../../store/settingsSlice';
import { CoverageSheet } from './CoverageSheet';

const APPEARANCE_ICONS = {
  system: 'theme-light-dark',
  light: 'white-balance-sunny',
  dark: 'weather-night',
} as const;

export function DefaultsSection() {
  const { t } = useTranslation();
  const { formatNumber, formatWriteError } = useFormatters();
  const dispatch = useAppDispatch();
  const { showError } = useToast();
  const { defaultUnit, defaultCurrency, appearance, coverageRate } = useAppSelector(selectSettings);
  const [activeSheet, setActiveSheet] = useState<'appearance' | 'coverage' | null>(null);

  function saveSettings(changes: Partial<Settings>, failureMessage: string) {
    dispatch(updateSettings(changes)).catch(error => showError(formatWriteError(error, failureMessage)));
  }

  return (
    <FormField label={t('settings.defaults')}>
      <ListGroup>
        <ListRow
          title={t('surface.unit')}
          leading={<Icon name="ruler" />}
          accessory={
            <LengthUnitControl
              unit={defaultUnit}
              onChange={unit => saveSettings({ defaultUnit: unit }, t('settings.saveFailed.defaultUnit'))}
            />
          }
        />
        <CurrencyPicker
          currencyCode={defaultCurrency}
          onChange={code => saveSettings({ defaultCurrency: code }, t('settings.saveFailed.defaultCurrency'))}
        >
          <ListRow
            hasChevron
            title={t('common.currency')}
            value={defaultCurrency}
            leading={<Icon name="cash" />}
          />
        </CurrencyPicker>
        <ListRow
          hasChevron
          title={t('settings.appearance')}
          value={t(`settings.appearances.${appearance}`)}
          leading={<Icon name="theme-light-dark" />}
          onPress={() => setActiveSheet('appearance')}
        />
        <ListRow
          hasChevron
          title={t('settings.coverage.title')}
          subtitle={t(`settings.coverage.summaries.${defaultUnit}`, {
            value: formatNumber(toCoverageInput(coverageRate, defaultUnit)),
          })}
          leading={<Icon name="cup-water" />}
          onPress={() => setActiveSheet('coverage')}
        />
      </ListGroup>
      {activeSheet === 'appearance' && (
        <MenuSheet
          title={t('settings.appearance')}
          items={APPEARANCES.map(option => ({
            label: t(`settings.appearances.${option}`),
            icon: APPEARANCE_ICONS[option],
            isChecked: option === appearance,
            onSelect: () => saveSettings({ appearance: option }, t('settings.saveFailed.appearance')),
          }))}
          onClosed={() => setActiveSheet(null)}
        />
      )}
      {activeSheet === 'coverage' && <CoverageSheet onClosed={() => setActiveSheet(null)} />}
    </FormField>
  );
}
