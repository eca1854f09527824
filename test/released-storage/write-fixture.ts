// Run once for each release that changes what is stored: npx tsx test/released-storage/write-fixture.ts NAME
import { cpSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { createServices } from '@saidso/adapters/create-services';
import { shareBackup } from '@saidso/core/backup/share-backup';
import { pickDocuments } from '@saidso/core/briefs/brief-documents';
import { importAudioFile } from '@saidso/core/import/import-audio-file';
import { dismissInsight, editInsight } from '@saidso/core/insights/review-insight';
import { saveEditedNotes } from '@saidso/core/notes/edit-notes';
import { refreshNotes } from '@saidso/core/notes/generate-notes';
import { RehearsalSession } from '@saidso/core/rehearsal/rehearsal-session';
import { updatePreferences } from '@saidso/core/settings/preferences';
import { renameSpeaker } from '@saidso/core/transcripts/speakers';

import { createScriptedAgentService } from '../../dev/scripted/scripted-agent-service';
import { askQuestion } from '../support/ask-library';
import { encodeNoise } from '../support/audio-fixtures';
import { createFakePickedFile } from '../support/device/fake-file-picker';
import { createTestDevice } from '../support/device/test-device';
import { scheduleZoomBot } from '../support/full-library';
import { createGeneratedBrief, createPickedDocument } from '../support/prep/brief-fixtures';
import { recordAudio } from '../support/recording';
import { addTask, importTextAttachment } from '../support/task-fixtures';
import { readLibraryContent } from './read-library-content';

const PASSPHRASE = 'correct horse battery staple';

const outputDirectory = join(import.meta.dirname, 'fixtures', process.argv[2]);
const device = createTestDevice();
const services = await createServices({ device, createAgentService: createScriptedAgentService });
const { queue, recorder, stores } = services;

async function addEditedImport() {
  // Longer than one encrypted block, and than the interval between seek points.
  const audio = encodeNoise('noise.mp3', 67, ['-b:a', '32k']);
  const id = await importAudioFile(services, createFakePickedFile('Überprüfung 会議.mp3', audio));
  await queue.waitUntilIdle();
  const [firstInsight, secondInsight] = await stores.insights.listInsights(id);
  await renameSpeaker(services, id, 'Speaker 1', 'Inès');
  await editInsight(services, firstInsight.id, { text: 'Edited', owner: 'Inès', deadline: null });
  await dismissInsight(services, secondInsight.id);
  const { inputKey } = await refreshNotes(services, id);
  await saveEditedNotes(services, id, { markdown: '## My notes', inputKey });
  const task = { attachments: [await importTextAttachment(services)], deadline: '2030-04-01' };
  await addTask(services, task, { insightId: firstInsight.id });
  return id;
}

async function addRehearsedBrief(conversationId: string) {
  device.filePicker.selectedFiles = [createPickedDocument('proposal.pdf')];
  const { brief, version } = await createGeneratedBrief(services, {
    documents: (await pickDocuments(services, 0)).attachments,
    linkedConversationIds: [conversationId],
  });
  const rehearsal = new RehearsalSession(services, brief, version.questions);
  await rehearsal.startAnswer();
  await recordAudio(device, 4_000);
  await rehearsal.finishAnswer();
}

async function startBookmarkedRecording() {
  const session = await recorder.startRecording('New recording');
  await recordAudio(device, 1_000);
  await session.addBookmark();
  return session.conversationId;
}

async function changeSettings() {
  await services.relay.saveConnection({ url: 'http://127.0.0.1:8787', key: 'fixture-key' });
  await stores.settings.updateSettings({ notesEmail: 'me@example.com', vocabulary: ['Saidso'] });
  await updatePreferences(device.preferences, { appearance: 'dark' });
  await stores.requestLog.logRequest({
    sentAt: device.clock.getCurrentTime(),
    host: '127.0.0.1:8787',
    endpoint: 'GET /health',
    sizeBytes: 0,
  });
}

// This throws if the fixture exists: a released one must not be written again.
mkdirSync(outputDirectory);
await addRehearsedBrief(await addEditedImport());
await startBookmarkedRecording();
await recorder.stopRecording();
await queue.waitUntilIdle();
await askQuestion(services, 'What did we decide about the launch?');
await scheduleZoomBot(services);
await changeSettings();

const content = await readLibraryContent(services);
await shareBackup(services, { passphrase: PASSPHRASE });
writeFileSync(join(outputDirectory, 'backup.tar'), device.shareSheet.files[0].bytes);

// An update kills the app, so the storage is copied during a recording.
const interruptedRecordingId = await startBookmarkedRecording();
// This also moves the write-ahead log into the database file.
await stores.textSearch.purgeDeletedTerms();
cpSync(device.rootDirectory, join(outputDirectory, 'sandbox'), {
  recursive: true,
  filter: (path) => !/(temporary|-wal|-shm)$/.test(path),
});
const fixture = {
  passphrase: PASSPHRASE,
  secureStore: Object.fromEntries(device.secureStore.items),
  preferences: Object.fromEntries(device.preferences.items),
  interruptedRecordingId,
  content,
};
writeFileSync(join(outputDirectory, 'fixture.json'), JSON.stringify(fixture, null, 2));
await services.close();
device.deleteStorage();
