import { editSentence } from '@saidso/relay/analysis/extractive/edit-sentence';
import { listStatements } from '@saidso/relay/analysis/extractive/list-statements';

import type { TrainingConversation } from './corpora';
import type { LabelledUtterance } from './labelled-conversation';
import { simulateRecognitionErrors } from './recognition-errors';
import type { SeededRandom } from './seeded-random';

const RECOGNITION_ERROR_RATE = 0.35;
const INSERTION_RATE = 1 / 70;
const JOINED_FRACTION = 0.3;
const CONVERSATIONS_PER_JOIN = 25;
const MAX_EXCERPT_LENGTH = 3;

/** The label of a question or a rejected proposal depends on its reply. */
function needsReply({ text, labels }: LabelledUtterance): boolean {
  return text.endsWith('?') || labels.includes('rejected');
}

function isSelfContained(utterance: LabelledUtterance): boolean {
  const cleanText = editSentence(utterance.text);
  return !needsReply(utterance) && listStatements(cleanText).some(({ text }) => text === cleanText);
}

function isOutcome({ labels }: LabelledUtterance): boolean {
  return labels.includes('decision') || labels.includes('action');
}

function createConversation(utterances: LabelledUtterance[]): TrainingConversation {
  return { id: '', corpus: 'written', abstract: [], utterances };
}

/** A recording of a sentence or two can hold an insight, so training needs such examples. */
function sampleExcerpt(
  { utterances }: TrainingConversation,
  random: SeededRandom,
): TrainingConversation[] {
  const startIndex = random.nextInteger(utterances.length);
  const excerpt = utterances.slice(
    startIndex,
    startIndex + 1 + random.nextInteger(MAX_EXCERPT_LENGTH),
  );
  return excerpt.some(needsReply) ? [] : [createConversation(excerpt)];
}

/** Without this, the network would learn that only a short conversation is rich in insights. */
function joinConversations(
  conversations: readonly TrainingConversation[],
  random: SeededRandom,
): TrainingConversation[] {
  const remaining = random.shuffleItems(conversations);
  const joined: TrainingConversation[] = [];
  while (remaining.length > conversations.length * (1 - JOINED_FRACTION)) {
    const parts = remaining.splice(-CONVERSATIONS_PER_JOIN);
    joined.push(createConversation(parts.flatMap(({ utterances }) => utterances)));
  }
  return [...remaining, ...joined];
}

/** Without this, the network would overlook a plain decision in the middle of casual talk. */
function insertStatements(
  conversation: TrainingConversation,
  pools: readonly LabelledUtterance[][],
  random: SeededRandom,
): TrainingConversation {
  const utterances = conversation.utterances.flatMap((utterance) => {
    if (random.nextFloat() >= INSERTION_RATE || needsReply(utterance)) return utterance;
    const pool = pools[random.nextInteger(pools.length)] ?? [];
    const statement = pool[random.nextInteger(pool.length)];
    if (!statement) return utterance;
    // The minutes of the meeting would have listed the statement.
    const labels = statement.labels.flatMap((label) =>
      label === 'topic_start' ? [] : [label, `minuted_${label}`],
    );
    return [utterance, { ...statement, labels, speaker: utterance.speaker }];
  });
  return { ...conversation, utterances };
}

function addRecognitionErrors(
  conversation: TrainingConversation,
  random: SeededRandom,
): TrainingConversation {
  if (random.nextFloat() >= RECOGNITION_ERROR_RATE) return conversation;
  return {
    ...conversation,
    utterances: simulateRecognitionErrors(conversation.utterances, random),
  };
}

/** Returns the conversations of one epoch. */
export function augmentConversations(
  conversations: readonly TrainingConversation[],
  random: SeededRandom,
): TrainingConversation[] {
  const written = conversations.filter(({ corpus }) => corpus === 'written');
  const recorded = conversations.filter(({ corpus }) => corpus !== 'written');
  const statements = written.flatMap(({ utterances }) => utterances).filter(isSelfContained);
  // Half of the insertions are no outcome, so that a change of style alone means nothing.
  const pools = [
    statements.filter(isOutcome),
    statements.filter((statement) => !isOutcome(statement)),
  ];
  const corrupted = written.map((conversation) => addRecognitionErrors(conversation, random));
  return [
    ...[...joinConversations(corrupted, random), ...recorded].map((conversation) =>
      insertStatements(conversation, pools, random),
    ),
    ...written.flatMap((conversation) => sampleExcerpt(conversation, random)),
  ];
}
