import { skipToken } from '@reduxjs/toolkit/query/react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../components/feedback/ErrorState';
import { Skeleton, SkeletonBlock } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { getRepeatTitle } from '../../models/repeatTitle';
import type { RootScreenProps } from '../../navigation/routes';
import { combineQueries } from '../../store/combineQueries';
import { useGetPourQuery, useListAttemptsQuery } from '../../store/pourApi';
import { radii } from '../../theme/layout';
import { MissingPourState } from '../shared/MissingPourState';
import { RepeatForm } from './RepeatForm';

export function PourAgainScreen({ navigation, route }: RootScreenProps<'PourAgain'>) {
  const { t } = useTranslation();
  const pourQuery = useGetPourQuery(route.params.pourId);
  const pour = pourQuery.data;
  const attemptsQuery = useListAttemptsQuery(pour?.attemptGroupId ?? skipToken);
  const { isError, refetch } = combineQueries(pourQuery, attemptsQuery);

  function renderContent() {
    if (isError) return <ErrorState title={t('detail.loadError')} onRetry={refetch} />;
    if (pour === null) return <MissingPourState />;
    if (!pour || !attemptsQuery.data) return <RepeatSkeleton />;
    return <RepeatForm pour={pour} repeatTitle={getRepeatTitle(pour, attemptsQuery.data)} />;
  }

  return (
    <Screen>
      <ScreenHeader title={t('repeat.title')} exitAction="close" onExit={navigation.goBack} />
      {renderContent()}
    </Screen>
  );
}

function RepeatSkeleton() {
  return (
    <ScrollContent>
      <Skeleton>
        <SkeletonBlock height={172} borderRadius={radii.card} />
        <SkeletonBlock width="20%" height={16} />
        <SkeletonBlock height={36} borderRadius={radii.full} />
        <SkeletonBlock width="25%" height={16} />
        <SkeletonBlock height={220} borderRadius={radii.card} />
      </Skeleton>
    </ScrollContent>
  );
}
