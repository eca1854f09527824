import { answerQuestion, saveQuestion } from '@saidso/core/chat/answer-question';
import type { Services } from '@saidso/core/services';

import { loadSampleConversation } from '../../dev/samples/load-sample-library';
import type { SampleConversation } from '../../dev/samples/sample-conversations';
import { createGeneratedBrief } from './prep/brief-fixtures';
import { addTask, importTextAttachment } from './task-fixtures';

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
    await saveQuestion(services, 'What did we decide about the launch?', null),
  );
  const { brief } = await createGeneratedBrief(services, {
    linkedConversationIds: [conversationId],
  });
  return { conversationId, task, brief };
}
