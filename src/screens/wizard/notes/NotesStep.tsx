import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/fields/TextField';
import { ScrollContent } from '../../../components/ScrollContent';
import { TitleRow } from '../../../components/TitleRow';
import { useFormatters } from '../../../i18n/I18nProvider';
import type { PourDraft, WizardStep } from '../../../models/draft';
import type { TagErrorCode } from '../../../models/draftTags';
import { TEXT_RULES } from '../../../models/fields';
import { updateDraft } from '../../../store/draftSlice';
import { useAppDispatch } from '../../../store/hooks';
import { DraftReview } from './DraftReview';
import { TagField } from './TagField';

type NotesStepProps = {
  draft: PourDraft;
  tagErrorCode: TagErrorCode | null;
  onOpenStep: (step: WizardStep) => void;
};

export function NotesStep({ draft, tagErrorCode, onOpenStep }: NotesStepProps) {
  const { t } = useTranslation();
  const { formatTextError } = useFormatters();
  const dispatch = useAppDispatch();
  return (
    <ScrollContent>
      <TitleRow title={t('wizard.steps.notes')} />
      <TextField
        multiline
        isLabelHidden
        label={t('wizard.notes.notes')}
        placeholder={t('wizard.notes.notesPlaceholder')}
        value={draft.notes}
        errorMessage={formatTextError(draft.notes, TEXT_RULES.notes)}
        onChangeText={notes => dispatch(updateDraft({ notes }))}
      />
      <TagField
        tags={draft.tags}
        tagText={draft.tagText}
        errorCode={tagErrorCode}
        onChange={input => dispatch(updateDraft(input))}
      />
      <DraftReview draft={draft} onOpenStep={onOpenStep} />
    </ScrollContent>
  );
}
