import { useTranslation } from 'react-i18next';
import { MenuSheet, type MenuItem } from '../../components/modals/MenuSheet';
import type { TechniqueSummary } from '../../models/technique';
import { useGoToTechniques } from '../shared/useGoToTechniques';

type TechniqueMenuSheetProps = {
  technique: TechniqueSummary;
  techniques: TechniqueSummary[];
  onRename: () => void;
  onDelete: () => void;
  onClosed: () => void;
};

export function TechniqueMenuSheet({
  technique,
  techniques,
  onRename,
  onDelete,
  onClosed,
}: TechniqueMenuSheetProps) {
  const { t } = useTranslation();
  const { goToTechniques, toggleGoTo, moveGoTo } = useGoToTechniques(techniques);
  const { id } = technique;
  const items: MenuItem[] = [];

  if (technique.goToOrder !== null) {
    if (id !== goToTechniques[0]?.id) {
      items.push({ label: t('common.moveUp'), icon: 'arrow-up', onSelect: () => moveGoTo(id, -1) });
    }
    if (id !== goToTechniques.at(-1)?.id) {
      items.push({ label: t('common.moveDown'), icon: 'arrow-down', onSelect: () => moveGoTo(id, 1) });
    }
    items.push({
      label: t('techniques.removeGoTo'),
      icon: 'star-off-outline',
      onSelect: () => toggleGoTo(id),
    });
  }
  if (!technique.isCurated) {
    items.push(
      { label: t('common.rename'), icon: 'pencil-outline', onSelect: onRename },
      { label: t('common.delete'), icon: 'trash-can-outline', isDestructive: true, onSelect: onDelete },
    );
  }

  return <MenuSheet title={technique.name} items={items} onClosed={onClosed} />;
}
