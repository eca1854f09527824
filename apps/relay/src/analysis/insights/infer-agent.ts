import { tagTokens } from '../../text/tag-tokens';
import type { Agent } from './parse-commitments';
import { findAddressee, parseName } from './parse-name';

const OWNERSHIP_PATTERN =
  /\b(?:leave (?:\w+ ){1,3}(?:with|to) me|give me (?:un)?till?|falls to me|for me is to|my (?:action|job|task|to-do)\b.{0,6} is|I owe you|I(?:'ve| have)? (?:still|also|just) (?:got|need|have) to)\b|(?: is|'s) (?:mine|(?:on )?me)\b/i;
const ASSIGNMENT_PATTERN =
  /\b(?:let (?:me|us) know|(?:can|could|would|will|might) you|do you (?:want to|mind)|you(?:'ve| have)? (?:still|also|just) (?:got|need|have) to|your (?:job|task|homework)|I (?:need|want)(?! to)|please|need (?:your|.*\bfrom your?))\b|(?: is| are|'s) you(?:rs)?(?=[,.]|$)/i;
const OBLIGATION_PATTERN = /\b(?:needs?|wants?|must|ha(?:s|ve) to)\b/i;
const OFFER_PATTERN =
  /, so I (?:can|could) |^Happy to |\byou(?:'ll| will) (?:get|hear|see|receive|have)\b(?!.* from (?!me|us))/i;

/** "I call them today" and "I'm calling them today", after a lead-in of a few words at most. */
const FIRST_PERSON_PATTERN =
  /^(?:\S+ ){0,3}?(?<!\b(?:if|when|once|until|before|after) )I(?:(?:'m| am) (?<participle>\w+ing)|(?: do(?! it| th))? (?<verb>\w+)) /i;

/** Verbs of thought, wish and speech, whose subject takes on no task. */
const NON_ACTION_VERBS = new Set(
  `agree appreciate ask assume believe bet doubt expect feel forget guess hate hear hope imagine know
  like love mean need prefer propose reckon recommend remember say suggest suppose suspect thank
  think understand wait want wish wonder`.split(/\s+/),
);

const CLAUSE_SEPARATOR_PATTERN = /[,;] | so /;
const LEAD_IN_PATTERN = /^(?:(?:and|so|but|then|also|just|well|maybe|you(?! have| get)) )+/i;

/** One of these after the first word makes that word a subject: "Work starts", "Order forms". */
const PREDICATE_TAGS = new Set(['AUX', 'VERB', 'NOUN', 'PART', 'PUNCT']);
const MIN_IMPERATIVE_TOKEN_COUNT = 3;

/** After "to", the tagger reads a word as a verb if it can be one. */
function startsWithActionVerb(text: string): boolean {
  const [, verb] = tagTokens(`to ${text.toLowerCase()}`);
  return verb?.tag === 'VERB' && verb.lemma === verb.normal && !NON_ACTION_VERBS.has(verb.lemma);
}

function isImperative(clause: string): boolean {
  const text = clause.replace(LEAD_IN_PATTERN, '');
  const tokens = tagTokens(text);
  return (
    tokens.length >= MIN_IMPERATIVE_TOKEN_COUNT &&
    !PREDICATE_TAGS.has(tokens[1]?.tag ?? '') &&
    (startsWithActionVerb(text) || /^ask /i.test(text))
  );
}

/** Speech recognition may omit the comma after a name: "Dana call the bank". */
function hasImperative(sentence: string): boolean {
  const [firstWord, ...otherWords] = sentence.split(' ');
  return (
    sentence.split(CLAUSE_SEPARATOR_PATTERN).some(isImperative) ||
    (parseName(firstWord) !== undefined && isImperative(otherWords.join(' ')))
  );
}

function statesOwnPlan(sentence: string): boolean {
  const { participle, verb } = FIRST_PERSON_PATTERN.exec(sentence)?.groups ?? {};
  const baseForm = participle ? tagTokens(`am ${participle}`)[1]?.lemma : verb;
  return baseForm !== undefined && startsWithActionVerb(baseForm);
}

/** Infers who is to act from an English `sentence` that has no "I'll", "Dana will" or "can you". */
export function inferAgent(sentence: string): Agent | undefined {
  if (OWNERSHIP_PATTERN.test(sentence)) return { agent: 'speaker' };
  const name = findAddressee(sentence);
  const isRequest =
    ASSIGNMENT_PATTERN.test(sentence) || (name !== undefined && OBLIGATION_PATTERN.test(sentence));
  if (isRequest) return { agent: 'listener', name };
  if (statesOwnPlan(sentence)) return { agent: 'speaker' };
  if (hasImperative(sentence)) return { agent: 'listener', name };
  return OFFER_PATTERN.test(sentence) ? { agent: 'speaker' } : undefined;
}
