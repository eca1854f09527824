import type { Token } from '../../text/tag-tokens';
import { TIME_WORDS } from '../../text/time-words';
import { isTopicToken } from './topic-words';

const MAX_SUBJECT_TOKEN_COUNT = 9;

const ANAPHORS = new Set('it its they them their he him his she her same ones mine'.split(' '));
const DEMONSTRATIVES = new Set(['this', 'that', 'these', 'those']);
const SUBORDINATORS = new Set(
  'although because how if that unless when where which while who'.split(' '),
);
const DEPENDENT_OPENERS = new Set(
  'which or nor neither not just whereas of especially possibly'.split(' '),
);

/** Speech recognition often omits the question mark. */
const QUESTION_PATTERN =
  /\?|^(?:(?:Wh(?:at|o|y|en|ere)|How) )?(?:is|are|does|did|can|could|should|would|do(?:n't)? (?:I|you|we|they))\b/i;

export function isQuestion(text: string): boolean {
  return QUESTION_PATTERN.test(text);
}

function isVerbToken({ tag }: Token): boolean {
  return tag === 'VERB' || tag === 'AUX';
}

/** "That" also opens a clause, and "this week" needs no antecedent. */
function isDemonstrative(token: Token, index: number, tokens: readonly Token[]): boolean {
  const next = tokens[index + 1];
  if (!DEMONSTRATIVES.has(token.normal)) return false;
  if (next && (TIME_WORDS.has(next.normal) || next.normal === 'year')) return false;
  return (
    token.normal !== 'that' ||
    index === 0 ||
    tokens[index - 1]?.tag === 'ADP' ||
    ['PUNCT', 'ADP', 'CCONJ'].includes(next?.tag ?? 'PUNCT')
  );
}

function isSubordinator(token: Token, index: number, tokens: readonly Token[]): boolean {
  return SUBORDINATORS.has(token.normal) && !isDemonstrative(token, index, tokens);
}

/** Counts the pronouns and demonstratives that have no antecedent in their sentence. */
export function countUnresolvedReferences(tokens: readonly Token[]): number {
  const nounIndex = tokens.findIndex((token) => isTopicToken(token) && token.tag !== 'ADJ');
  return tokens.filter((token, index) => {
    const precedesNouns = nounIndex === -1 || index < nounIndex;
    if (ANAPHORS.has(token.normal)) return precedesNouns;
    if (!isDemonstrative(token, index, tokens)) return false;
    // In "The scope of this is wide", "this" cannot mean a noun of its own clause.
    const isPronoun = !['NOUN', 'ADJ'].includes(tokens[index + 1]?.tag ?? '');
    const isInFirstClause = countVerbGroups(tokens.slice(0, index)) <= 1;
    return precedesNouns || (isPronoun && isInFirstClause);
  }).length;
}

/** Returns the tokens before the first verb. */
function listSubjectTokens(tokens: readonly Token[]): Token[] {
  const verbIndex = tokens.findIndex(isVerbToken);
  return tokens.slice(0, verbIndex === -1 ? undefined : verbIndex);
}

/** Counts "has not been paid" as one verb. */
function countVerbGroups(tokens: readonly Token[]): number {
  const words = tokens.filter(({ tag }) => tag !== 'ADV' && tag !== 'PART');
  const areVerbs = words.map(isVerbToken);
  return areVerbs.filter((isVerb, index) => isVerb && !areVerbs[index - 1]).length;
}

/** Whether the sentence has a verb of its own: "The evening dose, because I fall asleep" has none. */
export function hasMainClause(tokens: readonly Token[]): boolean {
  if (DEPENDENT_OPENERS.has(tokens[0]?.normal ?? '')) return false;
  const subjectTokens = listSubjectTokens(tokens);
  // The tagger often reads a verb as a noun, so a long subject probably contains one.
  if (subjectTokens.length > MAX_SUBJECT_TOKEN_COUNT) return true;
  const isFirstVerbSubordinate = subjectTokens.some((token, index) =>
    isSubordinator(token, index, tokens),
  );
  return countVerbGroups(tokens) >= (isFirstVerbSubordinate ? 2 : 1);
}

/** Counts the verbs that can head a clause: "is", but not "to be", "being" or the "paid" of "is paid". */
export function countFiniteVerbs(tokens: readonly Token[]): number {
  const words = tokens.filter(({ tag, normal }) => tag !== 'ADV' && normal !== 'not');
  return words.filter((token, index) => {
    const previous = words[index - 1];
    // The tagger often reads the "'s" of "it's" as a possessive.
    if (token.normal === "'s") return previous?.tag === 'PRON' || token.tag === 'AUX';
    const isDependent = previous?.normal === 'to' || previous?.tag === 'AUX';
    return isVerbToken(token) && !isDependent && !token.normal.endsWith('ing');
  }).length;
}

export function countSubordinators(tokens: readonly Token[]): number {
  return tokens.filter(isSubordinator).length;
}
