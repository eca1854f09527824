import type { Services } from '@saidso/core/services';
import { subDays } from 'date-fns/subDays';

import { createScriptedSegments } from '../scripted/scripted-transcription';
import { SAMPLE_CONVERSATIONS, type SampleConversation } from './sample-conversations';
import { createSilentWav } from './silent-wav';

const SECONDS_PER_UTTERANCE = 7;

/** Inserts the transcript with silent audio, and resolves with the id once the queue has analysed it. */
export async function loadSampleConversation(
  { device, files, queue, stores }: Services,
  sample: SampleConversation,
): Promise<string> {
  const id = device.cryptography.generateUuid();
  const durationSec = sample.utterances.length * SECONDS_PER_UTTERANCE;
  await stores.conversations.insertConversation({
    id,
    title: sample.title,
    hasCustomTitle: true,
    createdAt: subDays(device.clock.getCurrentTime(), sample.ageDays),
    durationSec,
    source: 'live',
    audioFile: await files.writeFile([await createSilentWav(durationSec)]),
    format: 'wav',
    status: 'recording',
    noteStyle: sample.noteStyle,
  });
  const segments = createScriptedSegments(sample.utterances, durationSec * 1000).map((segment) => ({
    ...segment,
    id: device.cryptography.generateUuid(),
    conversationId: id,
  }));
  await stores.segments.appendSegments(id, segments, {
    status: 'pending',
    isTranscribed: true,
    transcribedMs: durationSec * 1000,
    language: 'en',
  });
  queue.resumeProcessing();
  await queue.waitUntilIdle();
  return id;
}

export async function loadSampleLibrary(services: Services): Promise<void> {
  for (const sample of SAMPLE_CONVERSATIONS) await loadSampleConversation(services, sample);
}
