import type { AnalyseRequest } from '@saidso/contracts/analyse';
import { subHours } from 'date-fns/subHours';
import { expect, test, vi } from 'vitest';

import { analyseScripted } from '../../../../dev/scripted/scripted-analysis';
import { startWithAnalysedConversation } from '../../../../test/support/analysed-conversation';
import { importSilentWav, waitForProcessing } from '../../../../test/support/test-services';
import { editInsight } from '../insights/review-insight';
import { trackFollowUps } from '../tasks/track-follow-ups';
import { changeConversationDate } from './change-conversation-date';
import { retryConversation } from './retry-conversation';

const EARLIER_TIME = new Date(2020, 2, 3, 10);
const EARLIER_DATE = '2020-03-03';

/** Makes every insight due on the day of the recording. */
async function analyseTranscript(request: AnalyseRequest) {
  const analysis = await analyseScripted(request);
  const deadline = request.recordingDate;
  return { ...analysis, insights: analysis.insights.map((insight) => ({ ...insight, deadline })) };
}

async function startWithFollowUp() {
  const { services, id, listInsights } = await startWithAnalysedConversation({ analyseTranscript });
  const getFollowUp = async () => (await listInsights('followup'))[0];

  async function changeDate(date = EARLIER_TIME) {
    await changeConversationDate(services, id, date);
    return waitForProcessing(services, id);
  }

  return { services, id, followUp: await getFollowUp(), getFollowUp, changeDate };
}

test('the list is ordered by the new date', async () => {
  const { services, id } = await startWithFollowUp();
  const newerId = await importSilentWav(services);

  await changeConversationDate(services, newerId, EARLIER_TIME);

  expect(await services.stores.conversations.listConversations(9)).toMatchObject([
    { id },
    { id: newerId },
  ]);
});

test('a spoken deadline follows the new date', async () => {
  const { changeDate, getFollowUp } = await startWithFollowUp();

  await changeDate();

  expect(await getFollowUp()).toMatchObject({ deadline: EARLIER_DATE });
});

test('an edited insight keeps its deadline', async () => {
  const { services, followUp, changeDate, getFollowUp } = await startWithFollowUp();
  const edit = { text: 'Send it', owner: 'Ana', deadline: '2031-01-02' };
  await editInsight(services, followUp.id, edit);

  await changeDate();

  expect(await getFollowUp()).toMatchObject(edit);
});

test('a task keeps its deadline and its insight', async () => {
  const { services, followUp, changeDate, getFollowUp } = await startWithFollowUp();
  await trackFollowUps(services, [followUp.id]);

  await changeDate();

  const { taskId } = await getFollowUp();
  expect(await services.stores.tasks.getTask(taskId)).toMatchObject({
    deadline: followUp.deadline,
  });
});

test('an insight that became a task still follows the new date', async () => {
  const { services, followUp, changeDate, getFollowUp } = await startWithFollowUp();
  await trackFollowUps(services, [followUp.id]);

  await changeDate();

  expect(await getFollowUp()).toMatchObject({ deadline: EARLIER_DATE });
});

test('an analysis in progress restarts with the new date', async () => {
  const { services, id, getFollowUp } = await startWithFollowUp();
  vi.spyOn(services.agent, 'analyseTranscript').mockImplementationOnce(async (request) => {
    await changeConversationDate(services, id, EARLIER_TIME);
    return analyseTranscript(request);
  });

  await retryConversation(services, id);
  await waitForProcessing(services, id);

  expect(await getFollowUp()).toMatchObject({ deadline: EARLIER_DATE });
});

test('another time on the same day needs no analysis', async () => {
  const { services, changeDate } = await startWithFollowUp();
  await changeDate();
  const analyseSpy = vi.spyOn(services.agent, 'analyseTranscript');

  await changeDate(subHours(EARLIER_TIME, 1));

  expect(analyseSpy).not.toHaveBeenCalled();
});

test('a future date is rejected', async () => {
  const { changeDate } = await startWithFollowUp();

  await expect(changeDate(new Date(2999, 0, 2))).rejects.toMatchObject({ code: 'future_date' });
});
