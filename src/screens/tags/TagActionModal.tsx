import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/modals/ConfirmDialog';
import { MenuSheet } from '../../components/modals/MenuSheet';
import { NameSheet, type NameSubmission } from '../../components/modals/NameSheet';
import { TEXT_RULES } from '../../models/fields';
import type { Tag, TagSummary } from '../../models/tag';
import { useDeleteTagMutation, useMergeTagsMutation, useRenameTagMutation } from '../../store/tagApi';

/** Holds a copy of the tag, because the modal is still visible after a merge or deletion removes it. */
export type TagAction =
  | { kind: 'menu' | 'rename' | 'delete'; tag: TagSummary }
  | { kind: 'merge'; tag: TagSummary; targetTag: Tag };

type TagActionModalProps = { action: TagAction; onChange: (action: TagAction | null) => void };

export function TagActionModal({ action, onChange }: TagActionModalProps) {
  const { t } = useTranslation();
  const [renameTag] = useRenameTagMutation();
  const [mergeTags] = useMergeTagsMutation();
  const [deleteTag] = useDeleteTagMutation();
  const { tag } = action;
  const clearAction = () => onChange(null);

  async function submitName(name: string): Promise<NameSubmission> {
    const result = await renameTag({ id: tag.id, name }).unwrap();
    if (result.status === 'saved') return { status: 'accepted' };
    return {
      status: 'accepted',
      nextAction: () => onChange({ kind: 'merge', tag, targetTag: result.existingTag }),
    };
  }

  switch (action.kind) {
    case 'menu':
      return (
        <MenuSheet
          title={tag.name}
          items={[
            {
              label: t('common.rename'),
              icon: 'pencil-outline',
              onSelect: () => onChange({ kind: 'rename', tag }),
            },
            {
              label: t('common.delete'),
              icon: 'trash-can-outline',
              isDestructive: true,
              onSelect: () => onChange({ kind: 'delete', tag }),
            },
          ]}
          onClosed={clearAction}
        />
      );
    case 'rename':
      return (
        <NameSheet
          title={t('tags.renameTitle')}
          rule={TEXT_RULES.tagName}
          initialName={tag.name}
          submitLabel={t('common.save')}
          onSubmit={submitName}
          onClosed={clearAction}
        />
      );
    case 'merge':
      return (
        <ConfirmDialog
          title={t('tags.mergeTitle')}
          message={t('tags.mergeMessage', { sourceName: tag.name, targetName: action.targetTag.name })}
          confirmLabel={t('tags.merge')}
          runWrite={() => mergeTags({ sourceId: tag.id, targetId: action.targetTag.id }).unwrap()}
          onClosed={clearAction}
        />
      );
    case 'delete':
      return (
        <ConfirmDialog
          isDestructive
          title={t('tags.deleteTitle')}
          message={t('tags.deleteMessage', { name: tag.name, count: tag.pourCount })}
          confirmLabel={t('common.delete')}
          runWrite={() => deleteTag(tag.id).unwrap()}
          onClosed={clearAction}
        />
      );
  }
}
