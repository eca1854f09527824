import {
  type TranscribeQuery,
  type TranscribeResponse,
  UNDETERMINED_LANGUAGE,
} from '@saidso/contracts/transcribe';

import type {
  Recognition,
  RecognitionOptions,
  SpeechEngine,
  SpeechEngines,
} from '../engines/speech/speech-engine';
import type { JobContext } from '../job-context';
import { RelayError } from '../relay-error';
import { decodeAudio } from './audio/decode-audio';
import { FRAME_MS, SAMPLE_RATE, sliceFrames } from './audio/sample-format';
import { segmentAudio } from './segment-audio';
import { decodeSpeakerState, encodeSpeakerState } from './speakers/speaker-state';
import { padWindows } from './speech-windows';
import { applyVocabularySpelling } from './vocabulary';

/** Playback from a segment's start must include the onset of its first word. */
const SEGMENT_PADDING_FRAMES = 2;

interface TranscriptionRequest extends TranscribeQuery {
  file: Buffer;
  vocabulary: string[];
  speakerState: string | undefined;
}

/** Returns `undefined` if the engine is to detect the language. */
function resolveLanguage(speech: SpeechEngine, language: string | undefined): string | undefined {
  if (language === undefined || language === UNDETERMINED_LANGUAGE) return undefined;
  const { model, languages } = speech.getStatus();
  if (languages.includes(language) || languages.includes('*')) return language;
  throw new RelayError(
    'unsupported_language',
    `${model} does not support language=${language}; set SPEECH_MODEL to a model that does`,
  );
}

async function recognizeSpeech(
  speech: SpeechEngine,
  windows: Float32Array[],
  options: RecognitionOptions,
): Promise<Recognition> {
  if (windows.length === 0)
    return { language: options.language ?? UNDETERMINED_LANGUAGE, texts: [] };
  const { language, texts } = await speech.recognizeSpeech(windows, options);
  return {
    language,
    texts: texts.map((text) => applyVocabularySpelling(text, options.vocabulary)),
  };
}

export async function transcribeAudio(
  { speech, voice }: SpeechEngines,
  request: TranscriptionRequest,
  { signal, emitEvent }: JobContext,
): Promise<TranscribeResponse> {
  const { live, continues, vocabulary } = request;
  const priority = live ? 'live' : 'file';
  const language = resolveLanguage(speech, request.language);
  const knownSpeakers = decodeSpeakerState(request.speakerState);
  const samples = await decodeAudio(request.file, signal);
  samples.fill(0, 0, ((request.skipMs ?? 0) * SAMPLE_RATE) / 1000);

  const { windows, openWindow, finalizedFrame, speakers } = await segmentAudio(voice, samples, {
    priority,
    signal,
    live,
    continues,
    knownSpeakers,
  });
  const paddedWindows = padWindows(windows, finalizedFrame);
  const recognizedWindows = live && openWindow ? [...paddedWindows, openWindow] : paddedWindows;
  const windowSamples = recognizedWindows.map((window) => sliceFrames(samples, window));
  const recognition = await recognizeSpeech(speech, windowSamples, {
    priority,
    signal,
    language,
    vocabulary,
    precedingSpeechSeconds: knownSpeakers.reduce((sum, { seconds }) => sum + seconds, 0),
    reportProgress: (fraction) => emitEvent({ event: 'progress', fraction }),
  });

  const durationMs = Math.ceil((samples.length * 1000) / SAMPLE_RATE);
  const convertFrameToMs = (frame: number): number => Math.min(frame * FRAME_MS, durationMs);
  const segments = padWindows(windows, finalizedFrame, SEGMENT_PADDING_FRAMES).map(
    ({ start, end, speakerIndex = 0 }, index) => ({
      startMs: convertFrameToMs(start),
      endMs: convertFrameToMs(end),
      speaker: `Speaker ${speakerIndex + 1}`,
      text: recognition.texts[index] ?? '',
    }),
  );
  return {
    model: speech.getStatus().model,
    language: recognition.language,
    durationMs,
    segments: segments.filter(({ text }) => text !== ''),
    partial: live ? (recognition.texts[windows.length] ?? '') : undefined,
    finalizedMs: live || continues ? convertFrameToMs(finalizedFrame) : undefined,
    speakerState: encodeSpeakerState(speakers),
  };
}
