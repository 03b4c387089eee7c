import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../components/feedback/ErrorState';
import { Skeleton, SkeletonBlock } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import type { RootScreenProps } from '../../navigation/routes';
import { useGetPourQuery } from '../../store/pourApi';
import { COVER_ASPECT_RATIO } from '../../theme/layout';
import { MissingPourState } from '../shared/MissingPourState';
import { SharePreview } from './SharePreview';

export function SharePourScreen({ navigation, route }: RootScreenProps<'SharePour'>) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('common.share')} exitAction="close" onExit={navigation.goBack} />
      <ShareContent pourId={route.params.pourId} />
    </Screen>
  );
}

function ShareContent({ pourId }: { pourId: string }) {
  const { t } = useTranslation();
  const { data: pour, isError, refetch } = useGetPourQuery(pourId);

  if (isError) return <ErrorState title={t('detail.loadError')} onRetry={refetch} />;
  if (pour === null) return <MissingPourState />;
  if (pour) return <SharePreview pour={pour} />;
  return (
    <ScrollContent>
      <Skeleton>
        <SkeletonBlock aspectRatio={COVER_ASPECT_RATIO} />
      </Skeleton>
    </ScrollContent>
  );
}
