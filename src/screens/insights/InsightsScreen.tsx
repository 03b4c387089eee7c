import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { ErrorState } from '../../components/feedback/ErrorState';
import { Skeleton, SkeletonBlock } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/Screen';
import { TitleRow } from '../../components/TitleRow';
import { MIN_INSIGHTS_POUR_COUNT, type Insights } from '../../models/insights';
import { useCurrentDate } from '../../services/platformContext';
import { useGetInsightsQuery } from '../../store/insightsApi';
import { centeredColumn, radii, spacing } from '../../theme/layout';
import { BestPaintsCard } from './BestPaintsCard';
import { LockCard } from './LockCard';
import { MonthlyPoursCard } from './MonthlyPoursCard';
import { SalesCard } from './SalesCard';
import { TopTechniquesCard } from './TopTechniquesCard';
import { TotalTiles } from './TotalTiles';

const MIN_TWO_COLUMN_WIDTH = 900;

export function InsightsScreen() {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  // This is the slowest read, so it does not run after each write while another screen is displayed.
  const { data: insights, isError, refetch } = useGetInsightsQuery(useCurrentDate(), { skip: !isFocused });

  function renderContent() {
    if (isError) return <ErrorState title={t('insights.loadError')} onRetry={refetch} />;
    if (!insights) return <InsightsSkeleton />;
    if (insights.pourCount < MIN_INSIGHTS_POUR_COUNT) return <LockCard pourCount={insights.pourCount} />;
    return <InsightCards insights={insights} />;
  }

  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <TitleRow title={t('tabs.Insights')} />
        {renderContent()}
      </ScrollView>
    </Screen>
  );
}

function InsightCards({ insights }: { insights: Insights }) {
  const hasTwoColumns = useWindowDimensions().width >= MIN_TWO_COLUMN_WIDTH;
  const columnStyle = [styles.stack, hasTwoColumns && styles.column];
  return (
    <>
      <TotalTiles insights={insights} />
      <View style={hasTwoColumns ? styles.row : styles.stack}>
        <View style={columnStyle}>
          <TopTechniquesCard insights={insights} />
          <BestPaintsCard paints={insights.bestPaints} />
        </View>
        <View style={columnStyle}>
          <MonthlyPoursCard months={insights.monthlyPourCounts} />
          <SalesCard totals={insights.salesTotals} />
        </View>
      </View>
    </>
  );
}

function InsightsSkeleton() {
  return (
    <Skeleton style={styles.column}>
      <View style={styles.row}>
        <SkeletonBlock flex={1} height={84} borderRadius={radii.card} />
        <SkeletonBlock flex={1} height={84} borderRadius={radii.card} />
        <SkeletonBlock flex={1} height={84} borderRadius={radii.card} />
      </View>
      <SkeletonBlock height={352} borderRadius={radii.card} />
      <SkeletonBlock height={156} borderRadius={radii.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  content: {
    ...centeredColumn,
    flexGrow: 1,
    gap: spacing.medium,
    maxWidth: 1000,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.small,
    paddingBottom: spacing.screen,
  },
  row: { flexDirection: 'row', gap: spacing.medium },
  stack: { gap: spacing.medium },
  column: { flex: 1 },
});
