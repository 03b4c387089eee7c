import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/feedback/ToastProvider';
import { ConfirmDialog } from '../../components/modals/ConfirmDialog';
import { NameSheet, type NameSubmission } from '../../components/modals/NameSheet';
import { TEXT_RULES } from '../../models/fields';
import type { TechniqueSummary } from '../../models/technique';
import {
  useCreateTechniqueMutation,
  useDeleteTechniqueMutation,
  useRenameTechniqueMutation,
} from '../../store/techniqueApi';
import { ReassignSheet } from './ReassignSheet';
import { TechniqueMenuSheet } from './TechniqueMenuSheet';

/** Holds a copy of the technique, because the modal is still visible after a deletion removes it. */
export type TechniqueAction =
  { kind: 'create' } | { kind: 'menu' | 'rename' | 'delete'; technique: TechniqueSummary };

type TechniqueActionModalProps = {
  action: TechniqueAction;
  techniques: TechniqueSummary[];
  onChange: (action: TechniqueAction | null) => void;
};

export function TechniqueActionModal({ action, techniques, onChange }: TechniqueActionModalProps) {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const [createTechnique] = useCreateTechniqueMutation();
  const [renameTechnique] = useRenameTechniqueMutation();
  const [deleteTechnique] = useDeleteTechniqueMutation();
  const duplicateRejection: NameSubmission = { status: 'rejected', errorMessage: t('techniques.duplicate') };
  const clearAction = () => onChange(null);

  async function submitNewName(name: string): Promise<NameSubmission> {
    const { status } = await createTechnique(name).unwrap();
    if (status === 'duplicate') return duplicateRejection;
    const message = t('techniques.added', { name });
    return { status: 'accepted', nextAction: () => showSuccess(message) };
  }

  async function submitChangedName(id: string, name: string): Promise<NameSubmission> {
    const { status } = await renameTechnique({ id, name }).unwrap();
    return status === 'duplicate' ? duplicateRejection : { status: 'accepted' };
  }

  if (action.kind === 'create') {
    return (
      <NameSheet
        title={t('techniques.new')}
        rule={TEXT_RULES.techniqueName}
        submitLabel={t('techniques.add')}
        onSubmit={submitNewName}
        onClosed={clearAction}
      />
    );
  }
  const { kind, technique } = action;
  switch (kind) {
    case 'menu':
      return (
        <TechniqueMenuSheet
          technique={technique}
          techniques={techniques}
          onRename={() => onChange({ kind: 'rename', technique })}
          onDelete={() => onChange({ kind: 'delete', technique })}
          onClosed={clearAction}
        />
      );
    case 'rename':
      return (
        <NameSheet
          title={t('techniques.renameTitle')}
          rule={TEXT_RULES.techniqueName}
          initialName={technique.name}
          submitLabel={t('common.save')}
          onSubmit={name => submitChangedName(technique.id, name)}
          onClosed={clearAction}
        />
      );
    case 'delete':
      if (technique.pourCount > 0) {
        return <ReassignSheet technique={technique} techniques={techniques} onClosed={clearAction} />;
      }
      return (
        <ConfirmDialog
          isDestructive
          title={t('techniques.deleteTitle')}
          message={t('techniques.deleteMessage', { name: technique.name })}
          confirmLabel={t('common.delete')}
          runWrite={() => deleteTechnique({ id: technique.id, replacementId: null }).unwrap()}
          onClosed={clearAction}
        />
      );
  }
}
