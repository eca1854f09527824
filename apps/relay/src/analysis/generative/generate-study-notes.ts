import type { Segment } from '../drafter';
import { EvidenceIndex } from '../insights/evidence-index';
import { filterSupportedClaims } from '../insights/verify-drafts';
import type { StudyNotes } from '../notes/note-schemas';
import type { PromptRunner } from './prompt-runner';
import { STUDY_PROMPT } from './prompts';
import { formatTranscriptLines } from './split-input';

/** Drops the points and definitions that the transcript does not support. */
export async function generateStudyNotes(
  runner: PromptRunner,
  segments: readonly Segment[],
): Promise<StudyNotes> {
  const parts = await runner.runPromptInParts(STUDY_PROMPT, formatTranscriptLines(segments));
  const evidenceIndex = new EvidenceIndex(segments);
  const sections = parts
    .flatMap((part) => part.sections)
    .map(({ heading, points }) => ({
      heading,
      points: filterSupportedClaims(points, evidenceIndex),
    }));
  const definitionClaims = parts
    .flatMap((part) => part.definitions)
    .map(({ definition, ...claim }) => ({ ...claim, text: definition }));
  const definitions = filterSupportedClaims(definitionClaims, evidenceIndex).map(
    ({ segmentIndex, term, text }) => ({ segmentIndex, term, definition: text }),
  );
  return { sections, definitions, reviewQuestions: parts.flatMap((part) => part.reviewQuestions) };
}
