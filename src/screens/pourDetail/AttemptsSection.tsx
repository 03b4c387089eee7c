import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AttemptRow } from '../../components/AttemptRow';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { RetryNotice } from '../../components/feedback/RetryNotice';
import { ListGroup } from '../../components/ListGroup';
import { Section } from '../../components/Section';
import type { Pour, PourSummary } from '../../models/pour';
import { useAppNavigation } from '../../navigation/routes';
import { useLogbookNavigation } from '../../navigation/useLogbookNavigation';
import { useListAttemptsQuery } from '../../store/pourApi';
import { spacing } from '../../theme/layout';

/** The original of `pour` and its repeats, oldest first. Renders nothing for a pour that was never repeated. */
export function AttemptsSection({ pour }: { pour: Pour }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { openPour } = useLogbookNavigation();
  const { data: attempts = [], isError, refetch } = useListAttemptsQuery(pour.attemptGroupId);
  const currentIndex = attempts.findIndex(attempt => attempt.id === pour.id);

  function renderAttempt(attempt: PourSummary, index: number) {
    if (index === currentIndex) {
      const badge = <Badge tone="neutral" label={t('detail.currentAttempt')} />;
      return <AttemptRow key={attempt.id} attempt={attempt} trailing={badge} />;
    }
    const [earlierPourId, laterPourId] = index < currentIndex ? [attempt.id, pour.id] : [pour.id, attempt.id];
    return (
      <AttemptRow
        key={attempt.id}
        attempt={attempt}
        onPress={() => openPour(attempt.id)}
        accessory={
          <Button
            variant="text"
            size="small"
            label={t('compare.title')}
            accessibilityLabel={t('detail.compareWith', { title: attempt.title })}
            onPress={() => navigation.navigate('Compare', { earlierPourId, laterPourId })}
            style={styles.compareButton}
          />
        }
      />
    );
  }

  if (isError) return <RetryNotice message={t('detail.attemptsLoadError')} onRetry={refetch} />;
  if (attempts.length < 2) return null;
  return (
    <Section title={t('detail.attempts')}>
      <ListGroup>{attempts.map(renderAttempt)}</ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  compareButton: { marginRight: spacing.extraSmall },
});
