import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { useLogbookNavigation } from '../../navigation/useLogbookNavigation';
import { useAppDispatch } from '../../store/hooks';
import { setSelectedPourId } from '../../store/selectionSlice';

/** Replaces the content of a screen whose pour has been deleted. */
export function MissingPourState() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { openGallery } = useLogbookNavigation();

  function handlePress() {
    dispatch(setSelectedPourId(null));
    openGallery();
  }

  return (
    <EmptyState
      icon="water-off-outline"
      title={t('detail.missingTitle')}
      message={t('detail.missingMessage')}
    >
      <Button label={t('detail.openGallery')} onPress={handlePress} />
    </EmptyState>
  );
}
