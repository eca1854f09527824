import { cleanSentence } from '../../text/remove-fillers';
import { countWords } from '../../text/split-words';
import { parseName } from './parse-name';

/** Who is to do what, as one English clause states it. */
export interface Commitment {
  /** The clause, verbatim. */
  clause: string;
  /** The clause without fillers. */
  cleanText: string;
  agent: 'speaker' | 'listener' | 'other';
  /** The agent's name, if it was spoken. */
  name?: string;
  /** The verb phrase, if it can be read without what precedes it: "send the deck by Friday." */
  action?: string;
}

const NAME = String.raw`(?<name>(?:(?:Dr|Mrs?|Ms|Prof)\.? )?\p{Lu}[\p{L}-]+(?: (?:and )?\p{Lu}[\p{L}-]+)?)`;
const MODAL = String.raw`(?:'ll| will| shall| must| should| needs? to| ha(?:ve|s) to|(?:'m|'s|'re| am| is| are) (?:going|happy) to|(?:'ve|'s) got to|(?: has| have)? (?:agreed|offered|promised?|volunteered) to| said s?he(?:'d|'ll| would| will))`;
const REQUEST = String.raw`(?:(?:[Cc]an|[Cc]ould|[Ww]ould|[Ww]ill) you|[Ii]f you (?:can|could)|(?:I|[Ww]e)(?:'ll need| need|'d like| want) you(?: two| both| all)? to|[Yy]ou(?:'ll need to|${MODAL})|[Pp]lease)`;

const AGENT_PATTERNS: [Commitment['agent'], RegExp][] = [
  ['listener', new RegExp(`(?:${NAME},? )?${REQUEST} `, 'u')],
  [
    'speaker',
    new RegExp(
      String.raw`\b(?:[Ii](?:${MODAL}| can| could| gotta|'d (?:better|best)| said I'd)|[Ll]et me|[Rr]emind me to) `,
      'u',
    ),
  ],
  ['other', new RegExp(`${NAME}(?:${MODAL}| can) (?!be )`, 'u')],
  ['other', new RegExp(String.raw`\b(?:(?:[Ww]e|[Ss]ome ?(?:one|body))${MODAL}|[Ll]et's) `, 'u')],
];
const SELF_ASSIGNMENT_PATTERN =
  /^I'm (?!going|hoping|asking)\w+ing\b|^Leave .* with me\b|^You(?:'ll| will) (?:get|hear|see|receive|have(?! to))\b|(?: is|'s) (?:mine|on me)\b/;
const PRONOUN_PATTERN =
  /\b(?:it|(?<!so )that(?! (?:I|we|you|they|the)\b)|them|those|him|her|their|ones?)\b/;
const CONDITION_PATTERN = /\b(?:if|unless|when|once|after|before|until|as soon as|otherwise)\b/i;
const CLAUSE_END_PATTERN = /(?:[,;:]| and| so| but)(?: then)? $/;
const MIN_INDEPENDENT_WORD_COUNT = 5;
const OPENING_NAME_PATTERN = new RegExp(`^${NAME}, `, 'u');
const CLOSING_NAME_PATTERN = new RegExp(`, ${NAME}[.?]$`, 'u');
const CLAUSE_BOUNDARY_PATTERN = new RegExp(
  String.raw`(?:,? and(?: then)?|;) (?=(?:I|you|\p{Lu}\p{Ll}+)(?:${MODAL}| can|, ${REQUEST}) )(?<!\p{Lu}\p{Ll}+ and (?=I ))`,
  'u',
);
const ADVERB_PATTERN =
  /^(?:(?:just|also|please|kindly|then|definitely|quickly|go ahead and|need to|have to) )+/;

/** Returns the first subject in `text` that takes on or is given a task. */
function findAgent(
  text: string,
): { agent: Commitment['agent']; match: RegExpExecArray } | undefined {
  return AGENT_PATTERNS.flatMap(([agent, pattern]) => {
    const match = pattern.exec(text);
    const hasNonPersonSubject =
      agent === 'other' && match?.groups?.name && !parseName(match.groups.name);
    return match && !hasNonPersonSubject ? { agent, match } : [];
  }).sort((first, second) => first.match.index - second.match.index)[0];
}

/** "Agreed, I'll send the deck" needs no "Agreed", but "If it's late, I'll call" needs its condition. */
function isIndependentOf(action: string, preamble: string): boolean {
  if (/^(?:\w+, )?(?:then )?$/i.test(preamble) && !CONDITION_PATTERN.test(preamble)) return true;
  return (
    CLAUSE_END_PATTERN.test(preamble) &&
    !CONDITION_PATTERN.test(preamble) &&
    !PRONOUN_PATTERN.test(action) &&
    countWords(action) >= MIN_INDEPENDENT_WORD_COUNT
  );
}

function parseClause(clause: string): Commitment | undefined {
  const cleanText = cleanSentence(clause);
  if (SELF_ASSIGNMENT_PATTERN.test(cleanText)) return { clause, cleanText, agent: 'speaker' };

  const openingName = parseName(OPENING_NAME_PATTERN.exec(cleanText)?.[1]);
  const { agent, match } = findAgent(cleanText) ?? {};
  if (!agent || !match) {
    if (!openingName) return undefined;
    const action = cleanText.replace(OPENING_NAME_PATTERN, '').replace(ADVERB_PATTERN, '');
    return { clause, cleanText, agent: 'listener', name: openingName, action };
  }

  const subject = match.groups?.name;
  const name = parseName(subject);
  const addressee = openingName ?? parseName(CLOSING_NAME_PATTERN.exec(cleanText)?.[1]);
  const action = cleanText.slice(match.index + match[0].length).replace(ADVERB_PATTERN, '');
  const preamble = cleanText.slice(0, match.index);
  return {
    clause,
    cleanText,
    agent,
    name: agent === 'listener' ? (name ?? addressee) : name,
    action: subject === name && isIndependentOf(action, preamble) ? action : undefined,
  };
}

/** Parses a sentence that is already known to be a follow-up. It does not decide that it is one. */
export function parseCommitments(sentence: string): Commitment[] {
  const commitments = sentence
    .split(CLAUSE_BOUNDARY_PATTERN)
    .flatMap((clause) => parseClause(clause) ?? []);
  const agentCount = new Set(commitments.map(({ agent, name }) => name ?? agent)).size;
  const areSelfContained =
    commitments.length > 0 && !commitments.some(({ clause }) => PRONOUN_PATTERN.test(clause));
  return agentCount > 1 || areSelfContained ? commitments : [parseClause(sentence) ?? []].flat();
}
