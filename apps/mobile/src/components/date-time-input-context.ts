import { type ComponentType, createContext } from 'react';

export interface DateTimeInputProps {
  /** For screen readers. */
  label: string;
  mode: 'date' | 'datetime';
  value: Date;
  onChange: (value: Date) => void;
}

export const DateTimeInputContext = createContext<{
  DateTimeInput: ComponentType<DateTimeInputProps>;
} | null>(null);
