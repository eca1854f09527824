import type { SearchResult } from '@saidso/core/search/search-conversations';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';

import { useToday } from '../../providers/useToday';
import { ConversationRow } from './ConversationRow';

/** The bottom padding clears the floating buttons. */
const CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: 88 };

interface ConversationListProps {
  results: SearchResult[];
  /** Highlighted in each row. */
  searchText?: string;
  onEndReached: () => void;
}

export function ConversationList({
  results,
  searchText = '',
  onEndReached,
}: ConversationListProps): ReactNode {
  const today = useToday();
  return (
    <FlashList
      data={results}
      keyExtractor={({ conversation }) => conversation.id}
      renderItem={({ item }) => <ConversationRow {...item} searchText={searchText} today={today} />}
      contentContainerStyle={CONTENT_STYLE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // A new conversation is inserted at the top and must be visible.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={onEndReached}
    />
  );
}
