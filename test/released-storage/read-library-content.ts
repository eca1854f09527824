import { createHash } from 'node:crypto';

import type { EncryptedFile } from '@saidso/core/files/file-store';
import { getNotes, loadAnalysis } from '@saidso/core/notes/notes';
import { searchConversations } from '@saidso/core/search/search-conversations';
import { searchVectors } from '@saidso/core/search/search-vectors';
import type { Services } from '@saidso/core/services';
import { readPreferences } from '@saidso/core/settings/preferences';

import { embedScripted } from '../../dev/scripted/scripted-embedding';

const LIST_LIMIT = 100;

async function hashPlaintext({ files }: Services, file: EncryptedFile) {
  const bytes = await (await files.openFile(file)).readRange(0, file.sizeBytes);
  return createHash('sha256').update(bytes).digest('hex');
}

async function readAttachments(services: Services, ownerId: string) {
  const attachments = await services.stores.attachments.listAttachments(ownerId);
  return Promise.all(
    attachments.map(async (attachment) => ({
      ...attachment,
      hash: await hashPlaintext(services, attachment.file),
      text: await services.stores.briefs.getDocumentText(attachment.id),
    })),
  );
}

async function readConversation(services: Services, id: string) {
  const { conversation, insights } = await loadAnalysis(services, id);
  return {
    ...conversation,
    insights,
    audioHash: conversation.audioFile && (await hashPlaintext(services, conversation.audioFile)),
    notes: getNotes(conversation, insights),
    segments: await services.stores.segments.listSegments(id),
    marks: await services.stores.marks.listMarks(id),
  };
}

async function readTask(services: Services, id: string) {
  return {
    ...(await services.stores.tasks.getTask(id)),
    attachments: await readAttachments(services, id),
  };
}

async function readBrief(services: Services, id: string) {
  const { briefs, briefVersions, rehearsals } = services.stores;
  const runs = await rehearsals.listRuns(id);
  return {
    ...(await briefs.getBrief(id)),
    documents: await readAttachments(services, id),
    versions: await briefVersions.listVersions(id),
    rehearsals: await Promise.all(runs.map((run) => rehearsals.listAnswers(run.id))),
  };
}

async function readById(items: { id: string }[], readItem: (id: string) => Promise<unknown>) {
  return Object.fromEntries(
    await Promise.all(items.map(async ({ id }) => [id, await readItem(id)])),
  );
}

/** Returns, as JSON data, all that the app can read from the library. */
export async function readLibraryContent(services: Services) {
  const { connections, device, relay, stores } = services;
  const { model, vectors } = await embedScripted({ texts: ['pricing sheet'] });
  const vectorQuery = { model, vector: vectors[0], scope: null, limit: 3 };
  const content = {
    conversations: await readById(await stores.conversations.listConversations(LIST_LIMIT), (id) =>
      readConversation(services, id),
    ),
    tasks: await readById(await stores.tasks.listTasks({}, LIST_LIMIT), (id) =>
      readTask(services, id),
    ),
    briefs: await readById(await stores.briefs.listBriefs(new Date(0)), (id) =>
      readBrief(services, id),
    ),
    chat: await stores.chat.listTurns(null, LIST_LIMIT),
    bots: await stores.meetings.listBots(),
    textMatches: await searchConversations(stores.textSearch, 'pricing', LIST_LIMIT),
    vectorMatchKeys: (await searchVectors(stores.vectors, vectorQuery)).map(({ key }) => key),
    requestLog: await stores.requestLog.listEntries(),
    settings: await stores.settings.getSettings(),
    preferences: await readPreferences(device.preferences),
    relay: relay.state.getState(),
    platforms: connections.state.getState(),
  };
  return JSON.parse(JSON.stringify(content));
}
