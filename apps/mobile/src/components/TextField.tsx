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
        // iOS moves a multiline field clear of the keyboard only if the field itself cannot scroll.
        scrollEnabled={false}
        className={mergeClasses(
          // Without `p-*`, Android's own input padding overrides `px-*` and `py-*`.
          'min-h-12 rounded-md border bg-surface p-3 px-4 font-normal text-[16px] text-foreground',
          error === undefined ? 'border-field-border focus:border-primary' : 'border-danger',
          inputProps.multiline && 'min-h-24',
          className,
        )}
        {...inputProps}
      />
    </FormField>
  );
}
