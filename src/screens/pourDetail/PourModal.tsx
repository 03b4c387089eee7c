import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { MenuSheet, type MenuItem } from '../../components/MenuSheet';
import type { Pour } from '../../models/pour';
import { useAppNavigation } from '../../navigation/routes';
import { useLogbookNavigation } from '../../navigation/useLogbookNavigation';
import { useAppDispatch } from '../../store/hooks';
import { useDeletePourMutation, useDeleteSaleMutation } from '../../store/pourApi';
import { setSelectedPourId } from '../../store/selectionSlice';
import { SaleSheet } from './SaleSheet';

export type PourModalName = 'menu' | 'sale' | 'markAvailable' | 'delete';

type PourModalProps = {
  name: PourModalName;
  pour: Pour;
  onOpenModal: (name: PourModalName) => void;
  onDeleted: () => void;
  onClosed: () => void;
};

function PourMenu({ pour, onOpenModal, onClosed }: PourModalProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { openEditWizard } = useLogbookNavigation();
  const saleItems: MenuItem[] = [
    { label: t('sale.markAvailable'), icon: 'tag-off-outline', onSelect: () => onOpenModal('markAvailable') },
  ];
  const items: MenuItem[] = [
    { label: t('detail.editBasics'), icon: 'pencil-outline', onSelect: () => openEditWizard(pour, 'basics') },
    { label: t('detail.editTechnique'), icon: 'waves', onSelect: () => openEditWizard(pour, 'technique') },
    {
      label: t('share.title'),
      icon: 'export-variant',
      onSelect: () => navigation.navigate('SharePour', { pourId: pour.id }),
    },
    ...(pour.sale ? saleItems : []),
    {
      label: t('common.delete'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onSelect: () => onOpenModal('delete'),
    },
  ];
  return <MenuSheet title={pour.title} items={items} onClosed={onClosed} />;
}

function MarkAvailableDialog({ pour, onClosed }: PourModalProps) {
  const { t } = useTranslation();
  const [deleteSale] = useDeleteSaleMutation();
  return (
    <ConfirmDialog
      isDestructive
      title={t('sale.markAvailableTitle')}
      message={t('sale.markAvailableMessage')}
      cancelLabel={t('sale.keepSale')}
      confirmLabel={t('sale.markAvailable')}
      runWrite={() => deleteSale(pour.id).unwrap()}
      onClosed={onClosed}
    />
  );
}

function DeletePourDialog({ pour, onDeleted, onClosed }: PourModalProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [deletePour] = useDeletePourMutation();
  const isDeletedRef = useRef(false);

  // Not in onDeleted: deleting the last pour removes the pane, and this dialog with it, before it closes.
  useEffect(() => {
    return () => {
      if (isDeletedRef.current) dispatch(setSelectedPourId(null));
    };
  }, [dispatch]);

  async function runDeletion() {
    await deletePour(pour.id).unwrap();
    isDeletedRef.current = true;
  }

  return (
    <ConfirmDialog
      isDestructive
      title={t('detail.deleteTitle')}
      message={t(pour.sale ? 'detail.deleteSoldMessage' : 'detail.deleteMessage', { title: pour.title })}
      confirmLabel={t('common.delete')}
      runWrite={runDeletion}
      onConfirmed={onDeleted}
      onClosed={onClosed}
    />
  );
}

const MODAL_COMPONENTS = {
  menu: PourMenu,
  sale: SaleSheet,
  markAvailable: MarkAvailableDialog,
  delete: DeletePourDialog,
};

/** The sheet or dialog that `name` selects. */
export function PourModal(props: PourModalProps) {
  const ModalComponent = MODAL_COMPONENTS[props.name];
  return <ModalComponent {...props} />;
}
