import type { IndexedConversation, IndexedSpeaker } from '../search/retrieval-store';
import { getOwnerKey } from '../tasks/task-owner';
import type { ParsedQuestion } from './parse-question';

/** There are no accounts, so a speaker or owner is the user only under one of these names. */
export function isUserName(name: string): boolean {
  return /^(?:me|myself|i|you)$/i.test(name);
}

export function isAboutUser({ text, names }: ParsedQuestion): boolean {
  return names.length === 0 && /\b(?:i|my|mine)\b/i.test(text);
}

/** Whether `question` names `person`, or names nobody. */
export function includesPerson({ names }: ParsedQuestion, person: string | null): boolean {
  return names.length === 0 || names.map(getOwnerKey).includes(getOwnerKey(person ?? ''));
}

/** Returns the keys of the conversations in which a matching speaker speaks. */
export function listSpeakerConversationKeys(
  speakers: IndexedSpeaker[],
  matchesName: (name: string) => boolean,
): number[] {
  return speakers.flatMap(({ name, conversationKeys }) =>
    matchesName(name) ? conversationKeys : [],
  );
}

/** Returns the conversations in which the user has named their own speaker. */
export function getUserConversationIds(
  conversations: IndexedConversation[],
  speakers: IndexedSpeaker[],
): Set<string> {
  const keys = new Set(listSpeakerConversationKeys(speakers, isUserName));
  return new Set(conversations.filter(({ key }) => keys.has(key)).map(({ id }) => id));
}
