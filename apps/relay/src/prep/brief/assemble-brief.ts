import type { BriefContent, BriefRequest } from '@saidso/contracts/brief';

import { countWords } from '../../text/split-words';
import type { PrepEngines } from '../prep-engines';
import { listFormEvidence, type RankedEvidence, toBriefPoint } from './evidence';
import { rankEvidence } from './rank-evidence';
import { refineSelection } from './refine-selection';
import { HEADING_BY_KIND } from './section-headings';
import { selectEvidence } from './select-evidence';

/** About two minutes of reading. */
const DEFAULT_POINT_COUNT = 14;
const DEFAULT_WORD_COUNT = 350;

/** A brief stays short instead of filling up with passages below this score. */
const MIN_PASSAGE_SCORE = 0.3;
const MIN_POINT_COUNT = 3;

async function selectInitialEvidence(
  engines: PrepEngines,
  request: BriefRequest,
  signal: AbortSignal,
): Promise<RankedEvidence[]> {
  const candidates = await rankEvidence(engines, request, '', signal);
  let wordCount = 0;
  const selection = selectEvidence(candidates, DEFAULT_POINT_COUNT).filter((evidence, rank) => {
    wordCount += countWords(evidence.text);
    if (evidence.kind !== 'passage' || rank < MIN_POINT_COUNT) return true;
    return evidence.score >= MIN_PASSAGE_SCORE && wordCount <= DEFAULT_WORD_COUNT;
  });
  return [...listFormEvidence(request), ...selection];
}

/** The built-in engine: every point is a verbatim passage, item or note. */
export async function assembleBrief(
  engines: PrepEngines,
  request: BriefRequest,
  signal: AbortSignal,
): Promise<BriefContent> {
  const selection = request.refinement
    ? await refineSelection(engines, request, request.refinement, signal)
    : await selectInitialEvidence(engines, request, signal);
  return {
    sections: Object.entries(HEADING_BY_KIND).map(([kind, heading]) => ({
      heading,
      points: selection.filter((evidence) => evidence.kind === kind).map(toBriefPoint),
    })),
    questions: await engines.textWorker.runTask(
      'listLikelyQuestions',
      { selection, currentDate: request.currentDate },
      { priority: 'live', signal },
    ),
  };
}
