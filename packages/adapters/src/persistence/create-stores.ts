import type { Stores } from '@saidso/core/stores';

import type { Database } from './database';
import { createAttachmentStore } from './stores/attachment-store';
import { createBriefStore } from './stores/brief-store';
import { createBriefVersionStore } from './stores/brief-version-store';
import { createChatStore } from './stores/chat-store';
import { createConversationStore } from './stores/conversation-store';
import { createInsightStore } from './stores/insight-store';
import { createMarkStore } from './stores/mark-store';
import { createMeetingStore } from './stores/meeting-store';
import { createRecordingStore } from './stores/recording-store';
import { createRehearsalStore } from './stores/rehearsal-store';
import { createRequestLogStore } from './stores/request-log-store';
import { createRetrievalStore } from './stores/retrieval-store';
import { createSegmentStore } from './stores/segment-store';
import { createSettingsStore } from './stores/settings-store';
import { createStorageStore } from './stores/storage-store';
import { createTaskStore } from './stores/task-store';
import { createTextSearchStore } from './stores/text-search-store';
import { createVectorStore } from './stores/vector-store';

export function createStores(database: Database): Stores {
  return {
    attachments: createAttachmentStore(database),
    briefs: createBriefStore(database),
    briefVersions: createBriefVersionStore(database),
    chat: createChatStore(database),
    conversations: createConversationStore(database),
    insights: createInsightStore(database),
    marks: createMarkStore(database),
    meetings: createMeetingStore(database),
    recordings: createRecordingStore(database),
    rehearsals: createRehearsalStore(database),
    requestLog: createRequestLogStore(database),
    retrieval: createRetrievalStore(database),
    segments: createSegmentStore(database),
    settings: createSettingsStore(database),
    storage: createStorageStore(database),
    tasks: createTaskStore(database),
    textSearch: createTextSearchStore(database),
    vectors: createVectorStore(database),
  };
}
