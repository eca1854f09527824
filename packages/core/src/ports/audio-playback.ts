import type { AudioFormat } from '../audio/audio-format';

/** A plaintext file that holds part of a conversation's audio. */
export interface AudioClip {
  uri: string;
  startMs: number;
}

/** Every position is an offset in the conversation, not in the clip. */
export interface PlaybackStatus {
  isPlaying: boolean;
  positionMs: number;
}

export interface PlayerListener {
  onStatusChange: (status: PlaybackStatus) => void;
  onEnd: () => void;
  onError: (message: string) => void;
}

export interface AudioPlayer {
  playFrom(positionMs: number): Promise<void>;
  /** Keeps the pitch. */
  setRate(rate: number): void;
  /** Stops the sound and the listener's calls. */
  release(): void;
}

export interface AudioPlayback {
  canPlayFormat(format: AudioFormat): boolean;
  createPlayer(clip: AudioClip, listener: PlayerListener): Promise<AudioPlayer>;
}
