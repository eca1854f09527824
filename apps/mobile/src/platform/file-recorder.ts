import {
  type FileRecorder,
  type FileRecorderOptions,
  type FileRecorderStatus,
  SILENCE_DECIBELS,
} from '@saidso/core/ports/microphone';
import { AudioModule, type AudioRecorder, type RecordingStatus } from 'expo-audio';
import { Paths } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

import { enterRecordingMode, exitRecordingMode, isRecordingModeActive } from './audio-mode';
import { fileSystem } from './file-system';
import { RECORDER_CONFIG } from './recorder-config';

const KEEP_AWAKE_TAG = 'recording';

function getRelativePath(uri: string): string {
  return `${RECORDER_CONFIG.directory}/${Paths.basename(uri)}`;
}

/** On Android, only the notification's Stop button ends a recording without an error. */
function getFinalState({ hasError }: RecordingStatus): FileRecorderStatus['state'] {
  return Platform.OS === 'android' && !hasError ? 'stopped' : 'interrupted';
}

/**
 * iOS sends no event for a call, and its `getStatus` can still report a running recorder. Android
 * clears `isRecording` just before the event for its Stop button, so only that event counts there.
 */
function getPolledState(recorder: AudioRecorder): FileRecorderStatus['state'] {
  return Platform.OS === 'ios' && !recorder.isRecording ? 'interrupted' : 'recording';
}

/** Ignores failures: the file is readable whether or not the recorder closed it. */
async function releaseRecorder(recorder: AudioRecorder): Promise<void> {
  await recorder.stop().catch(() => {});
  // Android unbinds its service only if the recorder is released before the mode changes.
  recorder.release();
  await Promise.allSettled([exitRecordingMode(), deactivateKeepAwake(KEEP_AWAKE_TAG)]);
}

export async function startFileRecorder({
  allowsBackground,
  onStateChange,
}: FileRecorderOptions): Promise<FileRecorder> {
  if (isRecordingModeActive()) throw new Error('Another recorder is running');
  const recorder = new AudioModule.AudioRecorder(RECORDER_CONFIG.nativeOptions);
  try {
    await enterRecordingMode(allowsBackground);
    if (!allowsBackground) await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
    await recorder.prepareToRecordAsync();
    recorder.record();
    // The iOS module discards the result of `AVAudioRecorder.record`.
    if (!recorder.isRecording || !recorder.uri) throw new Error('record() did not start recording');
  } catch (error) {
    const { uri } = recorder;
    await releaseRecorder(recorder);
    if (uri) await fileSystem.deleteFile(getRelativePath(uri));
    throw error;
  }

  let finalState: FileRecorderStatus['state'] | undefined;
  const subscription = recorder.addListener('recordingStatusUpdate', (status) => {
    finalState = getFinalState(status);
    onStateChange();
  });

  return {
    path: getRelativePath(recorder.uri),
    getStatus: () => ({
      state: finalState ?? getPolledState(recorder),
      durationMs: recorder.currentTime * 1000 || 0,
      decibels: recorder.getStatus().metering ?? SILENCE_DECIBELS,
    }),
    async stop() {
      subscription.remove();
      await releaseRecorder(recorder);
    },
  };
}
