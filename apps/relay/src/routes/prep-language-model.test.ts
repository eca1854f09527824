import { afterAll, expect, test } from 'vitest';

import { type FakeReply, startFakeOllama } from '../../../../test/support/fake-ollama';
import {
  createBriefRequest,
  createCoachRequest,
  createFillerLines,
  listPointTexts,
} from '../../../../test/support/prep/renewal-scenario';
import { startTestRelay } from '../../../../test/support/start-relay';
import { countPointWords } from '../prep/brief/brief-length';

const PRICE_SENTENCE = 'The renewal price is $96,000 a year for 240 seats.';

let createReply: (input: string) => FakeReply;

const ollama = await startFakeOllama({
  createReply: ({ messages }) => createReply(messages[1]?.content ?? ''),
});
const relay = await startTestRelay({ environment: ollama.environment });

afterAll(async () => {
  await relay.close();
  await ollama.close();
});

const getLastInput = () => ollama.chatRequests.at(-1)?.messages[1]?.content;

/** The model writes `texts`, each of them citing the price in the proposal. */
async function requestBrief(texts: string[], overrides = {}) {
  createReply = (input) => {
    const sourceIndex = Number(/\[(\d+)\][^\n]*\$96,000/.exec(input)?.[1]);
    return {
      sections: [{ heading: 'Price', points: texts.map((text) => ({ sourceIndex, text })) }],
      questions: [{ sourceIndex, text: 'Why so much?', answerSourceIndexes: [sourceIndex] }],
    };
  };
  return (await relay.postJson('/brief', createBriefRequest(overrides))).json();
}

test("gives each of the model's points its source", async () => {
  const { sections } = await requestBrief(['They pay $96k for 240 seats.']);

  expect(sections[0].points).toEqual([
    {
      text: 'They pay $96k for 240 seats.',
      source: { kind: 'document', name: 'proposal.txt', pageNumber: null },
    },
  ]);
});

test("replaces a point that invents a figure with its source's words", async () => {
  expect(listPointTexts(await requestBrief(['They pay $69,000.']))).toEqual([PRICE_SENTENCE]);
});

test('sends a fact from the end of a file that exceeds the context', async () => {
  const text = [...createFillerLines(3000), PRICE_SENTENCE].join('\n');

  await requestBrief(['The price.'], { documents: [{ name: 'handbook.txt', text }] });

  expect(getLastInput()).toContain(PRICE_SENTENCE);
});

test('passes any instruction to the model, after the previous version', async () => {
  const previousVersion = await requestBrief(['The price is fixed.']);

  await requestBrief(['Der Preis ist fest.'], {
    refinement: { instruction: 'in German', previousVersion },
  });

  expect(getLastInput()).toMatch(/- The price is fixed\.\n.*\nInstruction: in German$/s);
});

test('"shorter" is shorter even if the model ignores it', async () => {
  const texts = ['The price is fixed.', 'It covers every seat.', 'It is paid yearly.'];
  const previousVersion = await requestBrief(texts);

  const version = await requestBrief(texts, {
    refinement: { instruction: 'shorter', previousVersion },
  });

  expect(countPointWords(version)).toBeLessThan(countPointWords(previousVersion));
});

test("scores the model's review on the rubric, and counts fillers itself", async () => {
  createReply = () => ({
    pointCoverage: ['none'],
    specifics: 'full',
    strengths: 'Calm.',
    suggestion: 'Name the price.',
  });
  const transcript = `Um, ${createCoachRequest().transcript}`;

  const response = await relay.postJson('/coach', createCoachRequest({ transcript }));

  expect(await response.json()).toMatchObject({
    score: 2,
    fillerCount: 1,
    suggestion: 'Name the price.',
  });
});

test('fails instead of changing engine if the model output is invalid', async () => {
  createReply = () => 'not JSON';

  const response = await relay.postJson('/brief', createBriefRequest());

  expect((await response.json()).error.code).toBe('invalid_model_output');
});
