import type { TaskSourceIds } from '@saidso/core/tasks/task-source';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { openMoment } from '../conversation/conversation-route';
import { PlaybackProvider } from '../player/PlaybackProvider';
import { SourceQuote } from './SourceQuote';
import { useTaskSourceQuery } from './task-queries';

export function TaskSourceCard({ sourceIds }: { sourceIds: TaskSourceIds }): ReactNode {
  const { conversation, insight, segment } = useTaskSourceQuery(sourceIds).data ?? {};
  if (!conversation) return null;
  return (
    <PlaybackProvider conversation={conversation}>
      <ListGroup>
        {segment && <SourceQuote segment={segment} text={insight?.evidence ?? segment.text} />}
        <ListRow
          icon={AudioLines}
          label={conversation.title}
          trailingIcon={ChevronRight}
          onPress={() => openMoment(conversation.id, segment)}
        />
      </ListGroup>
    </PlaybackProvider>
  );
}
