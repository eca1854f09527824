import type { TranscribeQuery } from '@saidso/contracts/transcribe';

import type { VoiceEngine } from '../engines/speech/speech-engine';
import type { TaskOptions } from '../engines/workers/worker-protocol';
import { type FrameRange, sliceFrames } from './audio/sample-format';
import { findFinalizedFrame } from './find-finalized-frame';
import { findPhrases } from './find-phrases';
import { assignSpeakers } from './speakers/assign-speakers';
import type { VoiceProfile } from './speakers/voice-profile';
import { FILE_WINDOW_LIMITS, joinPhrases, type SpeechRange } from './speech-windows';

interface SegmentationOptions extends TaskOptions, Pick<TranscribeQuery, 'live' | 'continues'> {
  knownSpeakers: VoiceProfile[];
}

interface Segmentation {
  /** The speech before `finalizedFrame`, with one speaker in each window. */
  windows: SpeechRange[];
  /** The speech after `finalizedFrame`, which the next chunk will repeat. */
  openWindow: FrameRange | undefined;
  finalizedFrame: number;
  speakers: VoiceProfile[];
}

/** Finds who speaks when in one chunk. */
export async function segmentAudio(
  voice: VoiceEngine,
  samples: Float32Array,
  options: SegmentationOptions,
): Promise<Segmentation> {
  const probabilities = await voice.detectVoiceActivity(samples, options);
  const allPhrases = findPhrases(probabilities);
  const finalizedFrame = findFinalizedFrame(allPhrases, probabilities, options);
  const phrases = allPhrases.filter(({ end }) => end <= finalizedFrame);

  const phraseSamples = phrases.map((phrase) => sliceFrames(samples, phrase));
  const embeddings = await voice.embedVoices(phraseSamples, options);
  const { speakers, speakerIndexes } = assignSpeakers(
    phrases.map((phrase, index) => ({
      ...phrase,
      embedding: embeddings[index] ?? new Float32Array(),
    })),
    options.knownSpeakers,
  );
  const labelledPhrases = phrases.map((phrase, index) => ({
    ...phrase,
    speakerIndex: speakerIndexes[index],
  }));

  const windows = joinPhrases(labelledPhrases, probabilities, FILE_WINDOW_LIMITS);
  const hasOpenWindow = phrases.length < allPhrases.length;
  return {
    windows,
    openWindow: hasOpenWindow ? { start: finalizedFrame, end: probabilities.length } : undefined,
    finalizedFrame,
    speakers,
  };
}
