import type { ExtractiveModels } from '../../engines/classifier/load-models';
import { analyseConversation } from '../analyse-conversation';
import { createExtractiveDrafter } from './extractive-drafter';

/** Has a decision, a figure and a deadline, so that every step of the analysis runs. */
const WARM_UP_TEXT =
  "We decided to raise the budget to forty thousand dollars. I'll send the contract by Friday. ";

/** V8 compiles a function or a regular expression to machine code only after repeated use. */
const REPETITION_COUNT = 10;

/** Initialises the date parser, the number formats and the compiled code before the first request. */
export async function warmUpAnalysis(models: ExtractiveModels): Promise<void> {
  const text = WARM_UP_TEXT.repeat(REPETITION_COUNT);
  const segments = [{ id: 'warm-up', speaker: null, startMs: 0, endMs: 0, text }];
  await analyseConversation(
    { segments, noteStyle: 'general', recordingDate: '2000-01-03', language: 'en' },
    await createExtractiveDrafter(segments, models),
  );
}
