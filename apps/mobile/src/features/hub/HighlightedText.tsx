import { createSearchSnippet } from '@saidso/adapters/presenters/search-snippet';
import type { ReactNode } from 'react';

import { AppText, type AppTextProps } from '../../components/AppText';

interface HighlightedTextProps extends AppTextProps {
  text: string;
  searchText: string;
}

export function HighlightedText({ text, searchText, ...props }: HighlightedTextProps): ReactNode {
  if (searchText === '') return <AppText {...props}>{text}</AppText>;
  return (
    <AppText {...props}>
      {createSearchSnippet(text, searchText).map((part) =>
        part.isMatch ? (
          <AppText
            key={part.start}
            variant={props.variant}
            color="primary"
            className="bg-primary-fill font-semibold"
          >
            {part.text}
          </AppText>
        ) : (
          part.text
        ),
      )}
    </AppText>
  );
}
