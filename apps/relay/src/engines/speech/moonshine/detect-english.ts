import type { WindowTranscript } from './moonshine-tasks';

// Surprisal is the negative log-probability, in nats.
const MAX_SURPRISAL_PER_TOKEN = 0.5;
/** Keeps a short upload with one unclear word from being refused. */
const SURPRISAL_ALLOWANCE = 2;
/** The model is confident inside a loop, although it has recognized nothing. */
const LOOP_SURPRISAL_PER_TOKEN = 0.7;

/** Moonshine turns other languages into fluent English, but with far less probable tokens. */
export function isEnglishSpeech(transcripts: WindowTranscript[]): boolean {
  let excessSurprisal = 0;
  for (const { tokenCount, logProbability, hasLooped } of transcripts) {
    const surprisal = Math.max(
      -logProbability,
      hasLooped ? tokenCount * LOOP_SURPRISAL_PER_TOKEN : 0,
    );
    excessSurprisal += surprisal - tokenCount * MAX_SURPRISAL_PER_TOKEN;
  }
  return excessSurprisal <= SURPRISAL_ALLOWANCE;
}
