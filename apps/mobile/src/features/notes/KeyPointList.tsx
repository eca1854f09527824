import type { KeyPoint } from '@saidso/core/conversations/conversation';
import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/ListGroup';
import { PlayMomentButton } from '../insights/PlayMomentButton';
import { useKeyPointSegmentsQuery } from './notes-queries';

export function KeyPointList({ keyPoints }: { keyPoints: KeyPoint[] }): ReactNode {
  const { data: segments } = useKeyPointSegmentsQuery(keyPoints.map(({ segmentId }) => segmentId));
  return (
    <ListGroup>
      {keyPoints.map(({ text, segmentId }, index) => (
        <PlayMomentButton
          key={`${segmentId}:${text}`}
          startMs={segments?.[index]?.startMs ?? null}
          speaker={segments?.[index]?.speaker ?? null}
          text={text}
          className="gap-1 px-4 py-3"
        >
          <AppText>{text}</AppText>
        </PlayMomentButton>
      ))}
    </ListGroup>
  );
}
