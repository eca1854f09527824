import type { BriefRequest, Refinement } from '@saidso/contracts/brief';

import type { EmbeddingModel } from '../../engines/embedding-model';
import { RelayError } from '../../relay-error';
import { listFormEvidence, type RankedEvidence } from './evidence';
import { filterByTopic } from './match-topic';
import { hasOperation, listTopics, parseInstruction } from './parse-instruction';
import { rankEvidence } from './rank-evidence';
import { selectEvidence } from './select-evidence';

const SHORTEN_FACTOR = 0.55;
const ADDED_POINT_COUNT = 6;
const MAX_FOCUSED_POINT_COUNT = 10;

/** Applies an instruction to the previous version's points. The goal always stays. */
export async function refineSelection(
  embedding: EmbeddingModel,
  request: BriefRequest,
  { instruction, earlierInstructions, previousVersion }: Refinement,
  signal: AbortSignal,
): Promise<RankedEvidence[]> {
  const operations = parseInstruction(instruction);
  if (!operations) {
    const message =
      'The built-in engine can shorten, lengthen, focus or exclude; set LANGUAGE_MODEL for other instructions';
    throw new RelayError('unsupported_instruction', message);
  }
  const focusTopics = listTopics(operations, 'focus');
  const formEvidence = listFormEvidence(request);
  const goals = formEvidence.filter(({ kind }) => kind === 'goal');
  let candidates = [
    ...formEvidence.filter(({ kind }) => kind !== 'goal'),
    ...(await rankEvidence(embedding, request, focusTopics.join('\n'), signal)),
  ];

  const previousTexts = new Set(
    previousVersion.sections.flatMap(({ points }) => points.map(({ text }) => text)),
  );
  const isPrevious = ({ text }: RankedEvidence): boolean => previousTexts.has(text);

  const earlierOperations = earlierInstructions.flatMap((text) => parseInstruction(text) ?? []);
  const newExclusions = listTopics(operations, 'exclude');
  // Focusing on a topic brings it back.
  const earlierExclusions = listTopics(earlierOperations, 'exclude').filter(
    (topic) => !focusTopics.includes(topic),
  );
  const excluded = new Set<RankedEvidence>();
  for (const topic of [...newExclusions, ...earlierExclusions]) {
    const matches = await filterByTopic(embedding, topic, candidates, signal);
    if (newExclusions.includes(topic)) assertTopicFound(matches.filter(isPrevious));
    for (const match of matches) excluded.add(match);
  }
  candidates = candidates.filter((candidate) => !excluded.has(candidate));

  let selection = selectEvidence(candidates.filter(isPrevious), Infinity);
  const previousCount = selection.length;
  if (focusTopics.length > 0) {
    const matchLists = await Promise.all(
      focusTopics.map((topic) => filterByTopic(embedding, topic, candidates, signal)),
    );
    matchLists.forEach(assertTopicFound);
    selection = selectEvidence([...new Set(matchLists.flat())], MAX_FOCUSED_POINT_COUNT);
  }
  if (hasOperation(operations, 'shorten')) {
    selection = selection.slice(0, Math.max(1, Math.round(previousCount * SHORTEN_FACTOR)));
  } else if (hasOperation(operations, 'lengthen')) {
    selection = lengthenSelection(selection, candidates);
  }
  return [...goals, ...selection];
}

function assertTopicFound(matches: RankedEvidence[]): void {
  if (matches.length > 0) return;
  throw new RelayError('topic_not_found', 'No point matches a topic of refinement.instruction');
}

function lengthenSelection(
  selection: RankedEvidence[],
  candidates: RankedEvidence[],
): RankedEvidence[] {
  const additions = selectEvidence(candidates, selection.length + ADDED_POINT_COUNT)
    .filter((candidate) => !selection.includes(candidate))
    .slice(0, ADDED_POINT_COUNT);
  if (additions.length === 0) {
    throw new RelayError('brief_at_maximum_length', 'The brief already has every candidate point');
  }
  return [...selection, ...additions];
}
