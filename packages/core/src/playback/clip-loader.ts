import { MAX_CHUNK_BYTES, MAX_CHUNK_SECONDS } from '@saidso/contracts/limits';

import type { AudioReader } from '../audio/audio-splitter';
import { openStoredAudio } from '../audio/stored-audio';
import { AppError } from '../errors/app-error';
import { writeTemporaryFile } from '../files/temporary-file';
import type { AudioPlayer, PlayerListener } from '../ports/audio-playback';
import type { ProcessingServices } from '../services';

const CLIP_LIMITS = { maxChunkBytes: MAX_CHUNK_BYTES, maxChunkSeconds: MAX_CHUNK_SECONDS };

/** How far a clip is extended so that the change to the next one falls between segments. */
const MAX_EXTENSION_MS = 30_000;

export interface LoadedClip {
  player: AudioPlayer;
  endMs: number;
  isLast: boolean;
  /** Releases the player and deletes the plaintext file. */
  unload(): Promise<void>;
}

/**
 * Decrypts one part of a conversation at a time. Playback then starts as soon on a long recording
 * as on a short one, and never depends on a native seek, which is inexact in MP3 and raw AAC.
 */
export class ClipLoader {
  private readonly services: ProcessingServices;
  private readonly conversationId: string;
  private openAudio: { path: string | undefined; reader: AudioReader } | undefined;

  constructor(services: ProcessingServices, conversationId: string) {
    this.services = services;
    this.conversationId = conversationId;
  }

  async loadClip(
    startMs: number,
    minDurationMs: number,
    listener: PlayerListener,
  ): Promise<LoadedClip> {
    const { device, stores } = this.services;
    const reader = await this.getReader();
    const minEndMs = startMs + minDurationMs;
    const nextSegmentMs = await stores.segments.findNextStartMs(this.conversationId, minEndMs);
    const endMs = Math.min(nextSegmentMs ?? Infinity, minEndMs + MAX_EXTENSION_MS);
    const chunk = await reader.readChunk(startMs, CLIP_LIMITS, endMs);
    const file = await writeTemporaryFile(device, `clip.${chunk.format}`, [chunk.bytes]);
    const clip = { uri: file.uri, startMs: chunk.startMs };
    const player = await device.audioPlayback
      .createPlayer(clip, listener)
      .catch(async (error: unknown) => {
        await file.deleteFile();
        throw error;
      });
    return {
      player,
      endMs: chunk.startMs + chunk.durationMs,
      isLast: chunk.isLast,
      unload() {
        player.release();
        return file.deleteFile();
      },
    };
  }

  close(): void {
    this.openAudio?.reader.close();
    this.openAudio = undefined;
  }

  /** Reopens the audio if a conversion has replaced it. */
  private async getReader(): Promise<AudioReader> {
    const id = this.conversationId;
    const conversation = await this.services.stores.conversations.getConversation(id);
    if (!conversation || conversation.conversion === 'required') {
      throw new AppError('audio_not_converted', `Conversation ${id} has no playable audio`);
    }
    const path = conversation.audioFile?.path;
    if (!this.openAudio || this.openAudio.path !== path) {
      this.close();
      this.openAudio = { path, reader: await openStoredAudio(this.services, conversation) };
    }
    return this.openAudio.reader;
  }
}
