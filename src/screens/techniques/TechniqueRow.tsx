import { useTranslation } from 'react-i18next';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { CoverThumbnail } from '../../components/PourCover';
import type { TechniqueSummary } from '../../models/technique';

type TechniqueRowProps = Omit<ListRowProps, 'title'> & { technique: TechniqueSummary };

export function TechniqueRow({
  technique: { name, pourCount, coverFileName },
  ...rowProps
}: TechniqueRowProps) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={name}
      subtitle={pourCount > 0 ? t('common.pourCount', { count: pourCount }) : t('techniques.unused')}
      leading={<CoverThumbnail cover={{ coverFileName }} size={44} />}
      {...rowProps}
    />
  );
}
