import { VariableContextProvider } from 'nativewind';
import { createContext, type PropsWithChildren, type ReactNode, use, useMemo } from 'react';

import { type ColorScheme, type Palette, PALETTES } from './palette';

const SchemeContext = createContext<ColorScheme>('dark');

export function useActiveScheme(): ColorScheme {
  return use(SchemeContext);
}

export function usePalette(): Palette {
  return PALETTES[useActiveScheme()];
}

/** Can be nested to give part of a screen another scheme. */
export function ThemeProvider({
  scheme,
  children,
}: PropsWithChildren<{ scheme: ColorScheme }>): ReactNode {
  const variables = useMemo(
    () =>
      Object.fromEntries(
        Object.entries(PALETTES[scheme]).map(([name, color]) => [`--${name}`, color]),
      ),
    [scheme],
  );
  return (
    <SchemeContext value={scheme}>
      <VariableContextProvider value={variables}>{children}</VariableContextProvider>
    </SchemeContext>
  );
}
