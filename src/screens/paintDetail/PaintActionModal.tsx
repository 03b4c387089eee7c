import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/modals/ConfirmDialog';
import type { Paint } from '../../models/paint';
import { useDeletePaintMutation } from '../../store/paintApi';
import { EditPaintSheet } from './EditPaintSheet';

/** Holds a copy of the paint, because the modal is still visible after a merge or deletion removes it. */
export type PaintAction = { kind: 'edit' | 'addLink' | 'delete'; paint: Paint };

type PaintActionModalProps = {
  action: PaintAction;
  onSaved: (paintId: string) => void;
  onDeleted: () => void;
  onClosed: () => void;
};

/** Screens render this outside PaintDetailView, which a write or a window resize can unmount. */
export function PaintActionModal({
  action: { kind, paint },
  onSaved,
  onDeleted,
  onClosed,
}: PaintActionModalProps) {
  const { t } = useTranslation();
  const [deletePaint] = useDeletePaintMutation();

  if (kind !== 'delete') {
    return (
      <EditPaintSheet
        paint={paint}
        isLinkAutoFocused={kind === 'addLink'}
        onSaved={onSaved}
        onClosed={onClosed}
      />
    );
  }
  return (
    <ConfirmDialog
      isDestructive
      title={t('paints.detail.deleteTitle')}
      message={t('paints.detail.deleteMessage', { colorName: paint.colorName, brand: paint.brand })}
      confirmLabel={t('common.delete')}
      runWrite={() => deletePaint(paint.id).unwrap()}
      onConfirmed={onDeleted}
      onClosed={onClosed}
    />
  );
}
