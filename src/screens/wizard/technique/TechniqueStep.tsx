import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { ErrorState } from '../../../components/feedback/ErrorState';
import { ListSkeleton } from '../../../components/feedback/Skeleton';
import { useToast } from '../../../components/feedback/ToastProvider';
import { NameSheet, type NameSubmission } from '../../../components/modals/NameSheet';
import { ScrollContent } from '../../../components/ScrollContent';
import { TitleRow } from '../../../components/TitleRow';
import { TEXT_RULES } from '../../../models/fields';
import { updateDraft } from '../../../store/draftSlice';
import { useAppDispatch } from '../../../store/hooks';
import { useCreateTechniqueMutation, useListTechniquesQuery } from '../../../store/techniqueApi';
import { spacing } from '../../../theme/layout';
import { TechniqueOptions } from './TechniqueOptions';

export function TechniqueStep({ techniqueId }: { techniqueId: string | null }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showSuccess } = useToast();
  const { data: techniques, isError, refetch } = useListTechniquesQuery();
  const [createTechnique] = useCreateTechniqueMutation();
  const [isNameSheetOpen, setIsNameSheetOpen] = useState(false);

  function selectTechnique(id: string) {
    dispatch(updateDraft({ techniqueId: id }));
  }

  async function addTechnique(name: string): Promise<NameSubmission> {
    const { technique } = await createTechnique(name).unwrap();
    selectTechnique(technique.id);
    // The new row is below the curated list, outside the viewport.
    const message = t('wizard.technique.selected', { name: technique.name });
    return { status: 'accepted', nextAction: () => showSuccess(message) };
  }

  function renderOptions() {
    if (isError) return <ErrorState title={t('techniques.loadError')} onRetry={refetch} />;
    if (!techniques) return <ListSkeleton rowCount={8} />;
    return <TechniqueOptions techniques={techniques} selectedId={techniqueId} onSelect={selectTechnique} />;
  }

  return (
    <ScrollContent contentContainerStyle={styles.content}>
      <TitleRow title={t('wizard.steps.technique')}>
        <Button
          isEdgeAligned
          variant="text"
          size="small"
          icon="plus"
          label={t('techniques.new')}
          onPress={() => setIsNameSheetOpen(true)}
        />
      </TitleRow>
      {renderOptions()}
      {isNameSheetOpen && (
        <NameSheet
          title={t('techniques.new')}
          rule={TEXT_RULES.techniqueName}
          placeholder={t('wizard.technique.namePlaceholder')}
          submitLabel={t('techniques.add')}
          onSubmit={addTechnique}
          onClosed={() => setIsNameSheetOpen(false)}
        />
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.medium },
});
