import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AttemptRow } from '../../components/AttemptRow';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { RetryNotice } from '../../components/feedback/RetryNotice';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { Section } from '../../components/Section';
import type { Pour, PourSummary } from '../../models/pour';
import { useAppNavigation } from '../../navigation/routes';
import { useLogbookNavigation } from '../../navigation/useLogbookNavigation';
import { useListAttemptsQuery } from '../../store/pourApi';
import { spacing, useHasLargeText } from '../../theme/layout';

function CurrentAttemptRow({ attempt }: { attempt: PourSummary }) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const badge = (
    <Badge tone="neutral" label={t('detail.currentAttempt')} style={hasLargeText && styles.stackedBadge} />
  );
  return <AttemptRow attempt={attempt} details={hasLargeText && badge} trailing={!hasLargeText && badge} />;
}

function CompareButton({ title, onPress }: { title: string; onPress: () => void }) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const label = t('detail.compareWith', { title });
  const buttonProps = { onPress, style: styles.compareButton };
  if (hasLargeText)
    return <IconButton icon="compare-horizontal" color="primary" label={label} {...buttonProps} />;
  return (
    <Button
      variant="text"
      size="small"
      label={t('compare.title')}
      accessibilityLabel={label}
      {...buttonProps}
    />
  );
}

/** The original of `pour` and its repeats, oldest first. Renders nothing for a pour that was never repeated. */
export function AttemptsSection({ pour }: { pour: Pour }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { openPour } = useLogbookNavigation();
  const { data: attempts = [], isError, refetch } = useListAttemptsQuery(pour.attemptGroupId);
  const currentIndex = attempts.findIndex(attempt => attempt.id === pour.id);

  function renderAttempt(attempt: PourSummary, index: number) {
    if (index === currentIndex) return <CurrentAttemptRow key={attempt.id} attempt={attempt} />;
    const [earlierPourId, laterPourId] = index < currentIndex ? [attempt.id, pour.id] : [pour.id, attempt.id];
    return (
      <AttemptRow
        key={attempt.id}
        attempt={attempt}
        onPress={() => openPour(attempt.id)}
        accessory={
          <CompareButton
            title={attempt.title}
            onPress={() => navigation.navigate('Compare', { earlierPourId, laterPourId })}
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
  stackedBadge: { alignSelf: 'flex-start', marginTop: spacing.extraSmall },
});
