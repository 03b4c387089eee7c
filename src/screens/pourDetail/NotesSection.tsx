import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { Section } from '../../components/Section';
import type { Pour } from '../../models/pour';
import { useLogbookNavigation } from '../../navigation/useLogbookNavigation';
import { EditLink } from './EditLink';
import { EmptySectionRow } from './EmptySectionRow';

export function NotesSection({ pour }: { pour: Pour }) {
  const { t } = useTranslation();
  const { openEditWizard, openGallery } = useLogbookNavigation();
  const editNotes = () => openEditWizard(pour, 'notes');
  return (
    <Section
      title={t('detail.notes')}
      trailing={<EditLink accessibilityLabel={t('detail.editNotes')} onPress={editNotes} />}
    >
      {pour.notes ? (
        <AppText selectable>{pour.notes}</AppText>
      ) : (
        <EmptySectionRow
          icon="note-text-outline"
          title={t('detail.addNotes')}
          subtitle={t('detail.addNotesHint')}
          onPress={editNotes}
        />
      )}
      {pour.tags.length > 0 && (
        <ChipGroup>
          {pour.tags.map(tag => (
            <Chip key={tag.id} label={tag.name} onPress={() => openGallery({ tagIds: [tag.id] })} />
          ))}
        </ChipGroup>
      )}
    </Section>
  );
}
