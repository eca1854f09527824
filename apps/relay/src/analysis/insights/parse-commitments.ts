import { cleanSentence } from '../../text/remove-fillers';
import { countWords } from '../../text/split-words';
import { findAddressee, NAME, parseName } from './parse-name';

export interface Agent {
  agent: 'speaker' | 'listener' | 'other';
  /** The agent's name, if it was spoken. */
  name?: string;
}

/** Who is to do what, as one English clause states it. */
export interface Commitment extends Agent {
  /** The clause, verbatim. */
  clause: string;
  /** The clause without fillers. */
  cleanText: string;
  /** The verb phrase, if it can be read without what precedes it: "send the deck by Friday." */
  action?: string;
}

const MODAL = String.raw`(?:'ll| will| shall| must| should| needs? to| ha(?:ve|s) to|(?:'m|'s|'re| am| is| are)(?: also| just| still)? (?:going|happy) to|(?:'ve|'s) got to|(?: has| have)? (?:agreed|offered|promised?|volunteered) to| said s?he(?:'d|'ll| would| will))`;
const REQUEST = String.raw`(?:(?:[Cc]an|[Cc]ould|[Ww]ould|[Ww]ill) you|[Ii]f you (?:can|could)|\b(?:[Ii]|[Ww]e)(?:'ll need|'d like|'m asking|(?: do| just)? (?:need|want)) you(?: two| both| all)? to|[Yy]ou(?!(?:'ll| will| should|(?:'re| are| is) going to) (?:get|hear|see|receive|have(?! to))\b)(?:'ll need to|${MODAL})|[Pp]lease|[Kk]indly)`;

/** A clause that one of these opens gives a purpose or a condition: "so that I can check it". */
const MAIN_CLAUSE = String.raw`(?<!\b(?:[Ii]f|whether|unless|[Ww]hen|until|[Bb]efore|because|what|where|how|so that) |\S (?:so|that) (?=\S+ c(?:an|ould) ))`;

/** What follows "I'll" or "let me" without being a task: "I'll need your ID", "let me know". */
const NON_TASK = String.raw`(?:(?:need|want)(?! to)|know|not|never|admit|bet|imagine|be (?:honest|away|off))\b`;

/** What things do, as opposed to people: "Payment will go out". */
const EVENT = String.raw`(?:be|arrive|happen|follow(?! up)|cost|need(?! to)|(?:go|come) (?:out|in|live))\b`;

const AGENT_PATTERNS: [Agent['agent'], RegExp][] = [
  ['listener', new RegExp(`(?:${NAME},? )?${MAIN_CLAUSE}${REQUEST} `, 'gu')],
  [
    'speaker',
    new RegExp(
      String.raw`\b${MAIN_CLAUSE}(?:[Ii](?:${MODAL}| can| could| gotta|'d (?:better|best)| said I'd)|[Ll]et me|[Rr]emind me to) (?!${NON_TASK})`,
      'gu',
    ),
  ],
  [
    'other',
    new RegExp(
      `${MAIN_CLAUSE}${NAME}(?: (?:on|in|from) (?:my|our) \\w+)?(?:${MODAL}| can) (?!${EVENT})`,
      'gu',
    ),
  ],
  ['other', new RegExp(String.raw`\b(?:(?:[Ww]e|[Ss]ome ?(?:one|body))${MODAL}|[Ll]et's) `, 'gu')],
];
const SELF_ASSIGNMENT_PATTERN =
  /^I'm (?!going|hoping|asking)\w+ing\b|^Leave .* with me\b|^You(?:'ll| will) (?:get|hear|see|receive|have(?! to))\b(?!.* from (?!me|us))|(?: is|'s) (?:mine|on me)\b/;
const PRONOUN_PATTERN =
  /\b(?:it|(?<!so )that(?! (?:I|we|you|they|the)\b)|them|those|him|her|their|ones?)\b/;
const CONDITION_PATTERN = /\b(?:if|unless|when|once|after|before|until|as soon as|otherwise)\b/i;
const CLAUSE_END_PATTERN = /(?:[,;:]| and| so| but)(?: then)? $/;
const MIN_INDEPENDENT_WORD_COUNT = 5;
const OPENING_NAME_PATTERN = new RegExp(`^${NAME}, `, 'u');
const PREDICTION_PATTERN = /'ll\b|\b(?:will|going to)\b/;

/** A name after one of these is an object, not an addressee: "if you hear from Dana, can you". */
const OBJECT_PREFIX_PATTERN = /\b(?:to|from|with|for|about|at|in|on|of|by|the) $/;
const CLAUSE_BOUNDARY_PATTERN = new RegExp(
  String.raw`(?:,? and(?: then)?|;) (?=(?:[Ii]|you|\p{Lu}\p{Ll}+)(?:${MODAL}| can|, ${REQUEST}) )(?<!\p{Lu}\p{Ll}+ and (?=I ))`,
  'u',
);
const ADVERB_PATTERN =
  /^(?:(?:just|also|please|kindly|then|definitely|quickly|go ahead and|need to|have to) )+/;

/** "We" and "someone" are nobody in particular. */
export function isIdentifiable({ agent, name }: Agent): boolean {
  return agent !== 'other' || name !== undefined;
}

function parseAgentName({ input, index, groups }: RegExpExecArray): string | undefined {
  return OBJECT_PREFIX_PATTERN.test(input.slice(0, index)) ? undefined : parseName(groups?.name);
}

/** Returns the first subject in `text` that takes on or is given a task, a person if possible. */
function findAgent(text: string): (Agent & { match: RegExpExecArray }) | undefined {
  const agents = AGENT_PATTERNS.flatMap(([agent, pattern]) =>
    Array.from(text.matchAll(pattern), (match) => ({ agent, match, name: parseAgentName(match) })),
  )
    .filter(({ agent, match, name }) => agent !== 'other' || !match.groups?.name || name)
    .sort((first, second) => first.match.index - second.match.index);
  return agents.find(isIdentifiable) ?? agents[0];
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
  const { agent, match, name } = findAgent(cleanText) ?? {};
  if (!agent || !match) {
    // "Dana, the engineer will call you" tells Dana something, and asks nothing of her.
    if (!openingName || PREDICTION_PATTERN.test(cleanText)) return undefined;
    const action = cleanText.replace(OPENING_NAME_PATTERN, '').replace(ADVERB_PATTERN, '');
    return { clause, cleanText, agent: 'listener', name: openingName, action };
  }

  const subject = match.groups?.name;
  const action = cleanText.slice(match.index + match[0].length).replace(ADVERB_PATTERN, '');
  const preamble = cleanText.slice(0, match.index);
  return {
    clause,
    cleanText,
    agent,
    name: agent === 'listener' ? (name ?? findAddressee(cleanText)) : name,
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
