import { collapseWhitespace, truncateText } from '@saidso/contracts/plain-text';
import type { z } from 'zod';

import { RelayError } from '../../relay-error';
import type { AnalysisDraft, Segment } from '../drafter';
import { EvidenceIndex } from '../insights/evidence-index';
import { filterSupportedClaims } from '../insights/verify-drafts';
import type { PromptRunner } from './prompt-runner';
import {
  ANALYSIS_PROMPT,
  DECISION_REVIEW_PROMPT,
  MAX_INSIGHTS_PER_PART,
  MAX_SUMMARY_LENGTH,
  MAX_TITLE_LENGTH,
  OVERVIEW_PROMPT,
} from './prompts';
import { formatTranscriptLines } from './split-input';

const TARGET_KEY_POINT_COUNT = 10;
const MIN_DIVISIBLE_LINE_COUNT = 8;

type PartAnalysis = z.output<typeof ANALYSIS_PROMPT.schema>;
type GeneratedInsight = PartAnalysis['insights'][number];
type Overview = z.output<typeof OVERVIEW_PROMPT.schema>;

function isTruncationError(error: unknown): boolean {
  return error instanceof RelayError && error.code === 'model_output_truncated';
}

/** A reply that ran out of tokens or filled its list had no room for more, so each half is read again. */
async function analysePart(
  runner: PromptRunner,
  lines: readonly string[],
): Promise<PartAnalysis[]> {
  const isDivisible = lines.length >= MIN_DIVISIBLE_LINE_COUNT;
  try {
    const analysis = await runner.runPrompt(ANALYSIS_PROMPT, lines);
    const distinctTexts = new Set(analysis.insights.map(({ evidence, text }) => evidence + text));
    if (!isDivisible || distinctTexts.size < MAX_INSIGHTS_PER_PART) return [analysis];
  } catch (error) {
    if (!isDivisible || !isTruncationError(error)) throw error;
  }
  const middleIndex = Math.floor(lines.length / 2);
  return [
    ...(await analysePart(runner, lines.slice(0, middleIndex + 1))),
    ...(await analysePart(runner, lines.slice(middleIndex))),
  ];
}

async function combineOverviews(
  runner: PromptRunner,
  overviews: readonly Overview[],
): Promise<Overview> {
  if (overviews.length === 1 && overviews[0]) return overviews[0];
  const combinedOverviews = await runner.runPromptInParts(
    OVERVIEW_PROMPT,
    overviews.map((overview) => overview.summary),
  );
  if (combinedOverviews.length === overviews.length) {
    throw new RelayError(
      'engine_failed',
      'The context cannot hold two summaries; raise LANGUAGE_CONTEXT_TOKENS',
    );
  }
  return combineOverviews(runner, combinedOverviews);
}

/** Finds the decisions that were later changed or turned down, perhaps in another part. */
async function findReplacedDecisions(
  runner: PromptRunner,
  insights: readonly GeneratedInsight[],
): Promise<GeneratedInsight[]> {
  const outcomes = insights.filter(({ kind }) => kind === 'decision' || kind === 'rejected');
  if (outcomes.length < 2) return [];
  const lines = outcomes.map(({ kind, text }, index) => `[${index}] ${kind}: ${text}`);
  const reviews = await runner.runPromptInParts(DECISION_REVIEW_PROMPT, lines);
  return reviews
    .flatMap((review) => review.replacements)
    .filter(
      ({ earlierIndex, laterIndex }) =>
        earlierIndex < laterIndex && outcomes[laterIndex]?.isCertain,
    )
    .flatMap(({ earlierIndex }) => outcomes[earlierIndex] ?? []);
}

/** A model's text for a quote may be empty or a comment, which would fail the check for support. */
function replaceQuoteText(insight: GeneratedInsight): GeneratedInsight {
  return insight.kind === 'quote' ? { ...insight, text: insight.evidence } : insight;
}

export async function generateAnalysis(
  runner: PromptRunner,
  segments: readonly Segment[],
  reportProgress: (fraction: number) => void,
): Promise<AnalysisDraft> {
  const parts = await runner.splitInput(ANALYSIS_PROMPT, formatTranscriptLines(segments));
  const analyses: PartAnalysis[] = [];
  for (const [partIndex, part] of parts.entries()) {
    analyses.push(...(await analysePart(runner, part)));
    // The overview and the notes count as one more part.
    reportProgress((partIndex + 1) / (parts.length + 1));
  }

  const insights = filterSupportedClaims(
    analyses.flatMap((analysis) => analysis.insights).map(replaceQuoteText),
    new EvidenceIndex(segments),
  );
  const needsReview = analyses.length > 1 || insights.some(({ kind }) => kind === 'rejected');
  const replacedDecisions = new Set(
    needsReview ? await findReplacedDecisions(runner, insights) : [],
  );
  const { title, summary } = await combineOverviews(runner, analyses);
  const keyPointsPerPart = Math.ceil(TARGET_KEY_POINT_COUNT / analyses.length);
  return {
    // The grammar ends a string at its maximum length, even in the middle of a word.
    title: collapseWhitespace(truncateText(title, MAX_TITLE_LENGTH - 1)),
    summary: collapseWhitespace(truncateText(summary, MAX_SUMMARY_LENGTH - 1)),
    keyPoints: analyses.flatMap((analysis) => analysis.keyPoints.slice(0, keyPointsPerPart)),
    insights: insights
      .filter((insight) => !replacedDecisions.has(insight))
      .flatMap(({ kind, owner, deadline, isCertain, ...claim }) =>
        kind === 'rejected'
          ? []
          : { ...claim, kind, ownerHint: owner, deadlineHint: deadline, suggested: !isCertain },
      ),
  };
}
