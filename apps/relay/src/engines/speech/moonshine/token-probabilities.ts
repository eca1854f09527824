import { END_TOKEN, TEXT_TOKEN_LIMIT } from './tokenizer';

/** Logits this far below the maximum do not change the softmax, so their `exp` is skipped. */
const NEGLIGIBLE_LOGIT_MARGIN = 12;

interface TokenProbability {
  token: number;
  logProbability: number;
}

/** Returns the text and end tokens whose logit is within `margin` of the largest. */
export function findLikelyTokens(logits: Float32Array, margin: number): TokenProbability[] {
  const tokenLimit = Math.min(logits.length, TEXT_TOKEN_LIMIT);
  let maxLogit = -Infinity;
  for (let token = END_TOKEN; token < tokenLimit; token++) {
    const logit = logits[token] ?? -Infinity;
    if (logit > maxLogit) maxLogit = logit;
  }

  const likelyTokens: { token: number; relativeLogit: number }[] = [];
  let exponentialSum = 0;
  for (let token = END_TOKEN; token < tokenLimit; token++) {
    const relativeLogit = (logits[token] ?? -Infinity) - maxLogit;
    if (relativeLogit < -NEGLIGIBLE_LOGIT_MARGIN) continue;
    exponentialSum += Math.exp(relativeLogit);
    if (relativeLogit >= -margin) likelyTokens.push({ token, relativeLogit });
  }
  return likelyTokens.map(({ token, relativeLogit }) => ({
    token,
    logProbability: relativeLogit - Math.log(exponentialSum),
  }));
}
