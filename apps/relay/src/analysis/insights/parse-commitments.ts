import { STOP_WORDS } from '../../engines/glove/stop-words';
import { cleanSentence } from '../../text/remove-fillers';
import { tagTokens } from '../../text/tag-tokens';
import { TIME_WORDS } from '../../text/time-words';

/** Who is to do what, as one English clause states it. */
export interface Commitment {
  /** The clause, verbatim. */
  clause: string;
  agent: 'speaker' | 'listener' | 'other';
  /** The agent's name, if it was spoken. */
  name: string | undefined;
  /** The verb phrase, if nothing but the agent precedes it: "send the deck by Friday." */
  action: string | undefined;
}

const NAME = String.raw`(?<name>(?:(?:Dr|Mrs?|Ms|Prof)\.? )?\p{Lu}[\p{L}-]+(?: (?:and )?\p{Lu}[\p{L}-]+)?)`;
const MODAL = String.raw`(?:'ll| will| shall| must| should| needs? to| ha(?:ve|s) to|(?:'m|'s|'re| am| is| are) (?:going|happy) to|(?:'ve|'s) got to|(?: has| have)? (?:agreed|offered|promised?|volunteered) to| said s?he(?:'d|'ll| would| will))`;
const REQUEST = String.raw`(?:(?:[Cc]an|[Cc]ould|[Ww]ould|[Ww]ill) you|[Ii]f you (?:can|could)|(?:I|[Ww]e)(?:'ll need| need|'d like| want) you to|[Yy]ou(?:'ll need to|${MODAL})|[Pp]lease)`;

const AGENT_PATTERNS: [Commitment['agent'], RegExp][] = [
  ['listener', new RegExp(`(?:${NAME},? )?${REQUEST} `, 'u')],
  [
    'speaker',
    new RegExp(String.raw`\b(?:[Ii](?:${MODAL}| can|'d better)|[Ll]et me|[Rr]emind me to) `, 'u'),
  ],
  ['other', new RegExp(`${NAME}(?:${MODAL}| can) (?!be )`, 'u')],
  ['other', new RegExp(String.raw`\b(?:(?:[Ww]e|[Ss]ome(?:one|body))${MODAL}|[Ll]et's) `, 'u')],
];
const SELF_ASSIGNMENT_PATTERN = /\b(?:I'm \w+ing|(?:on|with|to) me[,.]|(?:is|'s) mine)/;
const VOCATIVE_PATTERNS = [new RegExp(`^${NAME}, `, 'u'), new RegExp(`, ${NAME}[.?]$`, 'u')];
const CLAUSE_BOUNDARY_PATTERN = new RegExp(
  String.raw`(?:,? and(?: then)?|;) (?=(?:I|\p{Lu}\p{Ll}+)(?:${MODAL}|, ${REQUEST}) )(?<!\p{Lu}\p{Ll}+ and (?=I ))`,
  'u',
);
const ADVERB_PATTERN =
  /^(?:(?:just|also|please|then|definitely|quickly|go ahead and|need to|have to) )+/;
const NON_NAME_PATTERN =
  /^(?:(?:some|every|any|no)(?:one|body|thing)|thanks|sorry|folks|guys|team|note|action)$/;

function isName(text: string): boolean {
  const lowercaseText = text.toLowerCase();
  if (STOP_WORDS.has(lowercaseText) || TIME_WORDS.has(lowercaseText)) return false;
  const tag = tagTokens(text).at(-1)?.tag;
  return (
    !NON_NAME_PATTERN.test(lowercaseText) && (tag === 'PROPN' || tag === 'NOUN' || tag === 'VERB')
  );
}

function findVocative(text: string): string | undefined {
  return VOCATIVE_PATTERNS.flatMap((pattern) => pattern.exec(text)?.groups?.name ?? []).find(
    isName,
  );
}

function parseClause(clause: string): Commitment | undefined {
  const text = cleanSentence(clause);
  const vocative = findVocative(text);
  const [earliest] = AGENT_PATTERNS.flatMap(([agent, pattern]) => {
    const match = pattern.exec(text);
    if (!match) return [];
    const subject = match.groups?.name;
    const name = subject !== undefined && isName(subject) ? subject : undefined;
    return agent === 'other' && subject !== name ? [] : { agent, match, name };
  }).sort((a, b) => a.match.index - b.match.index);

  if (earliest) {
    const { agent, match, name } = earliest;
    const action = text.slice(match[0].length).replace(ADVERB_PATTERN, '');
    const isAgentFirst = match.index === 0 && match.groups?.name === name;
    return {
      clause,
      agent,
      name: agent === 'listener' ? (name ?? vocative) : name,
      action: isAgentFirst ? action : undefined,
    };
  }
  if (SELF_ASSIGNMENT_PATTERN.test(text)) {
    return { clause, agent: 'speaker', name: undefined, action: undefined };
  }
  return vocative ? { clause, agent: 'listener', name: vocative, action: undefined } : undefined;
}

/** Parses a sentence that is already known to be a follow-up. It does not decide that it is one. */
export function parseCommitments(sentence: string): Commitment[] {
  return sentence.split(CLAUSE_BOUNDARY_PATTERN).flatMap((clause) => parseClause(clause) ?? []);
}
