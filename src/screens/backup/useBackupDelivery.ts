import { useState } from 'react';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useServices } from '../../services/platformContext';
import { useRecordBackupMutation } from '../../store/backupApi';
import type { CreatedBackup } from '../../workflows/backup/createBackup';

const ZIP_MIME_TYPE = 'application/zip';

/** The share sheet reports no outcome, so a shared backup is `unconfirmed` until the user confirms it. */
type DeliveryStatus = 'ready' | 'unconfirmed' | 'saved' | 'shared';
type DeliveryMethod = 'save' | 'share';

/** Copies `backup` out of the cache, and records it as the last backup once that is confirmed. */
export function useBackupDelivery(backup: CreatedBackup) {
  const { documentPicker, haptics, sharing } = useServices();
  const [recordBackup] = useRecordBackupMutation();
  const { isRunning, error, runAction } = useAsyncAction();
  const [status, setStatus] = useState<DeliveryStatus>('ready');
  const [lastMethod, setLastMethod] = useState<DeliveryMethod | null>(null);

  function confirmDelivery(confirmedStatus: 'saved' | 'shared') {
    void recordBackup({ createdAt: backup.createdAt });
    haptics.playSuccess();
    setStatus(confirmedStatus);
  }

  async function deliverFile(method: DeliveryMethod) {
    setLastMethod(method);
    if (method === 'share') {
      await sharing.shareFile(backup.path, ZIP_MIME_TYPE);
      setStatus('unconfirmed');
    } else if ((await documentPicker.saveFile(backup.path, ZIP_MIME_TYPE)) === 'saved') {
      confirmDelivery('saved');
    }
  }

  return {
    status,
    activeMethod: isRunning ? lastMethod : null,
    hasError: error !== null,
    saveBackup: () => runAction(() => deliverFile('save')),
    shareBackup: () => runAction(() => deliverFile('share')),
    confirmShare: () => confirmDelivery('shared'),
  };
}
