import type { Conversation, ConversationStatus } from '@saidso/core/conversations/conversation';

export type DisplayStatus = ConversationStatus | 'transcriptOnly';

export const TONE_BY_DISPLAY_STATUS = {
  recording: 'danger',
  pending: 'warning',
  transcribing: 'primary',
  analysing: 'primary',
  ready: 'success',
  failed: 'danger',
  transcriptOnly: 'warning',
} as const satisfies Record<DisplayStatus, string>;

/** "Failed" would suggest that a complete transcript, which only lacks notes, is lost. */
export function getDisplayStatus({
  status,
  errorCode,
}: Pick<Conversation, 'status' | 'errorCode'>): DisplayStatus {
  return status === 'failed' && errorCode === 'language_model_required' ? 'transcriptOnly' : status;
}
