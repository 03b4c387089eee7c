import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { PaintSwatch } from '../../components/paint/PaintSwatch';

export function AddSwatchPrompt({ onEdit }: { onEdit: () => void }) {
  const { t } = useTranslation();
  return (
    <>
      <PaintSwatch hex={null} size={56} />
      <Button variant="text" label={t('paints.detail.addSwatch')} onPress={onEdit} />
    </>
  );
}
