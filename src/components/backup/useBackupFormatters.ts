import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/I18nProvider';
import type { BackupProblem } from '../../models/backup/backupError';
import { MAX_MANIFEST_BYTE_COUNT, MAX_MANIFEST_POUR_COUNT } from '../../models/backup/manifest';
import { roundAboveZero } from '../../utils/rounding';

const MEGABYTE = 1e6;
const GIGABYTE = 1e9;

export function useBackupFormatters() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  function formatByteCount(byteCount: number): string {
    return byteCount < GIGABYTE
      ? t('backup.sizes.megabytes', { size: formatNumber(roundAboveZero(byteCount / MEGABYTE, 1)) })
      : t('backup.sizes.gigabytes', { size: formatNumber(roundAboveZero(byteCount / GIGABYTE, 1)) });
  }

  /** Returns the interpolation values for a message about `problem`. */
  function getProblemValues(problem: BackupProblem) {
    const invalidRecord = problem.code === 'invalidRecord' ? problem : null;
    const name = invalidRecord?.recordName;
    return {
      maxPourCount: MAX_MANIFEST_POUR_COUNT,
      maxSize: formatByteCount(MAX_MANIFEST_BYTE_COUNT),
      size: problem.code === 'insufficientSpace' ? formatByteCount(problem.missingByteCount) : '',
      record: name ? t('backup.namedRecord', { name }) : t('backup.unnamedRecord'),
      fieldPath: invalidRecord?.fieldPath ?? '',
    };
  }

  return { formatByteCount, getProblemValues };
}
