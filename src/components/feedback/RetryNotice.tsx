import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { Notice } from './Notice';

/** A failed read that affects only a part of the screen. */
export function RetryNotice({ message, onRetry }: { message: string; onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="error"
      message={message}
      action={
        <Button variant="text" size="small" icon="refresh" label={t('common.retry')} onPress={onRetry} />
      }
    />
  );
}
