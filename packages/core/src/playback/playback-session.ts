import { createStore } from 'zustand/vanilla';

import { AppError } from '../errors/app-error';
import type { PlaybackStatus } from '../ports/audio-playback';
import type { ProcessingServices } from '../services';
import { ClipLoader, type LoadedClip } from './clip-loader';

/** The first clip is short because the user waits for it. */
const FIRST_CLIP_MS = 15_000;
const LATER_CLIP_MS = 90_000;
const PRELOAD_LEAD_MS = 10_000;

interface PlaybackState extends PlaybackStatus {
  rate: number;
}

/** Plays one conversation as a sequence of clips. No plaintext audio exists after `pause`. */
export class PlaybackSession {
  readonly state = createStore<PlaybackState>(() => ({ isPlaying: false, positionMs: 0, rate: 1 }));

  private readonly loader: ClipLoader;
  private readonly onError: (error: unknown) => void;
  /** The playing clip, then the preloaded one. */
  private clips: LoadedClip[] = [];
  /** Incremented by each command, which makes the work queued before it obsolete. */
  private generation = 0;
  private cuedMs: number | undefined;
  private lastOperation = Promise.resolve();

  constructor(
    services: ProcessingServices,
    conversationId: string,
    onError: (error: unknown) => void,
  ) {
    this.loader = new ClipLoader(services, conversationId);
    this.onError = onError;
  }

  playFrom(positionMs: number): Promise<void> {
    this.resetPlayback({ isPlaying: true, positionMs });
    return this.enqueueOperation(async () => {
      await this.loadClip(positionMs, FIRST_CLIP_MS);
      await this.startClip(positionMs);
    });
  }

  pause(): Promise<void> {
    this.resetPlayback({ isPlaying: false });
    return this.lastOperation;
  }

  async seekTo(positionMs: number): Promise<void> {
    if (this.state.getState().isPlaying) await this.playFrom(positionMs);
    else this.resetPlayback({ positionMs });
  }

  /** Seeks only if `positionMs` differs from the previous cue, so a repeated call changes nothing. */
  async cuePosition(positionMs: number): Promise<void> {
    if (positionMs === this.cuedMs) return;
    this.cuedMs = positionMs;
    await this.seekTo(positionMs);
  }

  setRate(rate: number): void {
    this.state.setState({ rate });
    this.clips[0]?.player.setRate(rate);
  }

  /** Pauses and closes the stored audio. A later `playFrom` opens it again. */
  async releaseAudio(): Promise<void> {
    await this.pause();
    this.loader.close();
  }

  private resetPlayback(status: Partial<PlaybackStatus>): void {
    this.generation += 1;
    const unloading = Promise.allSettled(this.clips.splice(0).map((clip) => clip.unload()));
    this.lastOperation = Promise.all([this.lastOperation, unloading]).then(() => {});
    this.state.setState(status);
  }

  /** Runs operations one at a time, and skips those that a later command made obsolete. */
  private enqueueOperation(operation: () => Promise<void>): Promise<void> {
    const { generation } = this;
    this.lastOperation = this.lastOperation
      .then(() => (generation === this.generation ? operation() : undefined))
      .catch((error: unknown) => {
        if (generation === this.generation) this.handleError(error);
      });
    return this.lastOperation;
  }

  private async loadClip(startMs: number, minDurationMs: number): Promise<void> {
    const { generation } = this;
    const clip = await this.loader.loadClip(startMs, minDurationMs, {
      onStatusChange: (status) => this.handleStatus(status),
      onEnd: () => void this.enqueueOperation(() => this.playNextClip()),
      onError: (message) => this.handleError(new AppError('playback_failed', message)),
    });
    if (generation === this.generation) this.clips.push(clip);
    else await clip.unload();
  }

  private async startClip(positionMs: number): Promise<void> {
    const player = this.clips[0]?.player;
    player?.setRate(this.state.getState().rate);
    await player?.playFrom(positionMs);
  }

  private async preloadNextClip(): Promise<void> {
    const [clip, nextClip] = this.clips;
    if (!clip || clip.isLast || nextClip) return;
    // The extra millisecond keeps a rounding error from repeating the clip's last packet.
    await this.loadClip(clip.endMs + 1, LATER_CLIP_MS);
  }

  private async playNextClip(): Promise<void> {
    await this.preloadNextClip();
    const endedClip = this.clips.shift();
    if (!endedClip) return;
    if (endedClip.isLast) this.state.setState({ isPlaying: false, positionMs: 0 });
    await Promise.all([this.startClip(endedClip.endMs), endedClip.unload()]);
  }

  private handleStatus(status: PlaybackStatus): void {
    this.state.setState(status);
    const remainingMs = (this.clips[0]?.endMs ?? Infinity) - status.positionMs;
    if (remainingMs < PRELOAD_LEAD_MS) void this.enqueueOperation(() => this.preloadNextClip());
  }

  private handleError(error: unknown): void {
    this.resetPlayback({ isPlaying: false });
    this.onError(error);
  }
}
