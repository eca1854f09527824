import type { BriefQuestion } from '@saidso/contracts/brief';
import { type CoachResponse, MIN_ANSWER_DURATION_MS } from '@saidso/contracts/coach';

import { retryOnInvalidOutput } from '../agent/retry-invalid-output';
import { AppError, normalizeError } from '../errors/app-error';
import type { CapturedChunk } from '../recording/capture/captured-audio';
import type { Services } from '../services';

/** The user-facing texts of the transcription errors are about conversations. */
const ANSWER_CODE_BY_TRANSCRIPTION_CODE = new Map([
  ['empty_audio', 'answer_not_heard'],
  ['unsupported_language', 'answer_language_unsupported'],
]);

export interface ScoredAnswer extends CoachResponse {
  transcript: string;
}

interface SpokenAnswer {
  goal: string;
  question: BriefQuestion;
  audio: CapturedChunk;
}

/** Whether the recorded answer caused the error, so that a retry would fail too. */
export function isAnswerRejection({ code }: AppError): boolean {
  return [...ANSWER_CODE_BY_TRANSCRIPTION_CODE.values()].includes(code);
}

function throwAnswerError(cause: unknown): never {
  const { code, message } = normalizeError(cause);
  const answerCode = ANSWER_CODE_BY_TRANSCRIPTION_CODE.get(code);
  throw answerCode ? new AppError(answerCode, message, { cause }) : cause;
}

/** Transcribes and coaches an answer. A short or silent one rejects with `answer_not_heard`. */
export async function scoreAnswer(
  { agent, stores }: Services,
  { goal, question, audio }: SpokenAnswer,
  signal: AbortSignal,
): Promise<ScoredAnswer> {
  const durationMs = Math.round(audio.durationMs);
  if (durationMs < MIN_ANSWER_DURATION_MS) {
    const message = `durationMs is ${durationMs}; the minimum is ${MIN_ANSWER_DURATION_MS}`;
    throw new AppError('answer_not_heard', message);
  }
  const { speechLanguage, vocabulary } = await stores.settings.getSettings();
  const { language, segments } = await agent
    .transcribeAudio({ audio, language: speechLanguage ?? undefined, vocabulary }, { signal })
    .catch(throwAnswerError);
  const speechDurationMs = (segments.at(-1)?.endMs ?? 0) - (segments[0]?.startMs ?? 0);
  if (speechDurationMs <= 0) throw new AppError('answer_not_heard', 'The audio has no speech');

  const request = {
    goal,
    question: question.text,
    expectedPoints: question.expectedPoints.map(({ text }) => text),
    transcript: segments.map(({ text }) => text).join(' '),
    language,
    durationMs,
    speechDurationMs,
  };
  const response = await retryOnInvalidOutput(() => agent.coachAnswer(request, { signal }));
  return { ...response, transcript: request.transcript };
}
