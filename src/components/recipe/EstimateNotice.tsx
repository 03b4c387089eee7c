import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/I18nProvider';
import type { PaintEstimate } from '../../models/paintEstimate';
import { Notice } from '../feedback/Notice';

export function EstimateNotice({ estimate }: { estimate: PaintEstimate }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const amount = formatAmount(estimate.amount, estimate.unit);
  return <Notice tone="info" message={t('repeat.estimate', { amount })} />;
}
