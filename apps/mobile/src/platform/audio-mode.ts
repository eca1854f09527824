import { type AudioMode, setAudioModeAsync } from 'expo-audio';

const PLAYBACK_MODE: Partial<AudioMode> = {
  playsInSilentMode: true,
  interruptionMode: 'doNotMix',
  shouldPlayInBackground: true,
};

/** The mode is global, and one that omits `allowsRecording` stops every iOS recorder. */
let isRecordingMode = false;

export function isRecordingModeActive(): boolean {
  return isRecordingMode;
}

export async function enterRecordingMode(allowsBackgroundRecording: boolean): Promise<void> {
  isRecordingMode = true;
  await setAudioModeAsync({
    playsInSilentMode: true,
    // Another app's sound would interrupt an exclusive session.
    interruptionMode: 'mixWithOthers',
    allowsRecording: true,
    allowsBackgroundRecording,
  });
}

export async function exitRecordingMode(): Promise<void> {
  isRecordingMode = false;
  // The session is still active, so an exclusive mode would interrupt other apps' sound.
  await setAudioModeAsync({ ...PLAYBACK_MODE, interruptionMode: 'mixWithOthers' });
}

/** Does nothing during a recording, whose mode also allows playback. */
export async function enterPlaybackMode(): Promise<void> {
  if (!isRecordingMode) await setAudioModeAsync(PLAYBACK_MODE);
}
