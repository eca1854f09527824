import type { AudioFormat } from '@saidso/core/audio/audio-format';
import type {
  AudioClip,
  AudioPlayback,
  AudioPlayer,
  PlaybackStatus,
  PlayerListener,
} from '@saidso/core/ports/audio-playback';

/** Its fields describe the player that was started last. */
export class FakeAudioPlayback implements AudioPlayback {
  unplayableFormats: AudioFormat[] = [];
  status: PlaybackStatus = { isPlaying: false, positionMs: 0 };
  rate = 1;
  clip: AudioClip | undefined;
  listener: PlayerListener | undefined;

  canPlayFormat(format: AudioFormat) {
    return !this.unplayableFormats.includes(format);
  }

  async createPlayer(clip: AudioClip, listener: PlayerListener): Promise<AudioPlayer> {
    return {
      playFrom: async (positionMs) => {
        Object.assign(this, { clip, listener, status: { isPlaying: true, positionMs } });
        listener.onStatusChange(this.status);
      },
      setRate: (rate) => void (this.rate = rate),
      release: () => {
        if (this.clip === clip) this.status = { ...this.status, isPlaying: false };
      },
    };
  }
}
