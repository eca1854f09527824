import type { BotStatus } from '@saidso/contracts/bots';
import type { RecordingChunk, SpeakerTurn } from '@saidso/contracts/bots-chunk';

import { createAudioFields } from '../audio/stored-audio';
import { AppError } from '../errors/app-error';
import type { ProcessingServices } from '../services';
import { createBotConversation } from './bot-conversation';
import { createChunkDecryptor } from './chunk-decryption';
import type { MeetingBot } from './meeting-bot';

const PARALLEL_DOWNLOAD_COUNT = 4;

interface DownloadRequest {
  bot: MeetingBot;
  status: BotStatus;
  signal: AbortSignal;
}

async function* downloadChunks(
  { agent, device }: ProcessingServices,
  { bot, status: { chunkCount }, signal }: DownloadRequest,
): AsyncGenerator<RecordingChunk> {
  const decryptChunk = createChunkDecryptor(device.cryptography, bot);
  const readChunk = async (index: number): Promise<RecordingChunk> =>
    decryptChunk(await agent.downloadChunk(bot, index, signal), index);
  let batch: RecordingChunk[] = [];
  for (let start = 0; start < chunkCount; start += PARALLEL_DOWNLOAD_COUNT) {
    const length = Math.min(PARALLEL_DOWNLOAD_COUNT, chunkCount - start);
    batch = await Promise.all(Array.from({ length }, (_, offset) => readChunk(start + offset)));
    yield* batch;
  }
  if (!batch.at(-1)?.isFinal) {
    throw new AppError('corrupt_recording', `The last of ${chunkCount} chunks is not final`);
  }
}

/** Saves a finished bot's recording as a pending conversation. */
export async function collectRecording(
  services: ProcessingServices,
  request: DownloadRequest,
): Promise<void> {
  const { audioSplitter, device, files, stores } = services;
  const { bot, status } = request;
  const speakerTurns: SpeakerTurn[] = [];
  async function* streamAudio(): AsyncGenerator<Uint8Array> {
    let offsetMs = 0;
    for await (const chunk of downloadChunks(services, request)) {
      for (const { name, startMs, endMs } of chunk.speakerTurns) {
        speakerTurns.push({ name, startMs: offsetMs + startMs, endMs: offsetMs + endMs });
      }
      offsetMs += chunk.durationMs;
      yield chunk.audio;
    }
  }

  const audioFile = await files.writeFile(streamAudio());
  try {
    const audio = await files.openFile(audioFile);
    const conversation = {
      ...(await createBotConversation(device, bot, new Date(status.admittedAt ?? bot.joinAt))),
      ...createAudioFields(await audioSplitter.inspectAudio(audio), device.audioPlayback),
      format: await audioSplitter.detectFormat(audio),
      audioFile,
    };
    await stores.meetings.completeBot(bot.id, { conversation, speakerTurns, segments: [] });
  } catch (error) {
    await files.deleteFile(audioFile);
    throw error;
  }
}
