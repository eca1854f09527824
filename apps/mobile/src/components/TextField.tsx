import type { ReactNode, RefAttributes } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { mergeClasses } from '../theme/merge-classes';
import { usePalette } from '../theme/ThemeProvider';
import { FormField, type FormFieldProps } from './FormField';

export type TextFieldProps = FormFieldProps & TextInputProps & RefAttributes<TextInput>;

export function TextField({
  label,
  hint,
  error,
  className,
  ...inputProps
}: TextFieldProps): ReactNode {
  const palette = usePalette();
  return (
    <FormField label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        placeholderTextColor={palette.muted}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        className={mergeClasses(
          'min-h-12 rounded-md border bg-surface px-4 py-3 font-normal text-[16px] text-foreground',
          error === undefined ? 'border-border' : 'border-danger',
          inputProps.multiline && 'min-h-24',
          className,
        )}
        {...inputProps}
      />
    </FormField>
  );
}
