import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../../components/fields/DateField';
import { FormField } from '../../../components/fields/FormField';
import { TextField } from '../../../components/fields/TextField';
import { ScrollContent } from '../../../components/ScrollContent';
import { TitleRow } from '../../../components/TitleRow';
import { useFormatters } from '../../../i18n/I18nProvider';
import type { DraftSession } from '../../../models/draft';
import type { DraftErrors } from '../../../models/draftValidation';
import { TEXT_RULES } from '../../../models/fields';
import { useCurrentDate } from '../../../services/platformContext';
import { updateDraft } from '../../../store/draftSlice';
import { useAppDispatch } from '../../../store/hooks';
import { RatingCard } from './RatingCard';

type BasicsStepProps = Pick<DraftSession, 'draft' | 'soldOn'> & { dateErrorCode: DraftErrors['pourDate'] };

export function BasicsStep({ draft, soldOn, dateErrorCode }: BasicsStepProps) {
  const { t } = useTranslation();
  const { formatDate, formatTextError } = useFormatters();
  const dispatch = useAppDispatch();
  const currentDate = useCurrentDate();
  const [isTitleTouched, setIsTitleTouched] = useState(draft.title !== '');
  const titleError = formatTextError(draft.title, TEXT_RULES.title, t('wizard.basics.titleRequired'));

  function changeTitle(title: string) {
    setIsTitleTouched(true);
    dispatch(updateDraft({ title }));
  }

  function formatDateError(): string | undefined {
    if (dateErrorCode === 'afterSale' && soldOn)
      return t('wizard.basics.afterSale', { date: formatDate(soldOn) });
    return dateErrorCode === 'future' ? t('wizard.basics.futureDate') : undefined;
  }

  return (
    <ScrollContent>
      <TitleRow title={t('wizard.steps.basics')} />
      <TextField
        label={t('wizard.basics.title')}
        placeholder={t('wizard.basics.titlePlaceholder')}
        autoCapitalize="words"
        value={draft.title}
        errorMessage={isTitleTouched ? titleError : undefined}
        onChangeText={changeTitle}
      />
      <DateField
        label={t('wizard.basics.pourDate')}
        date={draft.pourDate}
        maxDate={currentDate}
        errorMessage={formatDateError()}
        onChange={pourDate => dispatch(updateDraft({ pourDate }))}
      />
      <FormField label={t('wizard.basics.rating')}>
        <RatingCard rating={draft.rating} onChange={rating => dispatch(updateDraft({ rating }))} />
      </FormField>
    </ScrollContent>
  );
}
