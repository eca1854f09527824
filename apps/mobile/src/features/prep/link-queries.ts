import { suggestConversations } from '@saidso/core/briefs/suggest-conversations';
import type { ConversationListItem } from '@saidso/core/conversations/conversation-store';
import type { RetrievedSegment } from '@saidso/core/search/retrieval-store';
import { searchConversations } from '@saidso/core/search/search-conversations';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useServices } from '../../providers/services-context';

const SUGGESTION_DEBOUNCE_MS = 600;
const MAX_CHOICE_COUNT = 30;

export function useLinkSuggestionsQuery(meetingText: string): UseQueryResult<RetrievedSegment[]> {
  const services = useServices();
  const { clock } = services.device;
  const [debouncedText, setDebouncedText] = useState(meetingText);
  useEffect(
    () => clock.scheduleCallback(SUGGESTION_DEBOUNCE_MS, () => setDebouncedText(meetingText)),
    [clock, meetingText],
  );
  return useQuery({
    queryKey: ['link-suggestions', debouncedText],
    queryFn: ({ signal }) => suggestConversations(services, debouncedText, signal),
    placeholderData: keepPreviousData,
  });
}

/** Returns the newest conversations if `searchText` is blank. */
export function useLinkChoicesQuery(searchText: string): UseQueryResult<ConversationListItem[]> {
  const { stores } = useServices();
  return useQuery({
    queryKey: ['link-choices', searchText],
    async queryFn() {
      if (searchText.trim() === '') return stores.conversations.listConversations(MAX_CHOICE_COUNT);
      const results = await searchConversations(stores.textSearch, searchText, MAX_CHOICE_COUNT);
      return results.map(({ conversation }) => conversation);
    },
    placeholderData: keepPreviousData,
    meta: { topics: ['conversations'] },
  });
}
