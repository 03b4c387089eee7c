import { useTranslation } from 'react-i18next';
import { StatisticTiles } from '../../components/StatisticTiles';
import { useFormatters } from '../../i18n/I18nProvider';
import type { Insights } from '../../models/insights';

export function TotalTiles({ insights }: { insights: Insights }) {
  const { t } = useTranslation();
  const { formatNumber, formatMeanRating } = useFormatters();
  const totals = [
    { label: t('insights.totals.pours'), value: formatNumber(insights.pourCount) },
    { label: t('insights.totals.rating'), value: formatMeanRating(insights.meanRating ?? 0) },
    { label: t('insights.totals.techniques'), value: formatNumber(insights.techniqueCount) },
  ];
  return <StatisticTiles statistics={totals} />;
}
