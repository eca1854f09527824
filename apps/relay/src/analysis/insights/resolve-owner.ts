import { STOP_WORDS } from '../../engines/glove/stop-words';
import { cleanSentence } from '../../text/remove-fillers';
import { classifyReply } from './classify-reply';
import { type EvidenceMatch, isSpokenNearby } from './evidence-index';
import { inferAgent } from './infer-agent';
import { type Agent, isIdentifiable, parseCommitments } from './parse-commitments';

const GROUP_PATTERN =
  /\b(?:(?:all|each|both|one|any|either) of you|you (?:all|both|two|guys))\b|(?:^|(?:,|\b(?:and|so|can|could|need|want)) )every(?:one|body)\b/i;
const INDEFINITE_OWNER_PATTERN = /^(?:\p{Ll}|(?:Some|Every|Any|No) ?(?:one|body)$)/u;

function listSpeakers(match: EvidenceMatch): string[] {
  return [match.segment.speaker ?? [], match.otherSpeakers].flat();
}

/** Expands "Dana" to the speaker "Dana Reyes", so that one person's tasks have one owner. */
function expandName(name: string, match: EvidenceMatch): string {
  const [speaker, namesake] = listSpeakers(match).filter((label) =>
    `${label} `.startsWith(`${name} `),
  );
  return speaker && !namesake ? speaker : name;
}

/** Returns whoever answers a task with "I'll do it". */
function findVolunteer({ reply, isReplyImmediate }: EvidenceMatch): string | null {
  return reply && isReplyImmediate && classifyReply(reply) === 'volunteering'
    ? reply.speaker
    : null;
}

/** "You" is whoever answers the request, or else the other party of a dialogue. */
function findListener(match: EvidenceMatch): string | null {
  const { passage, reply, isReplyImmediate, speakerCount, otherSpeakers } = match;
  if (GROUP_PATTERN.test(passage)) return findVolunteer(match);
  const replyKind = classifyReply(reply);
  if (replyKind === 'refusal') return null;
  if (reply && (replyKind || (isReplyImmediate && passage.endsWith('?')))) return reply.speaker;
  return speakerCount === 2 ? (otherSpeakers[0] ?? null) : null;
}

function resolveAgent({ agent, name }: Agent, match: EvidenceMatch): string | null {
  if (agent === 'speaker') return match.segment.speaker;
  // "Payment will follow" names nobody where people also say "the payment".
  if (name !== undefined && !isSpokenNearby(`the ${name}`, match)) return expandName(name, match);
  return agent === 'listener' ? findListener(match) : null;
}

function listOwners(text: string, match: EvidenceMatch): (string | null)[] {
  return parseCommitments(text)
    .filter(isIdentifiable)
    .map((commitment) => resolveAgent(commitment, match));
}

function verifyOwnerHint(ownerHint: string | null, match: EvidenceMatch): string | null {
  if (!ownerHint) return null;
  const owner = expandName(ownerHint, match);
  if (listSpeakers(match).includes(owner)) return owner;
  const isName =
    !STOP_WORDS.has(ownerHint.toLowerCase()) && !INDEFINITE_OWNER_PATTERN.test(ownerHint);
  return isName && isSpokenNearby(ownerHint, match) ? owner : null;
}

function inferOwner(match: EvidenceMatch): string | null {
  const agent = inferAgent(cleanSentence(match.passage));
  return agent ? resolveAgent(agent, match) : null;
}

/**
 * Returns the owner that the evidence's grammar gives. `ownerHint` chooses among several, and
 * applies alone where the grammar states none, as in languages other than English.
 */
export function resolveOwner(
  match: EvidenceMatch,
  ownerHint: string | null,
  language = 'en',
): string | null {
  const hintedOwner = verifyOwnerHint(ownerHint, match);
  if (language !== 'en') return hintedOwner;
  const statedOwners = listOwners(match.passage, match);
  // A language model's evidence may start after the "I'll".
  const owners =
    statedOwners.length > 0 ? statedOwners : listOwners(match.leadIn + match.passage, match);
  if (owners.length === 0) return findVolunteer(match) ?? hintedOwner ?? inferOwner(match);
  return hintedOwner && owners.includes(hintedOwner) ? hintedOwner : (owners[0] ?? null);
}
