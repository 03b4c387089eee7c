import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { IconCircle } from './IconCircle';
import { useAnnouncement } from './useAnnouncement';

type ErrorStateProps = { title: string; message?: string; onRetry: () => void };

export function ErrorState({ title, message, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  useAnnouncement(title);
  return (
    <EmptyState
      title={title}
      message={message ?? t('errors.loadHint')}
      illustration={<IconCircle icon="alert-circle-outline" tone="error" size={72} />}
    >
      <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}
