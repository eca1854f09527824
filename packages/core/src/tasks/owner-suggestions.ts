import type { Services } from '../services';
import { listSpeakers } from '../transcripts/speakers';
import { getOwnerKey } from './task-owner';

const MAX_SUGGESTION_COUNT = 8;

/** Returns the conversation's speakers, then earlier owners, with one name for each owner key. */
export async function listOwnerCandidates(
  { stores }: Services,
  conversationId: string | null,
): Promise<string[]> {
  const segments = conversationId ? await stores.segments.listSegments(conversationId) : [];
  const names = [...listSpeakers(segments), ...(await stores.tasks.listOwners())];
  return [...new Map(names.map((name) => [getOwnerKey(name), name])).values()];
}

export function suggestOwners(candidates: string[], typedText: string): string[] {
  const typedKey = getOwnerKey(typedText);
  return candidates
    .filter((name) => name !== typedText && getOwnerKey(name).includes(typedKey))
    .slice(0, MAX_SUGGESTION_COUNT);
}
