import { dequal } from 'dequal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../../components/Button';
import { WriteErrorNotice } from '../../../components/feedback/WriteErrorNotice';
import { BottomSheet } from '../../../components/modals/BottomSheet';
import { useModalController } from '../../../components/modals/useModalController';
import { CoverThumbnail } from '../../../components/PourCover';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { useFormatters } from '../../../i18n/I18nProvider';
import { getCover, type Pour } from '../../../models/pour';
import { createSaleInput, parseSaleInput } from '../../../models/saleInput';
import { useCurrentDate, useServices } from '../../../services/platformContext';
import { useAppSelector } from '../../../store/hooks';
import { useSaveSaleMutation } from '../../../store/pourApi';
import { selectSettings } from '../../../store/settingsSlice';
import { MarkAvailableDialog } from './MarkAvailableDialog';
import { SaleFields } from './SaleFields';

export function SaleSheet({ pour, onClosed }: { pour: Pour; onClosed: () => void }) {
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  const { haptics, locale } = useServices();
  const { defaultCurrency } = useAppSelector(selectSettings);
  const controller = useModalController(onClosed);
  const { isRunning, error, runAction } = useAsyncAction();
  const [saveSale] = useSaveSaleMutation();
  const saleContext = { pour, currentDate: useCurrentDate(), locale };
  const [initialInput] = useState(() => createSaleInput(saleContext, defaultCurrency));
  const [input, setInput] = useState(initialInput);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  async function submitSale() {
    // The keyboard can cover the field that has an error.
    Keyboard.dismiss();
    setIsSubmitted(true);
    const sale = parseSaleInput(input, saleContext);
    if (!sale) return;
    await saveSale({ pourId: pour.id, sale }).unwrap();
    haptics.playSuccess();
    controller.closeModal();
  }

  return (
    <BottomSheet
      controller={controller}
      title={t(pour.sale ? 'sale.edit' : 'sale.markSold')}
      subtitle={[pour.title, formatSize(pour.surface)].filter(Boolean).join(' · ')}
      leading={<CoverThumbnail cover={getCover(pour)} />}
      hasUnsavedChanges={!dequal(input, initialInput)}
      footer={
        <>
          <WriteErrorNotice error={error} />
          <Button label={t('sale.save')} isBusy={isRunning} onPress={() => runAction(submitSale)} />
        </>
      }
    >
      <SaleFields
        input={input}
        saleContext={saleContext}
        isSubmitted={isSubmitted}
        onChange={changes => setInput(currentInput => ({ ...currentInput, ...changes }))}
      />
      {pour.sale && (
        <Button
          label={t('sale.markAvailable')}
          icon="tag-off-outline"
          variant="text"
          size="small"
          isDisabled={isRunning}
          onPress={() => setIsDialogOpen(true)}
        />
      )}
      {isDialogOpen && (
        <MarkAvailableDialog
          pourId={pour.id}
          onConfirmed={controller.closeModal}
          onClosed={() => setIsDialogOpen(false)}
        />
      )}
    </BottomSheet>
  );
}
