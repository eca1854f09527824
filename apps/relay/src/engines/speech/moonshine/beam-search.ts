import { END_TOKEN, START_TOKEN } from './tokenizer';
import { type BiasState, INITIAL_BIAS_STATE, type VocabularyBias } from './vocabulary-bias';

const BEAM_WIDTH = 4;
/** Further hypotheses that are inside a vocabulary term. They never displace the others. */
const BIASED_BEAM_WIDTH = 2;
/** In nats. Where the model is confident, this leaves one hypothesis and the cost of greedy search. */
const PRUNING_MARGIN = 3.5;

interface DecoderInput {
  token: number;
  /** The row of the previous step that `token` continues. */
  parentRow: number;
}

interface Prediction {
  token: number;
  logProbability: number;
}

/** Runs one decoder step, and returns the most probable next tokens for each input. */
export type PredictTokens = (inputs: DecoderInput[]) => Promise<Prediction[][]>;

interface Hypothesis extends DecoderInput {
  parent: Hypothesis | undefined;
  logProbability: number;
  biasState: BiasState;
  /** `logProbability` plus the bonus of complete vocabulary terms. */
  score: number;
  pendingBonus: number;
}

interface SearchOptions {
  predictTokens: PredictTokens;
  maxTokenCount: number;
  bias: VocabularyBias;
  /** Each token's text after `foldSpelling`. */
  foldedTokenTexts: string[];
}

interface SearchResult {
  tokens: number[];
  logProbability: number;
  /** The best hypothesis reached `maxTokenCount`, which in practice means that the model looped. */
  isTruncated: boolean;
}

function expandHypothesis(
  parent: Hypothesis,
  parentRow: number,
  predictions: Prediction[],
  { bias, foldedTokenTexts }: SearchOptions,
): Hypothesis[] {
  return predictions.map(({ token, logProbability }) => {
    const text = token === END_TOKEN ? ' ' : (foldedTokenTexts[token] ?? '');
    const biasState = bias.appendText(parent.biasState, text);
    const totalLogProbability = parent.logProbability + logProbability;
    return {
      token,
      parent,
      parentRow,
      biasState,
      logProbability: totalLogProbability,
      score: totalLogProbability + biasState.earnedBonus,
      pendingBonus: bias.getPendingBonus(biasState),
    };
  });
}

function getOptimisticScore({ score, pendingBonus }: Hypothesis): number {
  return score + pendingBonus;
}

function selectBeam(candidates: Hypothesis[], bestFinishedScore: number): Hypothesis[] {
  const bestScore = candidates.reduce(
    (best, { score }) => Math.max(best, score),
    bestFinishedScore,
  );
  const minScore = bestScore - PRUNING_MARGIN;
  const unbiased = candidates
    .filter(({ score }) => score >= minScore)
    .sort((first, second) => second.score - first.score)
    .slice(0, BEAM_WIDTH);
  const biased = candidates
    .filter((candidate) => candidate.pendingBonus > 0 && !unbiased.includes(candidate))
    .filter((candidate) => getOptimisticScore(candidate) >= minScore)
    .sort((first, second) => getOptimisticScore(second) - getOptimisticScore(first))
    .slice(0, BIASED_BEAM_WIDTH);
  return [...unbiased, ...biased];
}

function listTokens({ parent, token }: Hypothesis): number[] {
  return parent === undefined ? [] : [...listTokens(parent), token];
}

export async function searchTokens(options: SearchOptions): Promise<SearchResult> {
  const root: Hypothesis = {
    token: START_TOKEN,
    parent: undefined,
    parentRow: 0,
    logProbability: 0,
    biasState: INITIAL_BIAS_STATE,
    score: 0,
    pendingBonus: 0,
  };
  let beam = [root];
  let finished: Hypothesis | undefined;

  for (let step = 0; step < options.maxTokenCount && beam.length > 0; step++) {
    const predictions = await options.predictTokens(beam);
    const candidates = beam.flatMap((hypothesis, row) =>
      expandHypothesis(hypothesis, row, predictions[row] ?? [], options),
    );
    beam = [];
    for (const hypothesis of selectBeam(candidates, finished?.score ?? -Infinity)) {
      if (hypothesis.token !== END_TOKEN) beam.push(hypothesis);
      else if (finished === undefined || hypothesis.score > finished.score) finished = hypothesis;
    }
  }

  const best = finished ?? beam[0] ?? root;
  return {
    tokens: listTokens(best).filter((token) => token !== END_TOKEN),
    logProbability: best.logProbability,
    isTruncated: beam.some(({ score }) => score >= best.score),
  };
}
