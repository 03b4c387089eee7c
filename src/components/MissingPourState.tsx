import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** Replaces the content of a screen whose pour has been deleted. */
export function MissingPourState({ onOpenGallery }: { onOpenGallery: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="water-off-outline"
      title={t('detail.missingTitle')}
      message={t('detail.missingMessage')}
    >
      <Button label={t('detail.openGallery')} onPress={onOpenGallery} />
    </EmptyState>
  );
}
