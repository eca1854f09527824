import type { TranscribeQuery, TranscribeResponse } from '@saidso/contracts/transcribe';

import type { SpeechEngines } from '../engines/speech/speech-engine';
import type { TaskOptions } from '../engines/workers/worker-protocol';
import type { JobContext } from '../job-context';
import { RelayError } from '../relay-error';
import { decodeAudio } from './audio/decode-audio';
import {
  convertSecondsToFrames,
  FRAME_MS,
  FRAME_SAMPLE_COUNT,
  SAMPLE_RATE,
} from './audio/sample-format';
import { findSpeechWindows, MIN_PAUSE_FRAMES, PADDING_FRAMES } from './speech-windows';

const MAX_FILE_WINDOW_FRAMES = convertSecondsToFrames(20);
const MAX_LIVE_WINDOW_FRAMES = convertSecondsToFrames(7);

export interface TranscriptionRequest extends TranscribeQuery {
  file: Buffer;
  vocabulary: string[];
  speakerState: string | undefined;
}

export async function transcribeAudio(
  { speech, voice }: SpeechEngines,
  { file, language, live, continues, vocabulary }: TranscriptionRequest,
  { signal, emitEvent }: JobContext,
): Promise<TranscribeResponse> {
  const { model, languages } = speech.getStatus();
  if (language !== undefined && !languages.includes(language) && !languages.includes('*')) {
    throw new RelayError('unsupported_language', `${model} does not support language=${language}`);
  }
  const taskOptions: TaskOptions = { priority: live ? 'live' : 'file', signal };
  const samples = await decodeAudio(file, signal);
  const durationMs = Math.ceil((samples.length * 1000) / SAMPLE_RATE);
  const probabilities = await voice.detectVoiceActivity(samples, taskOptions);
  const windows = findSpeechWindows(
    probabilities,
    live ? MAX_LIVE_WINDOW_FRAMES : MAX_FILE_WINDOW_FRAMES,
  );

  const lastWindow = windows.at(-1);
  const pauseStart = probabilities.length - MIN_PAUSE_FRAMES;
  const isOpen = lastWindow !== undefined && lastWindow.end - PADDING_FRAMES > pauseStart;
  const boundary = isOpen ? lastWindow.start : Math.max(lastWindow?.end ?? 0, pauseStart);
  const finalizedFrame = live || (continues && boundary > 0) ? boundary : probabilities.length;
  const finalWindows = windows.filter(({ end }) => end <= finalizedFrame);

  const windowSamples = (live ? windows : finalWindows).map(({ start, end }) =>
    samples.subarray(start * FRAME_SAMPLE_COUNT, end * FRAME_SAMPLE_COUNT),
  );
  const recognition =
    windowSamples.length === 0
      ? { language: language ?? 'en', texts: [] }
      : await speech.recognizeSpeech(windowSamples, {
          ...taskOptions,
          language,
          vocabulary,
          reportProgress: (fraction) => emitEvent({ event: 'progress', fraction }),
        });
  const segments = finalWindows.map(({ start, end }, index) => ({
    startMs: start * FRAME_MS,
    endMs: Math.min(durationMs, end * FRAME_MS),
    speaker: null,
    text: recognition.texts[index] ?? '',
  }));
  return {
    model,
    language: recognition.language,
    durationMs,
    segments: segments.filter(({ text }) => text !== ''),
    partial: live ? recognition.texts.slice(finalWindows.length).join(' ') : undefined,
    finalizedMs: live || continues ? Math.min(durationMs, finalizedFrame * FRAME_MS) : undefined,
  };
}
