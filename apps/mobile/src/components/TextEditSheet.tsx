import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from './FormSheet';
import { TextField, type TextFieldProps } from './TextField';

interface TextEditSheetProps extends TextFieldProps {
  title: string;
  description?: string;
  initialText: string;
  /** Returns the message for invalid text. */
  validateText: (text: string) => string | undefined;
  isSaving: boolean;
  onSave: (text: string) => void;
  onClose: () => void;
}

/** Edits one text value. Mount it to open it, and unmount it once the value is saved. */
export function TextEditSheet({
  title,
  description,
  initialText,
  validateText,
  isSaving,
  onSave,
  onClose,
  ...fieldProps
}: TextEditSheetProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const error = validateText(text);

  function submitText(): void {
    setIsSubmitted(true);
    if (error === undefined) onSave(text);
  }

  return (
    <FormSheet
      title={title}
      description={description}
      action={{ label: t('save'), isLoading: isSaving, onPress: submitText }}
      hasUnsavedChanges={text !== initialText}
      onClose={onClose}
    >
      <TextField
        autoFocus
        value={text}
        onChangeText={setText}
        onSubmitEditing={fieldProps.multiline ? undefined : submitText}
        error={isSubmitted ? error : undefined}
        {...fieldProps}
      />
    </FormSheet>
  );
}
