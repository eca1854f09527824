import { capitalizeText } from '../../text/remove-fillers';
import { tagTokens } from '../../text/tag-tokens';
import { countDisfluencies } from './disfluencies';
import type { EditedSentence } from './edited-sentence';
import { MAX_TITLE_LENGTH } from './phrases/format-title';
import { listTopicLemmas } from './topic-words';

/** A later announcement introduces only a part of the conversation or topic. */
const OPENING_SENTENCE_COUNT = 8;

/** In a long conversation, the words of its topic recur at least this often. */
const MIN_MENTIONS_PER_SENTENCE = 0.025;

const INTENTION = String.raw`(?:let's|(?:I|we)(?:'ll| will|(?:'\w+)? (?:\w+ )?(?:going|want(?:ed)?|like|here|need) to))`;
const ANNOUNCEMENT = [
  String.raw`${INTENTION} (?:be )?(?:(?:talk(?:ing)?|tell you|speak|chat)(?: to you| today)? about|discuss|share(?: with you)?|go (?:through|over)|sort out|figure out|review|look at|cover)`,
  String.raw`(?:I'm|we're) (?:calling|talking) about`,
  String.raw`(?:today|(?:this|today's|my) (?:meeting|call|talk|lecture|episode)) is (?:all )?(?:about|on)`,
  String.raw`(?:the main thing|(?:the|our|my|today's) (?:topic|subject))(?: for)?(?: today)? is`,
].join('|');
const REQUEST = String.raw`(?:I would like|I'd like|I'm calling) to(?! (?:know|start|begin|thank|welcome|introduce|say|share|show|present|tell|talk|ask)\b)`;
const TOPIC = String.raw`(?:the |our |a few |an? |some )?(.+?)(?=[,.;:?!]| - | (?:today|briefly|first|because|so|which|that|by|and (?:what|how|why|then|this|I|we))\b)`;

const ANNOUNCEMENT_PATTERN = new RegExp(String.raw`\b(?:${ANNOUNCEMENT}) ${TOPIC}`, 'i');
/** At the start of a call, what the caller wants is its subject: "I would like to pay a bill". */
const OPENING_PATTERN = new RegExp(String.raw`\b(?:${ANNOUNCEMENT}|${REQUEST}) ${TOPIC}`, 'i');
const CONTEXT_WORD_PATTERN =
  /\b(?:I|we|you|it|they|them|this|these|those|bit|kind of|little|research|work|screen|slides)\b/i;

function parseAnnouncement({ cleanText, index }: EditedSentence): string | undefined {
  const pattern = index < OPENING_SENTENCE_COUNT ? OPENING_PATTERN : ANNOUNCEMENT_PATTERN;
  const topic = pattern.exec(cleanText)?.[1]?.replace(/\b(?:my|our|your) /g, '');
  const isUsable =
    topic !== undefined &&
    topic.length <= MAX_TITLE_LENGTH &&
    !CONTEXT_WORD_PATTERN.test(topic) &&
    countDisfluencies(`${topic}.`) === 0;
  return isUsable ? topic : undefined;
}

/** Finds the subject that a speaker names at the start: "Today we'll talk about inflation". */
export function findAnnouncedTopic(sentences: readonly EditedSentence[]): string | undefined {
  const spokenLemmas = sentences.flatMap(({ cleanTokens }) => listTopicLemmas(cleanTokens));
  const announcedTopic = sentences
    .slice(0, OPENING_SENTENCE_COUNT)
    .flatMap((sentence) => parseAnnouncement(sentence) ?? [])
    .find((topic) => {
      const topicLemmas = new Set(tagTokens(topic).map(({ lemma }) => lemma));
      const mentionCount = spokenLemmas.filter((lemma) => topicLemmas.has(lemma)).length;
      return mentionCount > sentences.length * MIN_MENTIONS_PER_SENTENCE;
    });
  return announcedTopic && capitalizeText(announcedTopic);
}
