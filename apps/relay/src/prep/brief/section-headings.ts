import type { EvidenceKind } from './evidence';

/** The built-in engine's sections, in order. */
export const HEADING_BY_KIND: Record<EvidenceKind, string> = {
  goal: 'Your goal',
  attendees: 'Who will be there',
  decision: 'Already decided',
  question: 'Open questions',
  task: 'Open tasks',
  insight: 'What was said',
  passage: 'From your files',
};
