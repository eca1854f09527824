import { type ReactNode, useMemo, useState } from 'react';
import { Text, type TextStyle, View } from 'react-native';
import { type MarkedStyles, MarkedTokenizer, Renderer, useMarkdown } from 'react-native-marked';

import { FONT_FAMILIES } from '../theme/fonts';
import type { Palette } from '../theme/palette';
import { useActiveScheme, usePalette } from '../theme/ThemeProvider';
import { AppText } from './AppText';

/** Renders images and links as their text, so that model output can contact no host. */
class OfflineRenderer extends Renderer {
  override image(_uri: string, alt = ''): ReactNode {
    return <AppText key={this.getKey()}>{alt}</AppText>;
  }

  override linkImage(_href: string, imageUrl: string, alt?: string): ReactNode {
    return this.image(imageUrl, alt);
  }

  override link(children: string | ReactNode[], _href: string, style?: TextStyle): ReactNode {
    return this.text(children, style);
  }

  /** The library's markers have a fixed width, which scaled text overflows. */
  override list(
    isOrdered: boolean,
    items: ReactNode[],
    _listStyle?: unknown,
    markerStyle?: TextStyle,
    startNumber = 1,
  ): ReactNode {
    return items.map((item, index) => (
      <View key={this.getKey()} className="flex-row gap-2">
        <Text style={[markerStyle, { flexShrink: 0 }]}>
          {isOrdered ? `${startNumber + index}.` : '•'}
        </Text>
        {item}
      </View>
    ));
  }

  override listItem(children: ReactNode[]): ReactNode {
    return super.listItem(children, { flexShrink: 1, paddingBottom: 6 });
  }

  override heading(children: string | ReactNode[], style?: TextStyle): ReactNode {
    return (
      <Text key={this.getKey()} selectable role="heading" style={style}>
        {children}
      </Text>
    );
  }
}

/** Leaves bare URLs as text: an automatic link would show the backslashes of its escapes. */
class PlainUrlTokenizer extends MarkedTokenizer {
  override url(): undefined {
    return undefined;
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
    h5: heading,
    h6: heading,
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
  const [tokenizer] = useState(() => new PlainUrlTokenizer());
  return <View>{useMarkdown(markdown, { colorScheme, renderer, styles, tokenizer })}</View>;
}
