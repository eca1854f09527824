import type { Token } from '../../text/tag-tokens';
import { computeSigmoid } from '../vector-math';
import { type Grade, GRADES } from './labels';
import type { SentenceEncoder } from './sentence-encoder';

export interface GradePrediction {
  /** Returns the probability of `grade` or a better one. */
  getGradeProbability: (grade: Grade) => number;
}

export class StatementGrader {
  /** Output `index` of `encoder` is the logit that a statement is better than `GRADES[index]`. */
  constructor(private readonly encoder: SentenceEncoder) {}

  /** Grades each of `statements` as a line of notes, read alone. */
  async gradeStatements<Statement extends { tokens: Token[] }>(
    statements: readonly Statement[],
  ): Promise<(Statement & GradePrediction)[]> {
    const logits = await this.encoder.encodeSentences(statements);
    return statements.map((statement, index) => {
      const probabilities = [1, ...(logits[index]?.map(computeSigmoid) ?? [])];
      return {
        ...statement,
        getGradeProbability: (grade) => probabilities[GRADES.indexOf(grade)] ?? 0,
      };
    });
  }
}
