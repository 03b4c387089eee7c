import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { EmptyState } from './EmptyState';

type ErrorStateProps = { title: string; message?: string; onRetry: () => void };

export function ErrorState({ title, message, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      isAnnounced
      icon="alert-circle-outline"
      tone="error"
      title={title}
      message={message ?? t('errors.loadHint')}
    >
      <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}
