/** `bookmark` is the user's. The others record why audio is missing at that offset. */
export type MarkKind = 'bookmark' | 'interruption' | 'low_storage';

export interface Mark {
  id: string;
  conversationId: string;
  kind: MarkKind;
  offsetMs: number;
}

export interface MarkStore {
  /** In order of offset. */
  listMarks(conversationId: string): Promise<Mark[]>;
  insertMark(mark: Mark): Promise<void>;
}
