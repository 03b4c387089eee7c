import { dequal } from 'dequal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/feedback/Notice';
import { WriteErrorNotice } from '../../components/feedback/WriteErrorNotice';
import { BottomSheet } from '../../components/modals/BottomSheet';
import { ConfirmDialog } from '../../components/modals/ConfirmDialog';
import { useModalController } from '../../components/modals/useModalController';
import { PaintFields } from '../../components/paint/PaintFields';
import { useAsyncAction } from '../../components/useAsyncAction';
import { DEFAULT_PAINT_QUERY, type Paint } from '../../models/paint';
import { createPaintInput, parsePaintInput } from '../../models/paintInput';
import { useListPaintsQuery, useMergePaintsMutation, useUpdatePaintMutation } from '../../store/paintApi';

type EditPaintSheetProps = {
  paint: Paint;
  isLinkAutoFocused: boolean;
  /** Receives the id of `paint`, or of the paint into which it was merged. */
  onSaved: (paintId: string) => void;
  onClosed: () => void;
};

export function EditPaintSheet({ paint, isLinkAutoFocused, onSaved, onClosed }: EditPaintSheetProps) {
  const { t } = useTranslation();
  const controller = useModalController(onClosed);
  const { isRunning, error, runAction } = useAsyncAction();
  const { data: libraryPaints } = useListPaintsQuery(DEFAULT_PAINT_QUERY);
  const [updatePaint] = useUpdatePaintMutation();
  const [mergePaints] = useMergePaintsMutation();
  const [input, setInput] = useState(() => createPaintInput(paint));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [mergeTarget, setMergeTarget] = useState<Paint | null>(null);
  const values = parsePaintInput(input);

  async function savePaint() {
    // The keyboard could cover a field's error message or the merge dialog.
    Keyboard.dismiss();
    setIsSubmitted(true);
    if (!values) return;
    const result = await updatePaint({ id: paint.id, ...values }).unwrap();
    if (result.status === 'duplicate') return setMergeTarget(result.existingPaint);
    onSaved(paint.id);
    controller.closeModal();
  }

  async function mergeIntoPaint(targetId: string) {
    if (!values) return;
    const editedSource = { ...paint, swatchHex: values.swatchHex, purchaseUrl: values.purchaseUrl };
    await mergePaints({ sourceId: paint.id, targetId, editedSource }).unwrap();
    onSaved(targetId);
  }

  return (
    <BottomSheet
      controller={controller}
      title={t('paints.edit.title')}
      hasUnsavedChanges={!dequal(input, createPaintInput(paint))}
      footer={
        <>
          <WriteErrorNotice error={error} />
          {isSubmitted && !values && <Notice tone="error" message={t('paints.edit.invalid')} />}
          <Button label={t('common.save')} isBusy={isRunning} onPress={() => runAction(savePaint)} />
        </>
      }
    >
      <PaintFields
        hasLinkField
        input={input}
        libraryPaints={libraryPaints}
        isSubmitted={isSubmitted}
        isLinkAutoFocused={isLinkAutoFocused}
        onChange={setInput}
      />
      {mergeTarget && (
        <ConfirmDialog
          title={t('paints.edit.mergeTitle')}
          message={t('paints.edit.mergeMessage', {
            colorName: mergeTarget.colorName,
            brand: mergeTarget.brand,
          })}
          confirmLabel={t('paints.edit.merge')}
          cancelLabel={t('common.keepEditing')}
          runWrite={() => mergeIntoPaint(mergeTarget.id)}
          onConfirmed={controller.closeModal}
          onClosed={() => setMergeTarget(null)}
        />
      )}
    </BottomSheet>
  );
}
