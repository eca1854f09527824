import type { Conversation } from '../conversations/conversation';
import { assertNotAborted } from '../errors/app-error';
import type { JobOptions } from '../queue/process-conversation';
import type { ProcessingServices } from '../services';
import { getAudioFile, isAudioMissing, roundDurationToSeconds } from './stored-audio';

/** Replaces audio that the device cannot split or play with the relay's conversion of it. */
export async function convertConversationAudio(
  { agent, audioSplitter, files, stores }: ProcessingServices,
  conversation: Conversation,
  options: JobOptions,
): Promise<void> {
  const originalFile = getAudioFile(conversation);
  const audioFile = await agent.convertAudio(
    { audio: await files.openFile(originalFile), saveAudio: (audio) => files.writeFile(audio) },
    options,
  );
  try {
    const { durationMs, seekPoints } = await audioSplitter.inspectAudio(
      await files.openFile(audioFile),
    );
    assertNotAborted(options.signal);
    const expectedDurationMs = conversation.expectedDurationMs ?? 0;
    await stores.conversations.updateConversation(conversation.id, {
      audioFile,
      seekPoints,
      conversion: 'done',
      durationSec: roundDurationToSeconds(durationMs),
      expectedDurationMs: isAudioMissing(durationMs, expectedDurationMs)
        ? expectedDurationMs
        : null,
    });
  } catch (error) {
    await files.deleteFile(audioFile);
    throw error;
  }
  await files.deleteFile(originalFile);
}
