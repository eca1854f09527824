import type { Conversation } from '@saidso/core/conversations/conversation';
import type { Segment } from '@saidso/core/transcripts/segment';
import Captions from 'lucide-react-native/icons/captions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../providers/QueryContent';
import { NoSpeechState } from '../conversation/NoSpeechState';
import { FindBar } from './FindBar';
import { SegmentList } from './SegmentList';
import { useSegmentsQuery } from './transcript-queries';
import { TranscriptToolbar } from './TranscriptToolbar';
import { useTranscriptSearch } from './useTranscriptSearch';

function Transcript({
  conversation,
  segments,
}: {
  conversation: Conversation;
  segments: Segment[];
}): ReactNode {
  const { t } = useTranslation('transcript');
  const search = useTranscriptSearch(segments);
  const emptyState = conversation.isTranscribed ? (
    <NoSpeechState />
  ) : (
    <EmptyState icon={Captions} title={t('empty.title')} hint={t('empty.hint')} />
  );
  return (
    <>
      {search.text === null ? (
        <TranscriptToolbar
          conversation={conversation}
          segments={segments}
          onFind={() => search.setText('')}
        />
      ) : (
        <FindBar search={search} />
      )}
      {segments.length > 0 ? <SegmentList segments={segments} search={search} /> : emptyState}
    </>
  );
}

export function TranscriptTab({ conversation }: { conversation: Conversation }): ReactNode {
  return (
    <QueryContent query={useSegmentsQuery(conversation.id)}>
      {(segments) => <Transcript conversation={conversation} segments={segments} />}
    </QueryContent>
  );
}
