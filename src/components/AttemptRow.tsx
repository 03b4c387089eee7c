import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../i18n/I18nProvider';
import type { PourSummary } from '../models/pour';
import { radii } from '../theme/layout';
import { ListRow, type ListRowProps } from './ListRow';
import { PourCover } from './PourCover';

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
      leading={<PourCover cover={attempt} style={styles.cover} />}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  cover: { width: 52, height: 52, borderRadius: radii.small },
});
