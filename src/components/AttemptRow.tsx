import { useTranslation } from 'react-i18next';
import { useFormatters } from '../i18n/I18nProvider';
import type { PourSummary } from '../models/pour';
import { ListRow, type ListRowProps } from './ListRow';
import { CoverThumbnail } from './PourCover';

export function AttemptRow({ attempt, ...rowProps }: { attempt: PourSummary } & Partial<ListRowProps>) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <ListRow
      title={attempt.title}
      subtitle={t('detail.attemptSummary', {
        date: formatDate(attempt.pourDate),
        rating: t('common.starCount', { count: attempt.rating }),
      })}
      leading={<CoverThumbnail cover={attempt} />}
      {...rowProps}
    />
  );
}
