import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/I18nProvider';
import { useGetBackupStatusQuery } from '../../store/backupApi';
import { toDateString } from '../../utils/dates';

/** Returns when the last backup was created and, if there is one, what changed. Undefined until loaded. */
export function useBackupSummaryLines(): string[] | undefined {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { data: status } = useGetBackupStatusQuery();

  if (status === undefined) return undefined;
  if (status === null) return [t('backup.summary.none')];
  return [
    t('backup.summary.created', { date: formatDate(toDateString(status.createdAt)) }),
    t('backup.summary.changes', { count: status.changedPourCount }),
  ];
}

export function useBackupSummary(): string | undefined {
  return useBackupSummaryLines()?.join(' · ');
}
