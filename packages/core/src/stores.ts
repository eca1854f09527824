import type { AttachmentStore } from './attachments/attachment-store';
import type { BriefStore, BriefVersionStore } from './briefs/brief-store';
import type { ChatStore } from './chat/chat-store';
import type { ConversationStore } from './conversations/conversation-store';
import type { InsightStore } from './insights/insight-store';
import type { MeetingStore } from './meetings/meeting-store';
import type { RequestLogStore } from './privacy/request-log';
import type { StorageStore } from './privacy/storage-store';
import type { MarkStore } from './recording/mark';
import type { RecordingStore } from './recording/recording-store';
import type { RehearsalStore } from './rehearsal/rehearsal-store';
import type { RetrievalStore } from './search/retrieval-store';
import type { TextSearchStore } from './search/text-search-store';
import type { VectorStore } from './search/vector-store';
import type { SettingsStore } from './settings/settings-store';
import type { TaskStore } from './tasks/task-store';
import type { SegmentStore } from './transcripts/segment-store';

export interface Stores {
  attachments: AttachmentStore;
  briefs: BriefStore;
  briefVersions: BriefVersionStore;
  chat: ChatStore;
  conversations: ConversationStore;
  insights: InsightStore;
  marks: MarkStore;
  meetings: MeetingStore;
  recordings: RecordingStore;
  rehearsals: RehearsalStore;
  requestLog: RequestLogStore;
  retrieval: RetrievalStore;
  segments: SegmentStore;
  settings: SettingsStore;
  storage: StorageStore;
  tasks: TaskStore;
  textSearch: TextSearchStore;
  vectors: VectorStore;
}
