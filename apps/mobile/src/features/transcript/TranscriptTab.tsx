import type { Conversation } from '@saidso/core/conversations/conversation';
import { FlashList } from '@shopify/flash-list';
import Captions from 'lucide-react-native/icons/captions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../providers/QueryContent';
import { NoSpeechState } from '../conversation/NoSpeechState';
import { SegmentRow } from './SegmentRow';
import { useSegmentsQuery } from './transcript-queries';

export function TranscriptTab({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation('transcript');
  const query = useSegmentsQuery(conversation.id);
  if (query.data?.length === 0) {
    return conversation.isTranscribed ? (
      <NoSpeechState />
    ) : (
      <EmptyState icon={Captions} title={t('empty.title')} hint={t('empty.hint')} />
    );
  }
  return (
    <QueryContent query={query}>
      {(segments) => (
        <FlashList
          data={segments}
          keyExtractor={(segment) => segment.id}
          renderItem={({ item }) => <SegmentRow segment={item} />}
        />
      )}
    </QueryContent>
  );
}
