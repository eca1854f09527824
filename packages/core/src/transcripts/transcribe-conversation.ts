import type { Conversation } from '../conversations/conversation';
import { AppError, assertNotAborted } from '../errors/app-error';
import type { JobOptions } from '../queue/process-conversation';
import type { ProcessingServices } from '../services';

/** Transcribes the audio after `transcribedMs`, saving the progress with each chunk. */
export async function transcribeConversation(
  { agent, audioSplitter, device, files, stores }: ProcessingServices,
  conversation: Conversation,
  { signal, onProgress }: JobOptions,
): Promise<void> {
  const { id, audioFile, durationSec } = conversation;
  if (!audioFile) throw new AppError('empty_audio', `Conversation ${id} has no audioFile`);
  const { limits } = await agent.getHealth({ signal });
  const reader = await audioSplitter.openAudio(await files.openFile(audioFile));
  let { transcribedMs, isTranscribed, speakerState } = conversation;

  try {
    while (!isTranscribed) {
      const chunk = await reader.readChunk(transcribedMs, limits);
      const response = await agent.transcribeAudio(
        {
          audio: chunk,
          continues: !chunk.isLast,
          language: conversation.requestedLanguage ?? undefined,
          speakerState: speakerState ?? undefined,
        },
        {
          signal,
          onProgress: (fraction) =>
            onProgress((chunk.startMs + fraction * chunk.durationMs) / (durationSec * 1000)),
        },
      );
      assertNotAborted(signal);

      const segments = response.segments.map((segment) => ({
        ...segment,
        id: device.cryptography.generateUuid(),
        conversationId: id,
        startMs: Math.round(chunk.startMs + segment.startMs),
        endMs: Math.round(chunk.startMs + segment.endMs),
      }));
      transcribedMs = Math.round(chunk.startMs + (response.finalizedMs || chunk.durationMs));
      isTranscribed = chunk.isLast;
      speakerState = response.speakerState ?? speakerState;
      await stores.segments.appendSegments(id, segments, {
        transcribedMs,
        isTranscribed,
        speakerState,
        language: response.language,
        speechModel: response.model ?? null,
        status: isTranscribed ? 'analysing' : 'transcribing',
      });
    }
  } finally {
    reader.close();
  }
}
