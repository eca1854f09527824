@import 'tailwindcss/theme.css' layer(theme);
@import 'tailwindcss/utilities.css' source(none);
@import 'nativewind/theme';

@source '../';

/* Sizes are in pixels, because 1rem is 14 on phones. */
@theme inline {
  --spacing: 4px;

  --container-*: initial;
  --container-xs: 300px;
  --container-2xl: 720px;

  --radius-*: initial;
  --radius-sm: 8px;
  --radius-md: 12px;
  --radius-lg: 16px;
  --radius-xl: 20px;
  --radius-2xl: 24px;
  --radius-full: 999px;

  --text-*: initial;
  --text-xs: 12px;
  --text-xs--line-height: 1.35;
  --text-sm: 13px;
  --text-sm--line-height: 1.4;
  --text-md: 15px;
  --text-md--line-height: 1.4;
  --text-base: 16px;
  --text-base--line-height: 1.4;
  --text-lg: 17px;
  --text-lg--line-height: 1.3;
  --text-xl: 20px;
  --text-xl--line-height: 1.3;
  --text-2xl: 28px;
  --text-2xl--line-height: 1.2;
  --text-5xl: 44px;
  --text-5xl--line-height: 1.2;

  /* Each weight of Inter is its own font family on phones. */
  --font-weight-*: initial;
  --font-normal: Inter_400Regular;
  --font-medium: Inter_500Medium;
  --font-semibold: Inter_600SemiBold;
  --font-bold: Inter_700Bold;

  /* ThemeProvider sets these variables from palette.ts. */
  --color-*: initial;
  --color-background: var(--background);
  --color-surface: var(--surface);
  --color-control: var(--control);
  --color-border: var(--border);
  --color-field-border: var(--fieldBorder);
  --color-scrim: var(--scrim);
  --color-foreground: var(--foreground);
  --color-emphasis: var(--emphasis);
  --color-secondary: var(--secondary);
  --color-muted: var(--muted);
  --color-primary: var(--primary);
  --color-on-primary: var(--onPrimary);
  --color-primary-fill: var(--primaryFill);
  --color-danger: var(--danger);
  --color-danger-fill: var(--dangerFill);
  --color-success: var(--success);
  --color-success-fill: var(--successFill);
  --color-warning: var(--warning);
  --color-warning-fill: var(--warningFill);
}

/* react-native-css drops `font-variant-numeric`, which Tailwind's own utility sets. */
@utility tabular-nums {
  -rn-font-variant: tabular-nums;
}
