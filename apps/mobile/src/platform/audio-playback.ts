import type { AudioPlayback } from '@saidso/core/ports/audio-playback';
import { createAudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';

import { enterPlaybackMode } from './audio-mode';

const STATUS_INTERVAL_MS = 250;

export const audioPlayback: AudioPlayback = {
  // AVFoundation does not read Ogg on every iOS version that the app supports.
  canPlayFormat: (format) => format !== 'ogg' || Platform.OS !== 'ios',

  async createPlayer({ uri, startMs }, { onStatusChange, onEnd, onError }) {
    // Without `keepAudioSessionActive`, pausing deactivates the session under a running recorder.
    const player = createAudioPlayer(
      { uri },
      { updateInterval: STATUS_INTERVAL_MS, keepAudioSessionActive: true },
    );
    let hasStarted = false;
    const subscription = player.addListener('playbackStatusUpdate', (status) => {
      // A player reports itself paused while it loads and seeks.
      hasStarted ||= status.playing;
      if (status.error) {
        onError(status.error);
      } else if (status.didJustFinish) {
        subscription.remove();
        onEnd();
      } else if (hasStarted) {
        onStatusChange({
          isPlaying: status.playing,
          positionMs: startMs + status.currentTime * 1000,
        });
      }
    });
    let isReleased = false;
    return {
      async playFrom(positionMs) {
        const seconds = Math.max(0, positionMs - startMs) / 1000;
        await Promise.all([enterPlaybackMode(), player.seekTo(seconds, 0, 0)]);
        if (!isReleased) player.play();
      },
      setRate: (rate) => player.setPlaybackRate(rate, 'high'),
      release() {
        isReleased = true;
        subscription.remove();
        player.pause();
        // `remove` only unregisters the native player; `release` frees it.
        player.remove();
        player.release();
      },
    };
  },
};
