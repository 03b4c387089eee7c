import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';

export function PhotoCounter({ photoIndex, photoCount }: { photoIndex: number; photoCount: number }) {
  const { t } = useTranslation();
  if (photoCount < 2) return null;
  return (
    <Badge tone="overlay" label={t('detail.photoCounter', { photoNumber: photoIndex + 1, photoCount })} />
  );
}
