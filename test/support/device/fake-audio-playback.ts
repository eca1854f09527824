import type { AudioPlayback, AudioPlayer, PlaybackStatus } from '@saidso/core/ports/audio-playback';

export class FakeAudioPlayback implements AudioPlayback {
  uri: string | undefined;
  status: PlaybackStatus = { isPlaying: false, positionMs: 0 };

  async createPlayer(
    uri: string,
    onStatusChange: (status: PlaybackStatus) => void,
  ): Promise<AudioPlayer> {
    this.uri = uri;
    const updateStatus = (changes: Partial<PlaybackStatus>) => {
      this.status = { ...this.status, ...changes };
      onStatusChange(this.status);
    };
    return {
      playFrom: async (positionMs) => updateStatus({ isPlaying: true, positionMs }),
      pause: () => updateStatus({ isPlaying: false }),
      release: () => updateStatus({ isPlaying: false }),
    };
  }
}
