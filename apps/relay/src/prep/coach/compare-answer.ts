import type { CoachRequest } from '@saidso/contracts/coach';

import { countSharedTerms } from '../../analysis/insights/claim-terms';
import { extractTerms } from '../terms';
import { excludeSpecifics, findSpecifics, type Specific } from './find-specifics';

/** A paraphrase keeps about this share of a sentence's content words. */
const PARAPHRASE_TERM_FRACTION = 0.4;
const MAX_REQUIRED_TERM_COUNT = 5;
const MAX_REQUIRED_FIGURE_COUNT = 2;
const MAX_DAY_OF_MONTH = 31;
const QUOTED_PREFIX_LENGTH = 100;

/** Below this, the shared words are as likely a coincidence as a mention. */
const MIN_COVERAGE = 0.25;
const MIN_FULL_COVERAGE = 0.7;

export interface PointComparison {
  text: string;
  /** From 0 to 1. */
  coverage: number;
  /** The question quotes the point, so the brief holds no answer beyond it. */
  isQuoted: boolean;
  /** The point's figures and dates that neither the question nor the answer has. */
  missingFigures: Specific[];
  /** A figure that the answer gives in place of a missing one. */
  conflictingFigure?: Specific;
}

export interface AnswerComparison {
  points: PointComparison[];
  /** The answer's figures, dates and names, without those that it repeats from the question. */
  specifics: Specific[];
}

function rateTermOverlap(expectedTerms: Set<string>, answerTerms: Set<string>): number {
  const requiredCount = Math.min(
    MAX_REQUIRED_TERM_COUNT,
    expectedTerms.size * PARAPHRASE_TERM_FRACTION,
  );
  return Math.min(1, countSharedTerms(expectedTerms, answerTerms) / Math.max(1, requiredCount));
}

/** A figure of the same kind and a similar size is more likely a mistake than a further fact. */
function findConflictingFigure(missing: Specific[], unsupported: Specific[]): Specific | undefined {
  return unsupported.find((stated) =>
    missing.some(({ kind, key }) => {
      const ratio = Number(stated.key) / Number(key);
      const isAmount = kind === 'percentage' || Number(key) > MAX_DAY_OF_MONTH;
      return kind === stated.kind && isAmount && ratio >= 0.5 && ratio <= 2;
    }),
  );
}

/** Compares words and figures. Those that the answer repeats from the question do not count. */
export function compareAnswer(request: CoachRequest): AnswerComparison {
  const { goal, question, expectedPoints, transcript, language } = request;
  const questionTerms = extractTerms(question);
  const answerTerms = extractTerms(transcript);
  const findNewSpecifics = (text: string): Specific[] =>
    excludeSpecifics(
      findSpecifics(text, language),
      findSpecifics(question.replaceAll('“', ', '), language),
    );
  const specifics = findNewSpecifics(transcript);
  const unsupported = excludeSpecifics(
    specifics,
    findSpecifics([goal, ...expectedPoints].join('\n'), language),
  );

  function comparePoint(text: string): PointComparison {
    const terms = extractTerms(text);
    const newTerms = new Set([...terms].filter((term) => !questionTerms.has(term)));
    const figures = findNewSpecifics(text).filter(({ kind }) => kind !== 'name');
    const missingFigures = excludeSpecifics(figures, specifics);

    // A task's point adds its owner and deadline, in brackets, to the words that the question quotes.
    if (question.includes(text.replace(/ \([^()]*\)$/, '').slice(0, QUOTED_PREFIX_LENGTH))) {
      const commitment = Math.min(1, specifics.length / MAX_REQUIRED_FIGURE_COUNT);
      const topicality = countSharedTerms(terms, answerTerms) > 0 ? 1 : 0.5;
      return { text, isQuoted: true, missingFigures, coverage: commitment * topicality };
    }
    const termRating = rateTermOverlap(newTerms.size > 0 ? newTerms : terms, answerTerms);
    const conflictingFigure = findConflictingFigure(missingFigures, unsupported);
    if (conflictingFigure) {
      return {
        text,
        isQuoted: false,
        missingFigures,
        conflictingFigure,
        coverage: MIN_COVERAGE * termRating,
      };
    }
    const requiredFigureCount = Math.min(MAX_REQUIRED_FIGURE_COUNT, figures.length);
    const statedFigureCount = figures.length - missingFigures.length;
    const figureRating = Math.min(1, statedFigureCount / requiredFigureCount);
    const coverage = figures.length === 0 ? termRating : (termRating + figureRating) / 2;
    return {
      text,
      isQuoted: false,
      missingFigures,
      coverage: coverage < MIN_COVERAGE ? 0 : coverage,
    };
  }

  return {
    points: (expectedPoints.length > 0 ? expectedPoints : [question]).map(comparePoint),
    specifics,
  };
}

export function isCovered({ coverage }: PointComparison): boolean {
  return coverage >= MIN_FULL_COVERAGE;
}
