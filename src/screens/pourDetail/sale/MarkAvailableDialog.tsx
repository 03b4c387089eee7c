import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/modals/ConfirmDialog';
import { useDeleteSaleMutation } from '../../../store/pourApi';

type MarkAvailableDialogProps = { pourId: string; onConfirmed?: () => void; onClosed: () => void };

export function MarkAvailableDialog({ pourId, onConfirmed, onClosed }: MarkAvailableDialogProps) {
  const { t } = useTranslation();
  const [deleteSale] = useDeleteSaleMutation();
  return (
    <ConfirmDialog
      isDestructive
      title={t('sale.markAvailableTitle')}
      message={t('sale.markAvailableMessage')}
      cancelLabel={t('sale.keepSale')}
      confirmLabel={t('sale.markAvailable')}
      runWrite={() => deleteSale(pourId).unwrap()}
      onConfirmed={onConfirmed}
      onClosed={onClosed}
    />
  );
}
