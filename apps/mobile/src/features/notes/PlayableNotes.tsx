// oxlint-disable react/no-array-index-key -- parts, rows and spans have no state, and their text can repeat.
import {
  type NoteRow,
  type NotesContext,
  splitPlayableNotes,
} from '@saidso/adapters/presenters/playable-notes';
import { joinSpanTexts } from '@saidso/core/export/document';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/ListGroup';
import { NotesText } from './NotesText';
import { mergeClasses } from '../../theme/merge-classes';
import { PlayMomentButton } from '../insights/PlayMomentButton';

function PlayableRow({ row }: { row: NoteRow }): ReactNode {
  const { startMs, speaker, title, spans, isIndented } = row;
  return (
    <PlayMomentButton
      startMs={startMs}
      speaker={speaker}
      text={[title, joinSpanTexts(spans)].filter(Boolean).join('. ')}
      className={mergeClasses('gap-1 py-3 pr-4', isIndented ? 'pl-8' : 'pl-4')}
    >
      {title !== null && <AppText variant="rowTitle">{title}</AppText>}
      {spans.length > 0 && (
        <AppText>
          {spans.map(({ text, isBold, isItalic }, index) => (
            <AppText
              key={index}
              variant={isBold ? 'rowTitle' : 'body'}
              className={mergeClasses(isItalic && 'italic')}
            >
              {text}
            </AppText>
          ))}
        </AppText>
      )}
    </PlayMomentButton>
  );
}

interface PlayableNotesProps {
  markdown: string;
  context: NotesContext;
}

/** Renders Markdown in which each line with a known source plays it. */
export function PlayableNotes({ markdown, context }: PlayableNotesProps): ReactNode {
  return splitPlayableNotes(markdown, context).map((part, partIndex) =>
    part.type === 'markdown' ? (
      <NotesText key={partIndex} markdown={part.markdown} />
    ) : (
      <View key={partIndex} className="my-1">
        <ListGroup>
          {part.rows.map((row, rowIndex) => (
            <PlayableRow key={rowIndex} row={row} />
          ))}
        </ListGroup>
      </View>
    ),
  );
}
