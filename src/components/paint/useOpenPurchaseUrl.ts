import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/platformContext';
import { isWebUrl } from '../../utils/links';
import { useToast } from '../feedback/ToastProvider';

/** Returns a function that opens a web URL in the browser. Any other URL, or a failure, displays a toast. */
export function useOpenPurchaseUrl(): (url: string) => void {
  const { t } = useTranslation();
  const { linking } = useServices();
  const { showError } = useToast();
  return useCallback(
    url => {
      const showFailure = () => showError(t('paints.linkFailed'));
      if (isWebUrl(url)) linking.openUrl(url).catch(showFailure);
      else showFailure();
    },
    [linking, showError, t],
  );
}
