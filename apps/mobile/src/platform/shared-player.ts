import { type AudioPlayer, createAudioPlayer } from 'expo-audio';

import { isRecordingModeActive } from './audio-mode';

const STATUS_INTERVAL_MS = 250;

/** Anyone can read the lock screen, so it does not name the conversation. */
const LOCK_SCREEN_METADATA = { title: 'Saidso' };

let sharedPlayer: AudioPlayer | undefined;
let referenceCount = 0;

function createSharedPlayer(): AudioPlayer {
  // Without `keepAudioSessionActive`, pausing deactivates the session under a running recorder.
  const player = createAudioPlayer(null, {
    updateInterval: STATUS_INTERVAL_MS,
    keepAudioSessionActive: true,
  });
  if (!isRecordingModeActive()) {
    // `isLiveStream` disables the system's scrubber, which would span only the current clip.
    player.setActiveForLockScreen(true, LOCK_SCREEN_METADATA, { isLiveStream: true });
  }
  return player;
}

/**
 * All loaded clips share one native player, because the lock-screen controls and Android's
 * foreground service belong to a player, and that service cannot restart in the background.
 */
export function acquireSharedPlayer(): AudioPlayer {
  sharedPlayer ??= createSharedPlayer();
  referenceCount += 1;
  return sharedPlayer;
}

/** The last release frees the player, which removes the lock-screen controls. */
export function releaseSharedPlayer(): void {
  referenceCount -= 1;
  if (referenceCount > 0) return;
  // `remove` only unregisters the native player; `release` frees it.
  sharedPlayer?.remove();
  sharedPlayer?.release();
  sharedPlayer = undefined;
}
