import { MAX_ASK_HISTORY_COUNT } from '@saidso/contracts/ask';

import type { CallOptions } from '../agent/agent-service';
import { AppError, assertNotAborted, normalizeError } from '../errors/app-error';
import type { ProcessingServices } from '../services';
import { getToday } from '../time/local-time';
import { buildAskRequest } from './build-ask-request';
import type { ChatQuestion, ChatTurn, NewAnswer } from './chat-store';

/** A retried question that is further back than this is asked without its history. */
const SEARCHED_TURN_COUNT = 20;

export async function saveQuestion(
  { device, stores }: ProcessingServices,
  text: string,
  conversationId: string | null,
): Promise<ChatQuestion> {
  const question = {
    id: device.cryptography.generateUuid(),
    text: text.trim(),
    conversationId,
    createdAt: device.clock.getCurrentTime(),
  };
  await stores.chat.insertQuestion(question);
  return question;
}

async function listEarlierTurns(
  { stores }: ProcessingServices,
  question: ChatQuestion,
): Promise<ChatTurn[]> {
  const turns = await stores.chat.listTurns(question.conversationId, SEARCHED_TURN_COUNT);
  const index = turns.findIndex((turn) => turn.question.id === question.id);
  return turns.slice(0, Math.max(index, 0)).slice(-MAX_ASK_HISTORY_COUNT / 2);
}

async function requestAnswer(
  services: ProcessingServices,
  question: ChatQuestion,
  options: CallOptions,
): Promise<NewAnswer> {
  const { agent, device } = services;
  if (!(await device.network.isOnline())) throw new AppError('offline', 'The device is offline');
  const earlierTurns = await listEarlierTurns(services, question);
  const input = { ...question, currentDate: getToday(device.clock), earlierTurns };
  const request = await buildAskRequest(services, input, options.signal);
  assertNotAborted(options.signal);
  const response = await agent.answerQuestion(request, options);
  assertNotAborted(options.signal);

  const citedSegments = [...new Set(response.citedSegmentIds)].flatMap(
    (id) => request.segments.find((segment) => segment.id === id) ?? [],
  );
  const citedConversationIds = [
    ...citedSegments.map((segment) => segment.conversationId),
    ...response.citedConversationIds,
  ].filter((id) => request.segments.some((segment) => segment.conversationId === id));
  return {
    ...response,
    id: device.cryptography.generateUuid(),
    createdAt: device.clock.getCurrentTime(),
    citedSegmentIds: citedSegments.map(({ id }) => id),
    citedConversationIds: [...new Set(citedConversationIds)],
  };
}

/**
 * Saves the answer to a saved question, or the code of the failure, so that it can be retried.
 * The text of an aborted answer is dropped: without citations, no deletion could find it.
 */
export async function answerQuestion(
  services: ProcessingServices,
  question: ChatQuestion,
  options: CallOptions = {},
): Promise<void> {
  const { chat } = services.stores;
  try {
    await chat.saveAnswer(question, await requestAnswer(services, question, options));
  } catch (error) {
    await chat.saveError(question.id, normalizeError(error).code);
  }
}
