import type { ReactNode } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

interface ControlledTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

export function ControlledTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: ControlledTextFieldProps<Values, Output>): ReactNode {
  // With `ref`, a failed submit focuses the field, which scrolls its error into view.
  const { ref, value, onChange, onBlur } = useController({ control, name }).field;
  return <TextField ref={ref} value={value} onChangeText={onChange} onBlur={onBlur} {...props} />;
}
