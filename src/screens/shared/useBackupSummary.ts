import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/I18nProvider';
import { useGetBackupStatusQuery } from '../../store/backupApi';
import { toDateString } from '../../utils/dates';

/** Returns when the last backup was created and, if there is one, what changed. Undefined until loaded. */
export function useBackupSummary(): { title: string; changes?: string } | undefined {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { data: status } = useGetBackupStatusQuery();

  if (status === undefined) return undefined;
  if (status === null) return { title: t('backup.summary.none') };
  return {
    title: t('backup.summary.created', { date: formatDate(toDateString(status.createdAt)) }),
    changes: t('backup.summary.changes', { count: status.changedPourCount }),
  };
}
