import { foldSpelling } from '../../../speech/vocabulary';

// Bonuses are in nats. A longer term is less likely to match by chance, so it earns more.
const BONUS_PER_CHARACTER = 0.5;
const MAX_TERM_BONUS = 7;

export interface BiasState {
  /** The end of the text, from a leading space, that is a prefix of a term. */
  match: string;
  /** The bonus of all complete terms in the text. */
  earnedBonus: number;
}

export const INITIAL_BIAS_STATE: BiasState = { match: ' ', earnedBonus: 0 };

/** Scores a growing text by the vocabulary terms that it contains as whole words. */
export class VocabularyBias {
  private readonly bonusByTerm = new Map<string, number>();
  private readonly bonusByPrefix = new Map<string, number>([[' ', 0]]);

  constructor(vocabulary: string[]) {
    for (const term of vocabulary.map((text) => foldSpelling(text).trim()).filter(Boolean)) {
      const pattern = ` ${term} `;
      const bonus = Math.min(MAX_TERM_BONUS, BONUS_PER_CHARACTER * term.length);
      this.bonusByTerm.set(pattern, bonus);
      for (let length = 1; length <= term.length; length++) {
        const prefix = pattern.slice(0, length + 1);
        // The model is most surprised by a term's first tokens, so they get most of the bonus.
        const prefixBonus = bonus * Math.sqrt(length / term.length);
        this.bonusByPrefix.set(prefix, Math.max(prefixBonus, this.bonusByPrefix.get(prefix) ?? 0));
      }
    }
  }

  /** Returns the bonus of an incomplete term, which is lost if the text departs from it. */
  getPendingBonus({ match }: BiasState): number {
    return this.bonusByPrefix.get(match) ?? 0;
  }

  /** `foldedText` is a result of `foldSpelling`. */
  appendText(state: BiasState, foldedText: string): BiasState {
    let { match, earnedBonus } = state;
    for (const character of foldedText) {
      match += character;
      earnedBonus += this.bonusByTerm.get(match) ?? 0;
      while (match !== '' && !this.bonusByPrefix.has(match)) match = match.slice(1);
    }
    return { match, earnedBonus };
  }
}
