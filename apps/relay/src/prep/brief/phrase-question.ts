import { TIME_WORDS } from '../../text/time-words';
import { quoteSentence } from '../quote-text';
import { listContentWords } from '../terms';
import { formatDay, isOverdue, type RankedEvidence } from './evidence';
import { findTopicPhrase } from './find-topic-phrase';

type Item = NonNullable<RankedEvidence['item']>;

function phrasePassageQuestion(text: string, topic: string): string {
  if (/[\p{Sc}%]/u.test(text)) return `Can you walk me through the numbers on ${topic}?`;
  const hasTime = listContentWords(text).some((word) => TIME_WORDS.has(word.replace(/s$/, '')));
  return hasTime ? `What is the timing on ${topic}?` : `What do I need to know about ${topic}?`;
}

function phraseTaskQuestion(item: Item, currentDate: string): string {
  const task = quoteSentence(item.text);
  return item.deadline && isOverdue(item, currentDate)
    ? `This was due on ${formatDay(item.deadline)}: ${task} What happened, and when will it be done?`
    : `This is still to do: ${task} Where does it stand, and when will it be done?`;
}

/**
 * Words a question as the other side would ask it. A question on a fact or decision names only its
 * topic, so that it does not reveal the answer. Returns `undefined` if there is no clear topic.
 */
export function phraseQuestion(
  { kind, text, item }: RankedEvidence,
  goalTerms: Set<string>,
  currentDate: string,
): string | undefined {
  if (kind === 'goal') return 'What do you want to come out of this meeting, and why?';
  if (!item) {
    const topic = findTopicPhrase(text, goalTerms);
    return topic && phrasePassageQuestion(text, topic);
  }
  const day = formatDay(item.recordingDate);
  switch (item.kind) {
    case 'task':
      return phraseTaskQuestion(item, currentDate);
    case 'question':
      return `This was left open on ${day}: ${quoteSentence(text)} What is your answer?`;
    case 'insight':
      return `This came up on ${day}: ${quoteSentence(text)} What do you say to that?`;
    case 'decision': {
      const topic = findTopicPhrase(text, goalTerms);
      return topic
        ? `Remind me: what did we decide about ${topic}, and does it still hold?`
        : `This was decided on ${day}: ${quoteSentence(text)} Does it still hold, and why?`;
    }
  }
}
