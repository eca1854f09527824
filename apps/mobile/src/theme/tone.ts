/** The palette entries that text and icons use. */
export const TEXT_CLASS_BY_COLOR = {
  foreground: 'text-foreground',
  emphasis: 'text-emphasis',
  secondary: 'text-secondary',
  muted: 'text-muted',
  background: 'text-background',
  primary: 'text-primary',
  onPrimary: 'text-on-primary',
  danger: 'text-danger',
  success: 'text-success',
  warning: 'text-warning',
} as const;

export type ContentColor = keyof typeof TEXT_CLASS_BY_COLOR;

/** A tone is a content color with a matching fill. */
export const FILL_CLASS_BY_TONE = {
  secondary: 'bg-control',
  primary: 'bg-primary-fill',
  danger: 'bg-danger-fill',
  success: 'bg-success-fill',
  warning: 'bg-warning-fill',
} as const;

export type Tone = keyof typeof FILL_CLASS_BY_TONE;
