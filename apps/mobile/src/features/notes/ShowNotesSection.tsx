import { parseTimedSection } from '@saidso/adapters/presenters/timed-section';
import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/ListGroup';
import { MarkdownText } from '../../components/MarkdownText';
import { PlayMomentButton } from '../insights/PlayMomentButton';
import { NotesSection } from './NotesSection';

/** Makes each chapter and quote play from its time. */
export function ShowNotesSection({ markdown }: { markdown: string }): ReactNode {
  const section = parseTimedSection(markdown);
  if (!section) return <MarkdownText markdown={markdown} />;
  return (
    <NotesSection title={section.heading}>
      <ListGroup>
        {section.items.map(({ startMs, speaker, title, text }) => (
          <PlayMomentButton
            key={`${startMs}:${title}:${text}`}
            startMs={startMs}
            speaker={speaker}
            text={[title, text].filter(Boolean).join('. ')}
            className="gap-1 px-4 py-3"
          >
            {title !== null && <AppText variant="rowTitle">{title}</AppText>}
            {text !== '' && <AppText>{text}</AppText>}
          </PlayMomentButton>
        ))}
      </ListGroup>
    </NotesSection>
  );
}
