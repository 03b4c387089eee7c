import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/I18nProvider';
import type { TextRule } from '../../models/fields';
import { collapseWhitespace } from '../../utils/textNormalization';
import { Button } from '../Button';
import { WriteErrorNotice } from '../feedback/WriteErrorNotice';
import { TextField } from '../fields/TextField';
import { useAsyncAction } from '../useAsyncAction';
import { BottomSheet } from './BottomSheet';
import { useModalController } from './useModalController';
import { useSheetAutoFocus } from './useSheetAutoFocus';

/** `nextAction` runs after the sheet has been dismissed. */
export type NameSubmission =
  { status: 'accepted'; nextAction?: () => void } | { status: 'rejected'; errorMessage: string };

type NameSheetProps = {
  title: string;
  rule: TextRule;
  initialName?: string;
  placeholder?: string;
  submitLabel: string;
  /** Receives a trimmed name that satisfies `rule`. If it rejects, the sheet displays a write error. */
  onSubmit: (name: string) => Promise<NameSubmission> | NameSubmission;
  onClosed: () => void;
};

/** Asks for one name, such as that of a technique, tag or mix. */
export function NameSheet({
  title,
  rule,
  initialName = '',
  placeholder,
  submitLabel,
  onSubmit,
  onClosed,
}: NameSheetProps) {
  const { t } = useTranslation();
  const { formatTextError } = useFormatters();
  const controller = useModalController(onClosed);
  const { isRunning, error, runAction } = useAsyncAction();
  const inputRef = useSheetAutoFocus(true);
  const [name, setName] = useState(initialName);
  const [errorMessage, setErrorMessage] = useState<string>();

  function changeName(text: string) {
    setName(text);
    setErrorMessage(formatTextError(text, { ...rule, isRequired: false }));
  }

  async function submitName() {
    const validationMessage = formatTextError(name, rule, t('validation.nameRequired'));
    if (validationMessage) return setErrorMessage(validationMessage);
    const submission = await onSubmit(collapseWhitespace(name));
    if (submission.status === 'rejected') setErrorMessage(submission.errorMessage);
    else controller.closeModal(submission.nextAction);
  }

  return (
    <BottomSheet
      controller={controller}
      title={title}
      hasUnsavedChanges={name.trim() !== initialName}
      footer={
        <>
          <WriteErrorNotice error={error} />
          <Button label={submitLabel} isBusy={isRunning} onPress={() => runAction(submitName)} />
        </>
      }
    >
      <TextField
        selectTextOnFocus
        ref={inputRef}
        label={t('common.name')}
        placeholder={placeholder}
        value={name}
        errorMessage={errorMessage}
        onChangeText={changeName}
        onSubmitEditing={() => runAction(submitName)}
      />
    </BottomSheet>
  );
}
