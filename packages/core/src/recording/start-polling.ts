import { type AppError, normalizeError } from '../errors/app-error';
import type { Clock } from '../ports/clock';

interface PollingOptions {
  /** Resolves with the delay before the next step, in milliseconds. */
  runStep: (signal: AbortSignal) => Promise<number>;
  /** Returns the delay before the next step, in milliseconds. */
  handleError: (error: AppError) => number;
}

/** Aborts the running step, and resolves once that step has settled. */
export type StopPolling = () => Promise<void>;

/** Runs steps one after another, so a slow step delays the next one and no backlog forms. */
export function startPolling(clock: Clock, { runStep, handleError }: PollingOptions): StopPolling {
  const controller = new AbortController();
  const { signal } = controller;
  let cancelTimer: (() => void) | undefined;

  async function runAndReschedule(): Promise<void> {
    const delayMs = await runStep(signal).catch((error: unknown) =>
      signal.aborted ? 0 : handleError(normalizeError(error)),
    );
    if (signal.aborted) return;
    cancelTimer = clock.scheduleCallback(delayMs, () => {
      stepPromise = runAndReschedule();
    });
  }
  let stepPromise = runAndReschedule();

  return () => {
    controller.abort();
    cancelTimer?.();
    return stepPromise;
  };
}
