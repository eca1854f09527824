import { briefResponseSchema } from '@saidso/contracts/brief';
import { afterAll, expect, test } from 'vitest';

import { addDecisions } from '../../../../test/support/ask-library';
import { createGeneratedBrief } from '../../../../test/support/prep/brief-fixtures';
import { startTestRelay } from '../../../../test/support/start-relay';
import { startTestServices } from '../../../../test/support/test-services';
import { gatherLaterDecisions } from './gather-later-decisions';

const ORIGINAL = 'We decided to move the mobile launch to March 14.';
const FIRST_CHANGE = 'So we decided to move the mobile launch to March 21.';
const SECOND_CHANGE = 'We pushed the launch to April 2.';
const UNRELATED = 'We agreed to hire two designers.';

const relay = await startTestRelay();
afterAll(() => relay.close());

async function writeBrief(request) {
  return briefResponseSchema.parse(await (await relay.postJson('/brief', request)).json());
}

/** Saves one conversation for each decision, a minute apart. */
async function startWithDecisions(texts: string[]) {
  const services = await startTestServices({ agent: { writeBrief } });
  const ids = [];
  for (const text of texts) {
    ids.push((await addDecisions(services, [text])).id);
    services.device.clock.advanceTime(60_000);
  }
  return { services, ids };
}

async function listDecisionPoints(services, linkedConversationIds) {
  const { version } = await createGeneratedBrief(services, { linkedConversationIds });
  return version.sections
    .flatMap(({ points }) => points)
    .filter(({ source }) => source.kind === 'conversation');
}

test('of two linked conversations, only the later decision is given', async () => {
  const { services, ids } = await startWithDecisions([ORIGINAL, FIRST_CHANGE]);

  expect(await listDecisionPoints(services, ids)).toMatchObject([{ text: FIRST_CHANGE }]);
});

test('a change in an unlinked conversation is given, with that source', async () => {
  const { services, ids } = await startWithDecisions([ORIGINAL, FIRST_CHANGE]);

  expect(await listDecisionPoints(services, [ids[0]])).toMatchObject([
    { text: FIRST_CHANGE, source: { conversationId: ids[1] } },
  ]);
});

test('only the last of several changes is given', async () => {
  const { services, ids } = await startWithDecisions([ORIGINAL, FIRST_CHANGE, SECOND_CHANGE]);

  expect(await listDecisionPoints(services, [ids[0]])).toMatchObject([{ text: SECOND_CHANGE }]);
});

test.each([
  'We decided to move the launch party to March 21.',
  'We decided to cancel the launch party.',
  'We decided to move the web launch to March 21.',
])('"%s" does not replace the date of the mobile launch', async (laterText) => {
  const { services, ids } = await startWithDecisions([ORIGINAL, laterText]);

  expect(await listDecisionPoints(services, [ids[0]])).toMatchObject([{ text: ORIGINAL }]);
});

test('a reversal that adds a term to the subject is given beside the decision', async () => {
  const texts = ['We decided to launch in Spain.', 'We decided to launch in Italy instead.'];
  const { services, ids } = await startWithDecisions(texts);

  const points = await listDecisionPoints(services, [ids[0]]);

  expect(new Set(points.map(({ text }) => text))).toEqual(new Set(texts));
});

test('earlier and unrelated decisions are not sent to the relay', async () => {
  const { services, ids } = await startWithDecisions([ORIGINAL, FIRST_CHANGE, UNRELATED]);

  expect(await gatherLaterDecisions(services.stores, [ids[1]])).toEqual([]);
});
