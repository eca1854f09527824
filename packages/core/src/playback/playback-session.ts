import { createStore } from 'zustand/vanilla';

import { AppError } from '../errors/app-error';
import { streamBytes } from '../files/byte-source';
import { type TemporaryFile, writeTemporaryFile } from '../files/temporary-file';
import type { AudioPlayer, PlaybackStatus } from '../ports/audio-playback';
import type { Services } from '../services';

interface LoadedAudio {
  player: AudioPlayer;
  plaintextFile: TemporaryFile;
}

/** Plays one conversation. Its audio is decrypted on first use and deleted on close. */
export class PlaybackSession {
  readonly state = createStore<PlaybackStatus>(() => ({ isPlaying: false, positionMs: 0 }));

  private readonly services: Services;
  private readonly conversationId: string;
  private loadPromise: Promise<LoadedAudio> | undefined;

  constructor(services: Services, conversationId: string) {
    this.services = services;
    this.conversationId = conversationId;
  }

  async playFrom(positionMs: number): Promise<void> {
    this.loadPromise ??= this.loadAudio();
    const { player } = await this.loadPromise;
    await player.playFrom(positionMs);
  }

  async pause(): Promise<void> {
    (await this.loadPromise)?.player.pause();
  }

  async close(): Promise<void> {
    const audio = await this.loadPromise?.catch(() => undefined);
    audio?.player.release();
    await audio?.plaintextFile.deleteFile();
  }

  private async loadAudio(): Promise<LoadedAudio> {
    const { device, files, stores } = this.services;
    const conversation = await stores.conversations.getConversation(this.conversationId);
    if (!conversation?.audioFile)
      throw new AppError('empty_audio', `Conversation ${this.conversationId} has no audioFile`);
    const plaintext = streamBytes(await files.openFile(conversation.audioFile));
    const plaintextFile = await writeTemporaryFile(
      device,
      `audio.${conversation.format}`,
      plaintext,
    );
    const player = await device.audioPlayback.createPlayer(plaintextFile.uri, (status) =>
      this.state.setState(status),
    );
    return { player, plaintextFile };
  }
}
