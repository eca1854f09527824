import type { ConversationListItem } from '@saidso/core/conversations/conversation-store';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';

import { ConversationRow } from './ConversationRow';

/** The bottom padding clears the floating buttons. */
const CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: 88 };

interface ConversationListProps {
  conversations: ConversationListItem[];
  onEndReached: () => void;
}

export function ConversationList({
  conversations,
  onEndReached,
}: ConversationListProps): ReactNode {
  return (
    <FlashList
      data={conversations}
      keyExtractor={(conversation) => conversation.id}
      renderItem={({ item }) => <ConversationRow conversation={item} />}
      contentContainerStyle={CONTENT_STYLE}
      keyboardShouldPersistTaps="handled"
      // A new conversation is inserted at the top and must be visible.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={onEndReached}
    />
  );
}
