export type ColorScheme = 'light' | 'dark';

const DARK_PALETTE = {
  background: '#111827',
  surface: '#1f2937',
  control: '#ffffff14',
  border: '#374151',
  fieldBorder: '#6b7280',
  scrim: '#000000b3',
  foreground: '#f9fafb',
  emphasis: '#ffffff',
  secondary: '#d1d5db',
  muted: '#9ca3af',
  primary: '#60a5fa',
  onPrimary: '#111827',
  primaryFill: '#172b4d',
  danger: '#f87171',
  dangerFill: '#3b1c24',
  success: '#34d399',
  successFill: '#0c352f',
  warning: '#fbbf24',
  warningFill: '#3a2a17',
};

export type Palette = typeof DARK_PALETTE;

const LIGHT_PALETTE: Palette = {
  background: '#ffffff',
  surface: '#f9fafb',
  control: '#1118270d',
  border: '#e5e7eb',
  fieldBorder: '#8a919e',
  scrim: '#00000080',
  foreground: '#1f2937',
  emphasis: '#000000',
  secondary: '#4b5563',
  muted: '#5f6774',
  primary: '#2158d6',
  onPrimary: '#ffffff',
  primaryFill: '#eaf2ff',
  danger: '#b91c1c',
  dangerFill: '#fef2f2',
  success: '#047857',
  successFill: '#e7f8ef',
  warning: '#a84d08',
  warningFill: '#fff7e0',
};

export const PALETTES: Record<ColorScheme, Palette> = { dark: DARK_PALETTE, light: LIGHT_PALETTE };

/** The same in both schemes. */
export const ORB_COLORS = {
  gradient: ['#e4fbff', '#83def8', '#0a88ff', '#006df0'],
  halo: '#0ea5e92e',
} as const;
