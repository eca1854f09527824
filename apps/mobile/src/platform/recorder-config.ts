import { CAPTURE_SAMPLE_RATE, type CaptureFormat } from '@saidso/core/ports/microphone';
import {
  AudioQuality,
  IOSOutputFormat,
  type RecordingOptions,
  type RecordingOptionsAndroid,
  type RecordingOptionsIos,
} from 'expo-audio';
import { Platform } from 'react-native';

interface RecorderConfig {
  format: CaptureFormat;
  /** The subdirectory of the document directory in which expo-audio creates its files. */
  directory: string;
  /** The native constructor takes the platform's options merged into the common ones. */
  nativeOptions: Partial<RecordingOptions> & (RecordingOptionsIos | RecordingOptionsAndroid);
}

const COMMON_OPTIONS = {
  // The system may empty the default directory, the cache, before a recording is recovered.
  directory: 'document',
  sampleRate: CAPTURE_SAMPLE_RATE,
  numberOfChannels: 1,
  isMeteringEnabled: true,
} as const;

const PCM_BIT_DEPTH = 16;

const IOS_CONFIG: RecorderConfig = {
  format: 'wav',
  directory: 'ExpoAudio',
  nativeOptions: {
    ...COMMON_OPTIONS,
    extension: '.wav',
    bitRate: CAPTURE_SAMPLE_RATE * PCM_BIT_DEPTH,
    outputFormat: IOSOutputFormat.LINEARPCM,
    audioQuality: AudioQuality.MAX,
    linearPCMBitDepth: PCM_BIT_DEPTH,
    linearPCMIsBigEndian: false,
    linearPCMIsFloat: false,
  },
};

const ANDROID_CONFIG: RecorderConfig = {
  format: 'aac',
  directory: 'Audio',
  nativeOptions: {
    ...COMMON_OPTIONS,
    extension: '.aac',
    bitRate: 48_000,
    outputFormat: 'aac_adts',
    audioEncoder: 'aac',
  },
};

export const RECORDER_CONFIG = Platform.OS === 'ios' ? IOS_CONFIG : ANDROID_CONFIG;
