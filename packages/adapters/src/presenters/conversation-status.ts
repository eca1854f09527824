import type { ConversationStatus } from '@saidso/core/conversations/conversation';

export const TONE_BY_CONVERSATION_STATUS = {
  recording: 'danger',
  pending: 'warning',
  transcribing: 'primary',
  analysing: 'primary',
  ready: 'success',
  failed: 'danger',
} as const satisfies Record<ConversationStatus, string>;
