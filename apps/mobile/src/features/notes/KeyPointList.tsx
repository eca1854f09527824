import type { Claim } from '@saidso/adapters/presenters/playable-notes';
import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/ListGroup';
import { PlayMomentButton } from '../insights/PlayMomentButton';

export function KeyPointList({ keyPoints }: { keyPoints: Claim[] }): ReactNode {
  return (
    <ListGroup>
      {keyPoints.map(({ text, startMs, speaker }) => (
        <PlayMomentButton
          key={`${startMs}:${text}`}
          startMs={startMs}
          speaker={speaker}
          text={text}
          className="gap-1 px-4 py-3"
        >
          <AppText>{text}</AppText>
        </PlayMomentButton>
      ))}
    </ListGroup>
  );
}
