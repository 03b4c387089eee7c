import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/feedback/ToastProvider';
import { useFormatters } from '../../i18n/I18nProvider';
import { getGoToTechniques, MAX_GO_TO_COUNT, type TechniqueSummary } from '../../models/technique';
import { useServices } from '../../services/platformContext';
import { useSetGoToTechniquesMutation } from '../../store/techniqueApi';
import { moveItem, toggleItem, type MoveOffset } from '../../utils/arrays';

/** Returns the Go-To techniques and the actions that change them. A refused or failed change displays a toast. */
export function useGoToTechniques(techniques: TechniqueSummary[]) {
  const { t } = useTranslation();
  const { formatWriteError } = useFormatters();
  const { haptics } = useServices();
  const { showError } = useToast();
  const [setGoToTechniques] = useSetGoToTechniquesMutation();
  const goToTechniques = getGoToTechniques(techniques);
  const goToIds = goToTechniques.map(technique => technique.id);

  async function saveGoToIds(techniqueIds: string[]) {
    if (techniqueIds.length > MAX_GO_TO_COUNT) {
      return showError(t('techniques.goToLimit', { maxCount: MAX_GO_TO_COUNT }));
    }
    haptics.playSelection();
    const { error } = await setGoToTechniques(techniqueIds);
    if (error) showError(formatWriteError(error));
  }

  function toggleGoTo(techniqueId: string) {
    return saveGoToIds(toggleItem(goToIds, techniqueId));
  }

  function moveGoTo(techniqueId: string, offset: MoveOffset) {
    const index = goToIds.indexOf(techniqueId);
    return saveGoToIds(moveItem(goToIds, index, index + offset));
  }

  return { goToTechniques, saveGoToIds, toggleGoTo, moveGoTo };
}
