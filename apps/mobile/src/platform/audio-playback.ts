import type {
  AudioClip,
  AudioPlayback,
  AudioPlayer,
  PlayerListener,
} from '@saidso/core/ports/audio-playback';
import type { AudioStatus } from 'expo-audio';
import { Platform } from 'react-native';

import { enterPlaybackMode } from './audio-mode';
import { acquireSharedPlayer, releaseSharedPlayer } from './shared-player';

class ClipPlayer implements AudioPlayer {
  /** The one whose clip is the source of the shared player. */
  private static activeInstance: ClipPlayer | undefined;

  private readonly player = acquireSharedPlayer();
  private readonly clip: AudioClip;
  private readonly listener: PlayerListener;
  private subscription: { remove(): void } | undefined;
  private phase: 'seeking' | 'starting' | 'started' = 'seeking';
  private rate = 1;

  constructor(clip: AudioClip, listener: PlayerListener) {
    this.clip = clip;
    this.listener = listener;
  }

  async playFrom(positionMs: number): Promise<void> {
    ClipPlayer.activeInstance?.interruptPlayback();
    this.attachClip();
    const seconds = Math.max(0, positionMs - this.clip.startMs) / 1000;
    await Promise.all([enterPlaybackMode(), this.player.seekTo(seconds, 0, 0)]);
    this.phase = 'starting';
    if (this.isActive()) this.player.play();
  }

  setRate(rate: number): void {
    this.rate = rate;
    if (this.isActive()) this.player.setPlaybackRate(rate, 'high');
  }

  release(): void {
    if (this.isActive()) this.detachClip();
    releaseSharedPlayer();
  }

  /** Pauses this clip because another session's is starting. */
  interruptPlayback(): void {
    this.detachClip();
    this.reportStatus(false, this.player.currentTime);
  }

  private isActive(): boolean {
    return ClipPlayer.activeInstance === this;
  }

  private attachClip(): void {
    ClipPlayer.activeInstance = this;
    this.phase = 'seeking';
    this.subscription = this.player.addListener('playbackStatusUpdate', (status) =>
      this.handleStatus(status),
    );
    this.player.replace({ uri: this.clip.uri });
    // iOS holds the pitch correction on the source.
    this.setRate(this.rate);
  }

  private detachClip(): void {
    ClipPlayer.activeInstance = undefined;
    this.subscription?.remove();
    // Even after the end, Android would otherwise start the next source before its seek.
    this.player.pause();
  }

  private reportStatus(isPlaying: boolean, seconds: number): void {
    this.listener.onStatusChange({ isPlaying, positionMs: this.clip.startMs + seconds * 1000 });
  }

  private handleStatus({ error, didJustFinish, playing, currentTime }: AudioStatus): void {
    if (error) {
      this.listener.onError(error);
      return;
    }
    // Until the seek resolves, a status may be the previous clip's.
    if (this.phase === 'seeking') return;
    // A player reports itself paused while it loads.
    if (playing) this.phase = 'started';
    if (didJustFinish) {
      this.detachClip();
      this.listener.onEnd();
    } else if (this.phase === 'started') {
      this.reportStatus(playing, currentTime);
    }
  }
}

export const audioPlayback: AudioPlayback = {
  // AVFoundation does not read Ogg on every iOS version that the app supports.
  canPlayFormat: (format) => format !== 'ogg' || Platform.OS !== 'ios',
  createPlayer: async (clip, listener) => new ClipPlayer(clip, listener),
};
