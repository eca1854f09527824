import { setImmediate } from 'node:timers/promises';

import type { BriefRequest, Refinement } from '@saidso/contracts/brief';

import { RelayError } from '../../relay-error';
import type { PrepEngines } from '../prep-engines';
import { listFormEvidence, type RankedEvidence } from './evidence';
import { filterByTopic } from './filter-by-topic';
import { findRelatedEvidence } from './find-related-evidence';
import { hasOperation, listTopics, type Operation, parseInstruction } from './parse-instruction';
import { rankEvidence } from './rank-evidence';
import { selectEvidence } from './select-evidence';

const SHORTEN_FACTOR = 0.5;
const ADDED_POINT_COUNT = 6;
const MAX_FOCUSED_POINT_COUNT = 10;

function requireOperations(instruction: string): Operation[] {
  const operations = parseInstruction(instruction);
  if (operations) return operations;
  throw new RelayError(
    'unsupported_instruction',
    'The built-in engine can shorten, lengthen, focus or exclude; set LANGUAGE_MODEL for any other refinement.instruction',
  );
}

function assertTopicFound(matches: RankedEvidence[]): void {
  if (matches.length > 0) return;
  throw new RelayError('topic_not_found', 'No point matches a topic of refinement.instruction');
}

/** Also takes the items that concern a match without naming its topic. */
function focusSelection(matches: RankedEvidence[], candidates: RankedEvidence[]): RankedEvidence[] {
  const items = candidates.filter(({ item }) => item);
  const bestMatches = selectEvidence([...new Set(matches)], MAX_FOCUSED_POINT_COUNT);
  const relatedItems = bestMatches.flatMap((match) => findRelatedEvidence(match, items));
  return selectEvidence([...new Set([...bestMatches, ...relatedItems])], MAX_FOCUSED_POINT_COUNT);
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

/** Applies an instruction to the previous version's points. The goal always stays. */
export async function refineSelection(
  engines: PrepEngines,
  request: BriefRequest,
  { instruction, earlierInstructions, previousVersion }: Refinement,
  signal: AbortSignal,
): Promise<RankedEvidence[]> {
  const operations = requireOperations(instruction);
  const earlierOperations = earlierInstructions.flatMap((text) => parseInstruction(text) ?? []);
  const allOperations = [...earlierOperations, ...operations];
  const focusTopics = listTopics(operations, 'focus');

  const formEvidence = listFormEvidence(request);
  const focusText = listTopics(allOperations, 'focus').join('\n');
  const evidence = [
    ...formEvidence.filter(({ kind }) => kind !== 'goal'),
    ...(await rankEvidence(engines, request, focusText, signal)),
  ];

  async function matchTopics(topics: string[]): Promise<RankedEvidence[][]> {
    const matches: RankedEvidence[][] = [];
    for (const topic of topics) {
      // Lets other requests run between topics.
      await setImmediate(undefined, { signal });
      matches.push(await filterByTopic(engines.embedding, topic, evidence, signal));
    }
    return matches;
  }

  const previousPoints = previousVersion.sections.flatMap(({ points }) => points);
  const previousTexts = new Set(previousPoints.map(({ text }) => text));
  const isPrevious = ({ text }: RankedEvidence): boolean => previousTexts.has(text);

  const newExclusions = await matchTopics(listTopics(operations, 'exclude'));
  for (const matches of newExclusions) assertTopicFound(matches.filter(isPrevious));
  const focusMatches = await matchTopics(focusTopics);
  focusMatches.forEach(assertTopicFound);

  // Focusing on a topic undoes its earlier exclusion.
  const focused = new Set(focusMatches.flat());
  const earlierExclusions = (await matchTopics(listTopics(earlierOperations, 'exclude'))).flat();
  const excluded = new Set([
    ...newExclusions.flat(),
    ...earlierExclusions.filter((match) => !focused.has(match)),
  ]);
  const candidates = evidence.filter((candidate) => !excluded.has(candidate));

  let selection =
    focused.size > 0
      ? focusSelection(
          candidates.filter((candidate) => focused.has(candidate)),
          candidates,
        )
      : selectEvidence(candidates.filter(isPrevious), Infinity);
  if (hasOperation(operations, 'shorten')) {
    selection = selection.slice(0, Math.floor(previousPoints.length * SHORTEN_FACTOR));
  } else if (hasOperation(operations, 'lengthen')) {
    selection = lengthenSelection(selection, candidates);
  }
  return [...formEvidence.filter(({ kind }) => kind === 'goal'), ...selection];
}
