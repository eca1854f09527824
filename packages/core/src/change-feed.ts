import type { Unsubscribe } from './ports/unsubscribe';

export const CHANGE_TOPICS = [
  'attachments',
  'briefs',
  'chat',
  'conversations',
  'insights',
  'marks',
  'meetings',
  'rehearsals',
  'requestLog',
  'segments',
  'settings',
  'tasks',
  'vectors',
] as const;

export type ChangeTopic = (typeof CHANGE_TOPICS)[number];

export type ChangeListener = (topics: readonly ChangeTopic[]) => void;

/** Reports the topics of each committed write. */
export interface ChangeFeed {
  subscribe(listener: ChangeListener): Unsubscribe;
}
