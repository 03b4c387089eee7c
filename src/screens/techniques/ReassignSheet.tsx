import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { WriteErrorNotice } from '../../components/feedback/WriteErrorNotice';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { BottomSheet } from '../../components/modals/BottomSheet';
import { useModalController } from '../../components/modals/useModalController';
import { useAsyncAction } from '../../components/useAsyncAction';
import type { TechniqueSummary } from '../../models/technique';
import { useDeleteTechniqueMutation } from '../../store/techniqueApi';
import { TechniqueRow } from './TechniqueRow';

type ReassignSheetProps = {
  technique: TechniqueSummary;
  techniques: TechniqueSummary[];
  onClosed: () => void;
};

/** Deletes `technique`, and moves its pours to another of `techniques`. */
export function ReassignSheet({ technique, techniques, onClosed }: ReassignSheetProps) {
  const { t } = useTranslation();
  const controller = useModalController(onClosed);
  const { isRunning, error, runAction } = useAsyncAction();
  const [deleteTechnique] = useDeleteTechniqueMutation();
  const [replacementId, setReplacementId] = useState<string | null>(null);
  const title = t('techniques.reassignTitle', { count: technique.pourCount });

  async function reassignPours() {
    await deleteTechnique({ id: technique.id, replacementId }).unwrap();
    controller.closeModal();
  }

  function renderOption(option: TechniqueSummary) {
    const isChecked = option.id === replacementId;
    return (
      <TechniqueRow
        key={option.id}
        role="radio"
        aria-checked={isChecked}
        technique={option}
        trailing={
          isChecked ? <Icon name="radiobox-marked" color="primary" /> : <Icon name="radiobox-blank" />
        }
        onPress={() => setReplacementId(option.id)}
      />
    );
  }

  return (
    <BottomSheet
      controller={controller}
      title={title}
      subtitle={t('techniques.reassignSubtitle', { name: technique.name })}
      footer={
        <>
          <WriteErrorNotice error={error} />
          <Button
            label={t('techniques.reassign')}
            isDisabled={replacementId === null}
            isBusy={isRunning}
            onPress={() => runAction(reassignPours)}
          />
        </>
      }
    >
      <View role="radiogroup" aria-label={title}>
        <ListGroup>{techniques.filter(option => option.id !== technique.id).map(renderOption)}</ListGroup>
      </View>
    </BottomSheet>
  );
}
