import { analyseResponseSchema } from '@saidso/contracts/analyse';
import { afterAll, expect, test } from 'vitest';

import { createAnalyseRequest, getSegmentId } from '../../../../../test/support/analyse-request';
import {
  createInsight,
  createPartReply,
  MEETING,
} from '../../../../../test/support/analysis-replies';
import { type FakeReply, startFakeOllama } from '../../../../../test/support/fake-ollama';
import { startTestRelay } from '../../../../../test/support/start-relay';

let reply: FakeReply;

const ollama = await startFakeOllama({ createReply: () => reply });
const relay = await startTestRelay({ environment: ollama.environment });

afterAll(async () => {
  await relay.close();
  await ollama.close();
});

async function verifyModelInsights(...insights: object[]) {
  reply = createPartReply(insights);
  const response = await relay.postJson('/analyse', createAnalyseRequest(MEETING));
  return analyseResponseSchema.parse(await response.json()).insights;
}

test.each([
  ['whose evidence was never spoken', createInsight('We decided to close the Paris office.')],
  [
    'whose text its evidence does not support',
    createInsight('move the launch', { text: 'Close the Paris office.' }),
  ],
  ['whose evidence leaves out a negation', createInsight('afford that')],
  ['that the model marks as rejected', createInsight('hire an agency', { kind: 'rejected' })],
])('drops an item %s', async (_name, insight) => {
  expect(await verifyModelInsights(insight)).toEqual([]);
});

test('corrects a wrong segment index', async () => {
  const [insight] = await verifyModelInsights(
    createInsight('send the budget', { segmentIndex: 900 }),
  );
  expect(insight.segmentId).toBe(getSegmentId(1));
});

test('replaces text that has an unspoken date with the spoken words', async () => {
  const [insight] = await verifyModelInsights(
    createInsight('move the launch to March 14th', { text: 'The launch moves to March 24.' }),
  );
  expect(insight.text).toBe('move the launch to March 14th.');
});

test('merges repeated items', async () => {
  const insights = await verifyModelInsights(
    createInsight('move the launch', { text: 'The launch moves to March 14.' }),
    createInsight('We decided to move the launch to March 14th.'),
  );
  expect(insights).toHaveLength(1);
});

test('makes a paraphrased quote verbatim', async () => {
  const [quote] = await verifyModelInsights(
    createInsight('no we cant afford that', { kind: 'quote', text: 'We cannot afford it!' }),
  );
  expect(quote.text).toBe("No, we can't afford that.");
});

test('overrides a wrong owner and a computed deadline with what was spoken', async () => {
  const [followUp] = await verifyModelInsights(
    createInsight("I'll send the budget by Friday", {
      kind: 'followup',
      owner: 'Ana',
      deadline: '2027-12-25',
    }),
  );
  expect(followUp).toMatchObject({ owner: 'Ben', deadline: '2027-03-05' });
});

test('finds evidence that was copied with its line label', async () => {
  expect(
    await verifyModelInsights(createInsight(`[0] ${MEETING[0]}`, { text: 'Move the launch.' })),
  ).toHaveLength(1);
});

test('keeps a quote whose text is empty', async () => {
  const quote = createInsight("we can't afford that", { kind: 'quote', text: '' });
  expect(await verifyModelInsights(quote)).toHaveLength(1);
});

test('takes the owner from the words just before the evidence', async () => {
  const [followUp] = await verifyModelInsights(
    createInsight('send the budget', { kind: 'followup', owner: 'Ana' }),
  );
  expect(followUp.owner).toBe('Ben');
});

test("prefers the evidence's deadline to one that was spoken nearby", async () => {
  const [followUp] = await verifyModelInsights(
    createInsight("I'll send the budget by Friday", { kind: 'followup', deadline: 'March 14th' }),
  );
  expect(followUp.deadline).toBe('2027-03-05');
});
