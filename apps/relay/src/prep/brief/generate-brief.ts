import type { BriefContent, BriefPoint, BriefRequest } from '@saidso/contracts/brief';
import { collapseWhitespace } from '@saidso/contracts/plain-text';

import { estimateTokenCount } from '../../engines/language-model';
import type { PrepEngines } from '../prep-engines';
import {
  BRIEF_PROMPT,
  createBriefSchema,
  formatEvidenceLine,
  formatTaskLines,
} from './brief-prompt';
import { type Evidence, listFormEvidence } from './evidence';
import { hasInventedFigure } from './has-invented-figure';
import { rankEvidence } from './rank-evidence';
import { selectEvidence } from './select-evidence';

const MAX_SOURCE_COUNT = 80;

function takeWithinBudget(candidates: Evidence[], tokenBudget: number): Evidence[] {
  let tokenCount = 0;
  return candidates.filter((evidence, index) => {
    tokenCount += estimateTokenCount(formatEvidenceLine(evidence, index)) + 1;
    return index === 0 || tokenCount <= tokenBudget;
  });
}

/** A point with a figure that its source lacks is replaced by the source's own words. */
function verifyPoint(modelText: string, evidence: Evidence): BriefPoint {
  const text = collapseWhitespace(modelText);
  const sourceText = [evidence.heading, evidence.text, evidence.item?.recordingDate].join(' ');
  const isSupported = text !== '' && !hasInventedFigure(text, sourceText);
  return { text: isSupported ? text : evidence.text, source: evidence.source };
}

/** Has a language model write the brief from the best evidence that fits its context. */
export async function generateBrief(
  engines: Required<PrepEngines>,
  request: BriefRequest,
  signal: AbortSignal,
): Promise<BriefContent> {
  const { language } = engines;
  const candidates = await rankEvidence(
    engines,
    request,
    request.refinement?.instruction ?? '',
    signal,
  );
  const taskText = formatTaskLines(request).join('\n');
  const tokenBudget = await language.getInputTokenBudget({
    ...BRIEF_PROMPT,
    schema: createBriefSchema(MAX_SOURCE_COUNT),
    signal,
  });
  const sources = takeWithinBudget(
    [...listFormEvidence(request), ...selectEvidence(candidates, MAX_SOURCE_COUNT)],
    // The estimate is an upper bound, so a long previous version need not displace every source.
    Math.max(tokenBudget / 2, tokenBudget - estimateTokenCount(taskText)),
  );
  const draft = await language.generateObject({
    ...BRIEF_PROMPT,
    schema: createBriefSchema(sources.length),
    input: ['Sources:', ...sources.map(formatEvidenceLine), '', taskText].join('\n'),
    signal,
  });

  function resolvePoint(sourceIndex: number, text = ''): BriefPoint[] {
    const evidence = sources[sourceIndex];
    return evidence ? [verifyPoint(text, evidence)] : [];
  }
  const textBySourceIndex = new Map(
    draft.sections.flatMap(({ points }) => points.map((point) => [point.sourceIndex, point.text])),
  );
  return {
    sections: draft.sections.map(({ heading, points }) => ({
      heading: collapseWhitespace(heading),
      points: points.flatMap(({ sourceIndex, text }) => resolvePoint(sourceIndex, text)),
    })),
    questions: draft.questions.map(({ text, sourceIndex, answerSourceIndexes }) => ({
      text: collapseWhitespace(text),
      source: sources[sourceIndex]?.source ?? { kind: 'goal' },
      expectedPoints: [...new Set(answerSourceIndexes)].flatMap((index) =>
        resolvePoint(index, textBySourceIndex.get(index)),
      ),
    })),
  };
}
