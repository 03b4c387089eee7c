import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TaskExitGuard } from '../../components/backup/TaskExitGuard';
import { TaskProgressView } from '../../components/backup/TaskProgressView';
import { useBackupTask } from '../../components/backup/useBackupTask';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { TaskOptions } from '../../models/backup/backupTask';
import { useAppNavigation } from '../../navigation/routes';
import { useServices } from '../../services/platformContext';
import { restoreLogbook, type RestoreResult } from '../../store/backupThunks';
import { useAppDispatch } from '../../store/hooks';
import { previewRestore, type RestorePreview } from '../../workflows/backup/previewRestore';
import { deleteWorkDirectory } from '../../workflows/backup/temporaryStorage';
import { RestoreIntro } from './RestoreIntro';
import { RestoreProblem } from './RestoreProblem';
import { RestoreReview } from './RestoreReview';
import { RestoreSuccess } from './RestoreSuccess';

export function RestoreScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const services = useServices();
  const task = useBackupTask();
  const [preview, setPreview] = useState<RestorePreview | null>(null);
  const [replacedPourIds, setReplacedPourIds] = useState(new Set<string>());
  const [result, setResult] = useState<RestoreResult | null>(null);

  // The cached copy of the selected backup can occupy gigabytes.
  useEffect(() => () => void deleteWorkDirectory(services, 'restore'), [services]);

  async function loadPreview(options: TaskOptions) {
    setPreview(null);
    setReplacedPourIds(new Set());
    setPreview(await previewRestore(services, options));
  }

  async function restorePreview(selectedPreview: RestorePreview, options: TaskOptions) {
    setResult(await dispatch(restoreLogbook(selectedPreview, replacedPourIds, options)));
    services.haptics.playSuccess();
  }

  const selectFile = () => task.runTask(loadPreview);
  const startRestore = () => preview && task.runTask(options => restorePreview(preview, options));

  function renderContent() {
    if (task.step)
      return <TaskProgressView operation={preview ? 'restore' : 'preview'} step={task.step} task={task} />;
    if (preview && result) return <RestoreSuccess result={result} addedPours={preview.plan.newPours} />;
    if (task.problem) {
      return (
        <RestoreProblem
          problem={task.problem}
          onRetry={preview ? startRestore : selectFile}
          onSelectFile={selectFile}
        />
      );
    }
    if (!preview) return <RestoreIntro onSelectFile={selectFile} />;
    return (
      <RestoreReview
        preview={preview}
        replacedPourIds={replacedPourIds}
        onChange={setReplacedPourIds}
        onRestore={startRestore}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('restore.title')} onExit={navigation.goBack} />
      {renderContent()}
      <TaskExitGuard task={task} />
    </Screen>
  );
}
