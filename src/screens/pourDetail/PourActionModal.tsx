import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/modals/ConfirmDialog';
import { MenuSheet, type MenuItem } from '../../components/modals/MenuSheet';
import type { Pour, PourDetail } from '../../models/pour';
import { useAppNavigation } from '../../navigation/routes';
import { useLogbookNavigation } from '../../navigation/useLogbookNavigation';
import { useDeletePourMutation } from '../../store/pourApi';
import { MarkAvailableDialog } from './sale/MarkAvailableDialog';
import { SaleSheet } from './sale/SaleSheet';

/** Holds a copy of the pour, so that the modal's own write does not change it while it closes. */
export type PourAction = { kind: 'menu' | 'sale' | 'markAvailable' | 'delete'; pour: PourDetail };

type PourMenuProps = { pour: Pour; onSelect: (kind: PourAction['kind']) => void; onClosed: () => void };

function PourMenu({ pour, onSelect, onClosed }: PourMenuProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { openEditWizard } = useLogbookNavigation();
  const saleItems: MenuItem[] = [
    { label: t('sale.markAvailable'), icon: 'tag-off-outline', onSelect: () => onSelect('markAvailable') },
  ];
  const items: MenuItem[] = [
    { label: t('detail.editBasics'), icon: 'pencil-outline', onSelect: () => openEditWizard(pour, 'basics') },
    { label: t('detail.editTechnique'), icon: 'waves', onSelect: () => openEditWizard(pour, 'technique') },
    {
      label: t('common.share'),
      icon: 'export-variant',
      onSelect: () => navigation.navigate('SharePour', { pourId: pour.id }),
    },
    ...(pour.sale ? saleItems : []),
    {
      label: t('common.delete'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onSelect: () => onSelect('delete'),
    },
  ];
  return <MenuSheet title={pour.title} items={items} onClosed={onClosed} />;
}

type PourActionModalProps = {
  action: PourAction;
  onChange: (action: PourAction | null) => void;
  onDeleted: () => void;
};

/** Screens render this outside PourDetailView, which a write or a window resize can unmount. */
export function PourActionModal({ action, onChange, onDeleted }: PourActionModalProps) {
  const { t } = useTranslation();
  const [deletePour] = useDeletePourMutation();
  const { pour } = action;
  const clearAction = () => onChange(null);

  switch (action.kind) {
    case 'menu':
      return <PourMenu pour={pour} onSelect={kind => onChange({ kind, pour })} onClosed={clearAction} />;
    case 'sale':
      return <SaleSheet pour={pour} onClosed={clearAction} />;
    case 'markAvailable':
      return <MarkAvailableDialog pourId={pour.id} onClosed={clearAction} />;
    case 'delete':
      return (
        <ConfirmDialog
          isDestructive
          title={t('detail.deleteTitle')}
          message={t(pour.sale ? 'detail.deleteSoldMessage' : 'detail.deleteMessage', { title: pour.title })}
          confirmLabel={t('common.delete')}
          runWrite={() => deletePour(pour.id).unwrap()}
          onConfirmed={onDeleted}
          onClosed={clearAction}
        />
      );
  }
}
