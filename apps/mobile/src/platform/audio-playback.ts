import type { AudioPlayback } from '@saidso/core/ports/audio-playback';
import { createAudioPlayer } from 'expo-audio';

const STATUS_INTERVAL_MS = 250;

export const audioPlayback: AudioPlayback = {
  async createPlayer(uri, onStatusChange) {
    // Without `keepAudioSessionActive`, pausing deactivates the session under a running recorder.
    const player = createAudioPlayer(
      { uri },
      { updateInterval: STATUS_INTERVAL_MS, keepAudioSessionActive: true },
    );
    const subscription = player.addListener('playbackStatusUpdate', (status) =>
      onStatusChange({ isPlaying: status.playing, positionMs: status.currentTime * 1000 }),
    );
    return {
      async playFrom(positionMs) {
        await player.seekTo(positionMs / 1000, 0, 0);
        player.play();
      },
      pause: () => player.pause(),
      release() {
        subscription.remove();
        player.pause();
        player.remove();
      },
    };
  },
};
