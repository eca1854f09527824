import type { DateTimeInputProps } from '@saidso/mobile/src/components/date-time-input-context';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';

export function PreviewDateTimeInput({
  label,
  mode,
  value,
  onChange,
}: DateTimeInputProps): ReactNode {
  return (
    <input
      aria-label={label}
      type={mode === 'date' ? 'date' : 'datetime-local'}
      value={lightFormat(value, mode === 'date' ? 'yyyy-MM-dd' : "yyyy-MM-dd'T'HH:mm")}
      onChange={(event) => {
        const date = parseISO(event.target.value);
        if (isValid(date)) onChange(date);
      }}
    />
  );
}
