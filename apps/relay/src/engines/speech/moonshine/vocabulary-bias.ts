import { foldSpelling } from '../../../speech/vocabulary';

// Bonuses are in nats. A longer term is less likely to match by chance, so it earns more.
const BONUS_PER_CHARACTER = 0.8;
const UNREWARDED_CHARACTER_COUNT = 2;
const MAX_TERM_BONUS = 10;
/** A term's first tokens are the least probable ones, so a short prefix gets most of the bonus. */
const PREFIX_BONUS_EXPONENT = 0.3;

export interface BiasState {
  /** The end of the text, from a leading space, that is a prefix of a term. */
  match: string;
  /** The distinct terms in the text. A bonus for repeats would make the decoder loop on a term. */
  completeTerms: string[];
  /** The bonus of `completeTerms`. */
  earnedBonus: number;
}

export const INITIAL_BIAS_STATE: BiasState = { match: ' ', completeTerms: [], earnedBonus: 0 };

/** Scores a growing text by the vocabulary terms that it contains as whole words. */
export class VocabularyBias {
  private readonly bonusByTerm = new Map<string, number>();
  private readonly bonusByPrefix = new Map<string, number>([[' ', 0]]);

  constructor(vocabulary: string[]) {
    for (const term of vocabulary.map((text) => foldSpelling(text).trim()).filter(Boolean)) {
      const pattern = ` ${term} `;
      const rewardedLength = Math.max(0, term.length - UNREWARDED_CHARACTER_COUNT);
      const bonus = Math.min(MAX_TERM_BONUS, BONUS_PER_CHARACTER * rewardedLength);
      this.bonusByTerm.set(pattern, bonus);
      for (let length = 1; length <= term.length; length++) {
        const prefix = pattern.slice(0, length + 1);
        const prefixBonus = bonus * (length / term.length) ** PREFIX_BONUS_EXPONENT;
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
    let { match, completeTerms, earnedBonus } = state;
    for (const character of foldedText) {
      match += character;
      const bonus = this.bonusByTerm.get(match);
      if (bonus !== undefined && !completeTerms.includes(match)) {
        completeTerms = completeTerms.concat(match);
        earnedBonus += bonus;
      }
      while (match !== '' && !this.bonusByPrefix.has(match)) match = match.slice(1);
    }
    return { match, completeTerms, earnedBonus };
  }
}
