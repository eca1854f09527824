import { expect, test, vi } from 'vitest';

import { embedScripted } from '../../../../dev/scripted/scripted-embedding';
import { addTranscript, createSegments } from '../../../../test/support/ask-library';
import { startTestServices } from '../../../../test/support/test-services';
import { INDEXING_DELAY_MS } from './background-indexer';
import { retrieveSegments } from './retrieve-segments';

const FILLER_TEXTS = Array(30).fill('Nothing relevant happened.');

/** Starts services whose embedding model treats "doctor" as "physician", and can be renamed. */
async function startWithSynonymModel() {
  const model = { name: 'first' };
  const embedTexts = async ({ texts }) => ({
    ...(await embedScripted({ texts: texts.map((text) => text.replace('doctor', 'physician')) })),
    model: model.name,
  });
  return { model, services: await startTestServices({ agent: { embedTexts } }) };
}

async function retrieveTexts(services, text) {
  return (await retrieveSegments(services, { text })).map((segment) => segment.text);
}

async function runBackgroundIndexing({ device, stores }) {
  device.clock.advanceTime(INDEXING_DELAY_MS);
  await vi.waitUntil(async () => (await stores.vectors.listStaleConversationIds()).length === 0, {
    timeout: 30_000,
  });
}

test('returns 20 segments, starting with the match', async () => {
  const services = await startTestServices();
  await addTranscript(services, [...FILLER_TEXTS, 'We are launching soon.', ...FILLER_TEXTS]);

  const texts = await retrieveTexts(services, 'launch');

  expect(texts).toEqual(['We are launching soon.', ...FILLER_TEXTS.slice(0, 19)]);
});

test('includes the reply that follows a match', async () => {
  const services = await startTestServices();
  await addTranscript(services, [
    ...FILLER_TEXTS,
    'When is the launch?',
    'March 14.',
    ...FILLER_TEXTS,
  ]);

  expect(await retrieveTexts(services, 'launch')).toContain('March 14.');
});

test('finds a segment by its vector alone', async () => {
  const { services } = await startWithSynonymModel();
  await addTranscript(services, ['The physician called.']);

  expect(await retrieveTexts(services, 'doctor')).toEqual(['The physician called.']);
});

test('never compares a question with the vectors of another model', async () => {
  const { services, model } = await startWithSynonymModel();
  await addTranscript(services, ['The physician called.']);

  model.name = 'second';

  expect(await retrieveTexts(services, 'doctor')).toEqual([]);
});

test('re-indexes in the background once a question reveals a new model', async () => {
  const { services, model } = await startWithSynonymModel();
  await addTranscript(services, ['The physician called.']);
  model.name = 'second';
  await retrieveTexts(services, 'doctor');

  await runBackgroundIndexing(services);

  expect(await retrieveTexts(services, 'doctor')).toEqual(['The physician called.']);
});

test('embeds appended segments in the background', async () => {
  const { services } = await startWithSynonymModel();
  const { id } = await addTranscript(services, []);
  const segments = createSegments(services, id, ['The physician called.']);
  await services.stores.segments.appendSegments(id, segments, { transcribedMs: 5_000 });

  await runBackgroundIndexing(services);

  expect(await retrieveTexts(services, 'doctor')).toEqual(['The physician called.']);
});
