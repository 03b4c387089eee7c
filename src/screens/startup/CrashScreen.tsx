import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../components/feedback/ErrorState';
import { Screen } from '../../components/Screen';

export function CrashScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ErrorState title={t('startup.crashTitle')} message={t('startup.crashMessage')} onRetry={onRetry} />
    </Screen>
  );
}
