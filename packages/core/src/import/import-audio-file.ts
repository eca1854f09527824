import { AUDIO_EXTENSION_PATTERN } from '../audio/audio-format';
import { createAudioFields } from '../audio/stored-audio';
import { MAX_CONVERSATION_TITLE_LENGTH } from '../conversations/conversation';
import { assertNotAborted } from '../errors/app-error';
import { type ByteSource, streamBytes } from '../files/byte-source';
import type { PickedFile } from '../ports/file-picker';
import type { JobOptions } from '../queue/process-conversation';
import type { ProcessingServices, Services } from '../services';
import { readPreferences } from '../settings/preferences';
import { resolveRecordingTime } from './recording-time';
import { validateAudioFile } from './validate-audio-file';

export type ImportServices = ProcessingServices & Pick<Services, 'queue'>;

/** An import reads the file twice: to encrypt it, then to inspect it. */
const PASS_COUNT = 2;

/** The words of the names that recorder and messaging apps generate. */
const GENERATED_NAME_WORD_PATTERN =
  /^(?:new|my|untitled|recording|record|rec|voice|memo|note|audio|aud|only|whatsapp|wa|ptt|gmt|at|am|pm)$/i;

function trackReads(
  source: ByteSource,
  passIndex: number,
  { signal, onProgress }: Partial<JobOptions>,
): ByteSource {
  let readByteCount = 0;
  return {
    sizeBytes: source.sizeBytes,
    async readRange(start, end) {
      assertNotAborted(signal);
      // Neither a repeated read nor a jump to the end of the file counts in full.
      readByteCount = Math.max(readByteCount, Math.min(end, readByteCount + end - start));
      onProgress?.((passIndex + readByteCount / source.sizeBytes) / PASS_COUNT);
      return source.readRange(start, end);
    },
  };
}

function createTitle(fileName: string): string {
  const title = fileName.replace(AUDIO_EXTENSION_PATTERN, '').normalize().trim() || fileName;
  return Array.from(title).slice(0, MAX_CONVERSATION_TITLE_LENGTH).join('');
}

/** A name such as "New Recording 14" says nothing, so the analysis may replace it. */
function isGeneratedName(title: string): boolean {
  const words = title.match(/\p{L}+/gu) ?? [];
  return words.length > 0 && words.every((word) => GENERATED_NAME_WORD_PATTERN.test(word));
}

async function saveAudioFile(
  services: ImportServices,
  file: PickedFile,
  options: Partial<JobOptions>,
): Promise<string> {
  const { audioSplitter, device, files, stores } = services;
  const format = await validateAudioFile(services, file);
  const audioFile = await files.writeFile(streamBytes(trackReads(file.source, 0, options)));
  try {
    // Reads of the picked file are synchronous. Decryption is not, so it lets the UI render.
    const storedAudio = await files.openFile(audioFile);
    const inspection = await audioSplitter.inspectAudio(trackReads(storedAudio, 1, options));
    const timestamps = await audioSplitter.readMetadataTimestamps(storedAudio);
    const id = device.cryptography.generateUuid();
    const title = createTitle(file.name);
    await stores.conversations.insertConversation({
      ...createAudioFields(inspection, device.audioPlayback),
      id,
      title,
      hasCustomTitle: !isGeneratedName(title),
      createdAt: resolveRecordingTime(file.name, timestamps, device.clock.getCurrentTime()),
      source: 'import',
      audioFile,
      format,
      status: 'pending',
      noteStyle: (await readPreferences(device.preferences)).defaultNoteStyle,
    });
    return id;
  } catch (error) {
    await files.deleteFile(audioFile);
    throw error;
  }
}

/** Validates the file, stores it encrypted and queues it. Returns the conversation's id. */
export async function importAudioFile(
  services: ImportServices,
  file: PickedFile,
  options: Partial<JobOptions> = {},
): Promise<string> {
  try {
    const id = await saveAudioFile(services, file, options);
    services.queue.resumeProcessing();
    return id;
  } finally {
    await file.deleteCopy();
  }
}
