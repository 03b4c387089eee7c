import { useTranslation } from 'react-i18next';
import type { Technique } from '../models/technique';
import { IconButton } from './IconButton';

export function GoToButton({ technique, onPress }: { technique: Technique; onPress: () => void }) {
  const { t } = useTranslation();
  const isGoTo = technique.goToOrder !== null;
  return (
    <IconButton
      role="checkbox"
      aria-checked={isGoTo}
      variant="plain"
      icon={isGoTo ? 'star' : 'star-outline'}
      color={isGoTo ? 'rating' : undefined}
      label={t('techniques.goToToggle', { name: technique.name })}
      onPress={onPress}
    />
  );
}
