import { answerQuestion, saveQuestion } from '@saidso/core/chat/answer-question';
import { createBotInputSchema } from '@saidso/core/meetings/bot-input';
import { scheduleBot } from '@saidso/core/meetings/schedule-bot';
import type { Services } from '@saidso/core/services';

import { loadSampleConversation } from '../../dev/samples/load-sample-library';
import type { SampleConversation } from '../../dev/samples/sample-conversations';
import { createGeneratedBrief } from './prep/brief-fixtures';
import { addTask, importTextAttachment } from './task-fixtures';

export async function scheduleZoomBot(services: Services) {
  await services.connections.connectPlatform('zoom');
  const values = { invitation: 'https://zoom.us/j/1234567890', joinAt: new Date('2030-03-07') };
  await scheduleBot(services, createBotInputSchema(services.device.clock).parse(values));
}

/** Loads `sample`, and derives a task, a chat answer and a brief from it. */
export async function loadConversationWithDerivedData(
  services: Services,
  sample: SampleConversation,
) {
  const conversationId = await loadSampleConversation(services, sample);
  const [insight] = await services.stores.insights.listInsights(conversationId);
  const attachments = [await importTextAttachment(services)];
  const task = await addTask(services, { attachments, owner: '' }, { insightId: insight.id });
  await answerQuestion(
    services,
    await saveQuestion(services, 'What did we decide about the launch and the seats?', null),
  );
  const { brief } = await createGeneratedBrief(services, {
    linkedConversationIds: [conversationId],
  });
  return { conversationId, task, brief };
}
