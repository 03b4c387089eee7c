import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/I18nProvider';
import { StatisticTiles } from '../StatisticTiles';

type Counts = { pourCount: number; photoCount: number; paintCount: number };

export function CountTiles({ counts }: { counts: Counts }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const tiles = [
    { name: 'pours', count: counts.pourCount },
    { name: 'photos', count: counts.photoCount },
    { name: 'paints', count: counts.paintCount },
  ] as const;
  const statistics = tiles.map(({ name, count }) => ({
    label: t(`backup.counts.${name}`, { count }),
    value: formatNumber(count),
  }));
  return <StatisticTiles statistics={statistics} />;
}
