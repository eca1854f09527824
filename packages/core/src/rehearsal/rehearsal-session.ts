import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { Brief, StoredQuestion } from '../briefs/brief';
import { AppError, assertNotAborted, normalizeError } from '../errors/app-error';
import { AudioCapture } from '../recording/capture/audio-capture';
import type { CapturedChunk } from '../recording/capture/captured-audio';
import type { Services } from '../services';
import { isAnswerRejection, scoreAnswer, type ScoredAnswer } from './score-answer';

export const MAX_ANSWER_DURATION_MS = 180_000;

export type RehearsalStep =
  | { phase: 'asking'; error?: AppError }
  | { phase: 'permission_denied' }
  | { phase: 'recording'; capture: AudioCapture }
  | { phase: 'scoring' }
  /** `audio` is in memory only, so that the answer need not be spoken again. */
  | { phase: 'scoring_failed'; error: AppError; audio: CapturedChunk }
  | { phase: 'coached'; answer: ScoredAnswer };

interface RehearsalState {
  /** Equals the number of questions once the run has ended. */
  questionIndex: number;
  step: RehearsalStep;
}

async function readAndDeleteAudio(capture: AudioCapture): Promise<CapturedChunk> {
  try {
    await capture.stopCapture();
    const { durationMs } = await capture.audio.scanParts();
    return await capture.audio.readChunk(0, durationMs);
  } finally {
    await capture.audio.deleteParts();
  }
}

/** One run through a brief's questions. Its methods report failures in `state`, and never reject. */
export class RehearsalSession {
  readonly runId: string;
  readonly questions: StoredQuestion[];
  readonly state = createStore<RehearsalState>(() => ({
    questionIndex: 0,
    step: { phase: 'asking' },
  }));

  private readonly services: Services;
  private readonly brief: Brief;
  private readonly mutex = new Mutex();
  private controller = new AbortController();

  constructor(services: Services, brief: Brief, questions: StoredQuestion[]) {
    this.services = services;
    this.brief = brief;
    this.questions = questions;
    this.runId = services.device.cryptography.generateUuid();
  }

  startAnswer(): Promise<void> {
    return this.runTransition(async (step) => {
      if (step.phase !== 'asking') return step;
      const { device, recorder } = this.services;
      if (recorder.state.getState().session) {
        throw new AppError('recording_in_progress', 'A conversation is being recorded');
      }
      if (!(await device.microphone.requestPermission())) return { phase: 'permission_denied' };
      await device.speechSynthesizer.stopSpeaking();

      const capture = new AudioCapture(device, { allowsBackground: false });
      await capture.startCapture();
      capture.state.subscribe(({ elapsedMs }) => {
        if (elapsedMs >= MAX_ANSWER_DURATION_MS) void this.finishAnswer();
      });
      return { phase: 'recording', capture };
    });
  }

  finishAnswer(): Promise<void> {
    return this.runTransition(async (step, question) =>
      step.phase === 'recording'
        ? this.scoreAudio(question, await readAndDeleteAudio(step.capture))
        : step,
    );
  }

  retryScoring(): Promise<void> {
    return this.runTransition(async (step, question) =>
      step.phase === 'scoring_failed' ? this.scoreAudio(question, step.audio) : step,
    );
  }

  /** Discards any answer in progress and releases the microphone. The screen calls it on leaving. */
  resetQuestion(): Promise<void> {
    return this.moveToQuestion(this.state.getState().questionIndex);
  }

  /** Skips the question if it has no answer. */
  advanceQuestion(): Promise<void> {
    return this.moveToQuestion(
      Math.min(this.state.getState().questionIndex + 1, this.questions.length),
    );
  }

  endRun(): Promise<void> {
    return this.moveToQuestion(this.questions.length);
  }

  private moveToQuestion(questionIndex: number): Promise<void> {
    this.controller.abort();
    return this.runTransition(async (step) => {
      this.controller = new AbortController();
      this.state.setState({ questionIndex, step: { phase: 'asking' } });
      if (step.phase === 'recording') await readAndDeleteAudio(step.capture);
      return { phase: 'asking' };
    });
  }

  private runTransition(
    transition: (step: RehearsalStep, question: StoredQuestion) => Promise<RehearsalStep>,
  ): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { questionIndex, step } = this.state.getState();
      const question = this.questions[questionIndex];
      if (!question) return;
      try {
        this.state.setState({ step: await transition(step, question) });
      } catch (error) {
        this.state.setState({ step: { phase: 'asking', error: normalizeError(error) } });
      }
    });
  }

  private async scoreAudio(question: StoredQuestion, audio: CapturedChunk): Promise<RehearsalStep> {
    const { device, stores } = this.services;
    const { signal } = this.controller;
    this.state.setState({ step: { phase: 'scoring' } });
    try {
      const answer = await scoreAnswer(
        this.services,
        { goal: this.brief.goal, question, audio },
        signal,
      );
      assertNotAborted(signal);
      await stores.rehearsals.saveAnswer(this.brief.id, {
        ...answer,
        runId: this.runId,
        questionId: question.id,
        createdAt: device.clock.getCurrentTime(),
      });
      return { phase: 'coached', answer };
    } catch (cause) {
      if (signal.aborted) return { phase: 'asking' };
      const error = normalizeError(cause);
      return isAnswerRejection(error)
        ? { phase: 'asking', error }
        : { phase: 'scoring_failed', error, audio };
    }
  }
}
