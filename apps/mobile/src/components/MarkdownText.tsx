import { type ReactNode, useMemo, useState } from 'react';
import { type TextStyle, View } from 'react-native';
import { type MarkedStyles, Renderer, useMarkdown } from 'react-native-marked';

import { FONT_FAMILIES } from '../theme/fonts';
import type { Palette } from '../theme/palette';
import { useActiveScheme, usePalette } from '../theme/ThemeProvider';

/** Renders images and links as their text, so that model output can contact no host. */
class OfflineRenderer extends Renderer {
  override image(): ReactNode {
    return null;
  }

  override linkImage(): ReactNode {
    return null;
  }

  override link(children: string | ReactNode[], _href: string, style?: TextStyle): ReactNode {
    return this.text(children, style);
  }
}

function createStyles(palette: Palette): MarkedStyles {
  const text: TextStyle = {
    color: palette.foreground,
    fontFamily: FONT_FAMILIES.normal,
    fontSize: 16,
    fontWeight: 'normal',
    lineHeight: 23,
  };
  const heading: TextStyle = {
    ...text,
    fontFamily: FONT_FAMILIES.bold,
    borderBottomWidth: 0,
    marginTop: 16,
    marginBottom: 4,
    paddingBottom: 0,
  };
  return {
    text,
    li: text,
    em: text,
    link: { ...text, fontStyle: 'normal' },
    strong: { ...text, fontFamily: FONT_FAMILIES.semibold },
    h1: { ...heading, fontSize: 20, lineHeight: 26 },
    h2: { ...heading, fontSize: 17 },
    h3: heading,
    h4: heading,
    paragraph: { paddingVertical: 4 },
    blockquote: {
      borderLeftColor: palette.primary,
      borderLeftWidth: 3,
      marginVertical: 4,
      opacity: 1,
      paddingLeft: 12,
    },
  };
}

export function MarkdownText({ markdown }: { markdown: string }): ReactNode {
  const palette = usePalette();
  const colorScheme = useActiveScheme();
  const styles = useMemo(() => createStyles(palette), [palette]);
  const [renderer] = useState(() => new OfflineRenderer());
  return <View>{useMarkdown(markdown, { colorScheme, renderer, styles })}</View>;
}
