import { type EvidenceMatch, isSpokenNearby } from './evidence-index';
import { type Commitment, parseCommitments } from './parse-commitments';

const VOLUNTEERING_PATTERN =
  /^(?:\w+, )?(?:I(?:['’]ll| will| can)(?: (?:do|take|handle|sort)\b.* (?:it|that)\b|\.)|leave (?:it|that) (?:with|to) me|(?:I['’]m )?on it|will do)/i;

function listSpeakers(match: EvidenceMatch): string[] {
  return [match.segment.speaker ?? [], match.otherSpeakers].flat();
}

/** Expands "Dana" to the speaker "Dana Reyes", so that one person's tasks have one owner. */
function expandName(name: string, match: EvidenceMatch): string {
  return listSpeakers(match).find((speaker) => speaker.startsWith(`${name} `)) ?? name;
}

function resolveAgent({ agent, name }: Commitment, match: EvidenceMatch): string | null {
  if (name !== undefined) return expandName(name, match);
  return agent === 'speaker' ? match.segment.speaker : (match.otherSpeakers[0] ?? null);
}

function verifyOwnerHint(ownerHint: string | null, match: EvidenceMatch): string | null {
  if (!ownerHint) return null;
  const isConfirmed = listSpeakers(match).includes(ownerHint) || isSpokenNearby(ownerHint, match);
  return isConfirmed ? expandName(ownerHint, match) : null;
}

/** Returns whoever answers a task that has no owner with "I'll do it". */
function findVolunteer({ segment, nextSegment }: EvidenceMatch): string | null {
  const isReply = nextSegment !== undefined && nextSegment !== segment;
  return isReply && VOLUNTEERING_PATTERN.test(nextSegment.text) ? nextSegment.speaker : null;
}

/**
 * Returns the owner that the evidence's grammar gives. `ownerHint` chooses among several, and
 * applies alone where the grammar gives none, as in languages other than English.
 */
export function resolveOwner(match: EvidenceMatch, ownerHint: string | null): string | null {
  const hintedOwner = verifyOwnerHint(ownerHint, match);
  const owners = parseCommitments(match.passage)
    .filter(({ agent, name }) => agent !== 'other' || name !== undefined)
    .map((commitment) => resolveAgent(commitment, match));
  if (owners.length === 0) return findVolunteer(match) ?? hintedOwner;
  return owners.includes(hintedOwner) ? hintedOwner : (owners[0] ?? null);
}
