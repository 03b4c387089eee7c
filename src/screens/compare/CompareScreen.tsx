import { skipToken } from '@reduxjs/toolkit/query/react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ErrorState } from '../../components/feedback/ErrorState';
import { ListSkeleton, SkeletonBlock } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { compareAttempts } from '../../models/comparison/compareAttempts';
import type { RootScreenProps } from '../../navigation/routes';
import { combineQueries } from '../../store/combineQueries';
import { useGetPourQuery, useListAttemptPoursQuery, useListAttemptsQuery } from '../../store/pourApi';
import { COVER_ASPECT_RATIO, radii, spacing } from '../../theme/layout';
import { MissingPourState } from '../shared/MissingPourState';
import { AttemptCard } from './AttemptCard';
import { ChangesSection } from './ChangesSection';
import { SimilaritiesSection } from './SimilaritiesSection';

export function CompareScreen(props: RootScreenProps<'Compare'>) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('compare.title')} onExit={props.navigation.goBack} />
      <CompareContent {...props} />
    </Screen>
  );
}

function useAttempts(earlierPourId: string, laterPourId: string) {
  const earlierQuery = useGetPourQuery(earlierPourId);
  const laterQuery = useGetPourQuery(laterPourId);
  const attemptGroupId = laterQuery.data?.attemptGroupId ?? skipToken;
  const poursQuery = useListAttemptPoursQuery(attemptGroupId);
  const summariesQuery = useListAttemptsQuery(attemptGroupId);
  return {
    earlier: earlierQuery.data,
    later: laterQuery.data,
    attempts: poursQuery.data,
    summaries: summariesQuery.data ?? [],
    ...combineQueries(earlierQuery, laterQuery, poursQuery, summariesQuery),
  };
}

function CompareContent({ navigation, route }: RootScreenProps<'Compare'>) {
  const { t } = useTranslation();
  const { earlierPourId, laterPourId } = route.params;
  const { earlier, later, attempts, summaries, isError, refetch } = useAttempts(earlierPourId, laterPourId);

  if (isError) return <ErrorState title={t('compare.loadError')} onRetry={refetch} />;
  if (earlier === null || later === null) return <MissingPourState />;
  if (!earlier || !later || !attempts) return <CompareSkeleton />;

  function selectAttempts(pourIds: string[]) {
    const [first, second] = summaries.filter(summary => pourIds.includes(summary.id));
    if (first && second) navigation.setParams({ earlierPourId: first.id, laterPourId: second.id });
  }

  const comparison = compareAttempts(earlier, later, attempts);
  const otherAttempts = summaries.filter(({ id }) => id !== earlierPourId && id !== laterPourId);
  return (
    <ScrollContent contentContainerStyle={styles.content}>
      <View style={styles.cards}>
        <AttemptCard
          pour={earlier}
          otherAttempts={otherAttempts}
          onSelect={id => selectAttempts([id, laterPourId])}
        />
        <AttemptCard
          pour={later}
          otherAttempts={otherAttempts}
          onSelect={id => selectAttempts([earlierPourId, id])}
        />
      </View>
      <ChangesSection comparison={comparison} earlier={earlier} later={later} />
      <SimilaritiesSection comparison={comparison} pour={later} />
    </ScrollContent>
  );
}

function CompareSkeleton() {
  return (
    <ScrollContent contentContainerStyle={styles.content}>
      <View style={styles.cards}>
        <SkeletonBlock flex={1} aspectRatio={COVER_ASPECT_RATIO} borderRadius={radii.photo} />
        <SkeletonBlock flex={1} aspectRatio={COVER_ASPECT_RATIO} borderRadius={radii.photo} />
      </View>
      <ListSkeleton rowCount={3} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.extraLarge },
  cards: { flexDirection: 'row', gap: spacing.medium },
});
