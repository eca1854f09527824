import { type ReactNode, use } from 'react';

import { DateTimeInputContext, type DateTimeInputProps } from './date-time-input-context';

/** The platform's picker. */
export function DateTimeInput(props: DateTimeInputProps): ReactNode {
  const platform = use(DateTimeInputContext);
  if (!platform) throw new Error('DateTimeInput must be rendered inside DateTimeInputContext');
  return <platform.DateTimeInput {...props} />;
}
