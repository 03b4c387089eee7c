import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../components/feedback/ErrorState';
import { Screen } from '../../components/Screen';
import { getErrorCode, type ErrorCode } from '../../models/errors';
import { useServices } from '../../services/platformContext';
import { useAppDispatch } from '../../store/hooks';
import { initializeApp } from '../../store/initializeApp';

const ERROR_TEXT_KEYS = {
  newerDataVersion: { title: 'startup.newerVersionTitle', message: 'startup.newerVersionMessage' },
  storageFull: { title: 'startup.failedTitle', message: 'startup.storageFullMessage' },
  unexpected: { title: 'startup.failedTitle', message: 'startup.failedMessage' },
} as const;

/** Renders `children` once the database is open. */
export function StartupScreen({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { crashReporter } = useServices();
  const [status, setStatus] = useState<'loading' | 'ready' | ErrorCode>('loading');

  useEffect(() => {
    if (status !== 'loading') return;
    dispatch(initializeApp())
      .then(() => setStatus('ready'))
      .catch((error: unknown) => {
        crashReporter.reportError(error);
        setStatus(getErrorCode(error));
      });
  }, [status, dispatch, crashReporter]);

  if (status === 'ready') return children;
  // The window shows the background color of the launch screen.
  if (status === 'loading') return null;
  const { title, message } = ERROR_TEXT_KEYS[status];
  return (
    <Screen>
      <ErrorState title={t(title)} message={t(message)} onRetry={() => setStatus('loading')} />
    </Screen>
  );
}
