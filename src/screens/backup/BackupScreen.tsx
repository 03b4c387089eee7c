import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TaskExitGuard } from '../../components/backup/TaskExitGuard';
import { TaskProgressView } from '../../components/backup/TaskProgressView';
import { useBackupTask } from '../../components/backup/useBackupTask';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAppNavigation } from '../../navigation/routes';
import { useServices } from '../../services/platformContext';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settingsSlice';
import { createBackup, type CreatedBackup } from '../../workflows/backup/createBackup';
import { BackupOverview } from './BackupOverview';
import { BackupResult } from './BackupResult';

export function BackupScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const services = useServices();
  const settings = useAppSelector(selectSettings);
  const task = useBackupTask();
  const [backup, setBackup] = useState<CreatedBackup | null>(null);

  function startBackup() {
    return task.runTask(async options => setBackup(await createBackup(services, settings, options)));
  }

  function renderContent() {
    if (task.step) return <TaskProgressView operation="backup" step={task.step} task={task} />;
    if (backup) return <BackupResult backup={backup} onDone={() => setBackup(null)} />;
    return <BackupOverview problem={task.problem} onCreate={startBackup} />;
  }

  return (
    <Screen>
      <ScreenHeader title={t('backup.title')} onExit={navigation.goBack} />
      {renderContent()}
      <TaskExitGuard task={task} />
    </Screen>
  );
}
