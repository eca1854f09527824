import type { Engine } from '../engine';
import type { TaskOptions } from '../workers/worker-protocol';

export const VOICE_EMBEDDING_SIZE = 256;

export interface RecognitionOptions extends TaskOptions {
  /** An ISO 639 code, or `undefined` to detect the language. */
  language: string | undefined;
  /** Names and jargon to prefer. An engine that cannot be biased ignores them. */
  vocabulary: string[];
  /** The speech in the conversation's earlier chunks, which supports the same language. */
  precedingSpeechSeconds?: number;
  reportProgress: (fraction: number) => void;
}

export interface Recognition {
  /** The ISO 639 code of the one language in which all windows were transcribed. */
  language: string;
  /** The text of each window, in order; empty for a window without words. */
  texts: string[];
}

/** Turns speech into text. Voice activity, times and speakers are the caller's concern. */
export interface SpeechEngine extends Engine {
  /**
   * `windows` holds one or more utterances of 16 kHz mono samples, each under 30 s.
   * Rejects with `unsupported_language` if it detects a language that the model lacks.
   */
  recognizeSpeech(windows: Float32Array[], options: RecognitionOptions): Promise<Recognition>;
}

/** The language-independent models, which run on the relay with every `SpeechEngine`. */
export interface VoiceEngine extends Engine {
  /** Returns the speech probability of each frame of `FRAME_SAMPLE_COUNT` samples. */
  detectVoiceActivity(samples: Float32Array, options: TaskOptions): Promise<Float32Array>;
  /** Returns a non-negative unit vector of `VOICE_EMBEDDING_SIZE` values for each short phrase. */
  embedVoices(phrases: Float32Array[], options: TaskOptions): Promise<Float32Array[]>;
}

export interface SpeechEngines {
  speech: SpeechEngine;
  voice: VoiceEngine;
}
