import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/feedback/Notice';
import { useToast } from '../../../components/feedback/ToastProvider';
import { useServices } from '../../../services/platformContext';
import type { PhotoFailure } from '../../../store/draftPhotoThunks';

export function PhotoFailureNotice({ failure }: { failure: PhotoFailure }) {
  const { t } = useTranslation();
  switch (failure.code) {
    case 'cameraDenied':
    case 'libraryDenied':
      return (
        <Notice
          tone="info"
          message={t(`wizard.photos.failures.${failure.code}`)}
          action={<SettingsButton />}
        />
      );
    case 'cameraUnavailable':
      return <Notice tone="info" message={t('wizard.photos.failures.cameraUnavailable')} />;
    case 'importFailed':
      return (
        <Notice
          tone="error"
          message={t('wizard.photos.failures.importFailed', { count: failure.failedCount })}
        />
      );
    default:
      return <Notice tone="error" message={t(`wizard.photos.failures.${failure.code}`)} />;
  }
}

function SettingsButton() {
  const { t } = useTranslation();
  const { linking } = useServices();
  const { showError } = useToast();

  function openSettings() {
    linking.openAppSettings().catch(() => showError(t('wizard.photos.settingsFailed')));
  }

  return (
    <Button
      variant="text"
      size="small"
      icon="cog-outline"
      label={t('wizard.photos.openSettings')}
      onPress={openSettings}
    />
  );
}
