import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { addTranscript } from '../../../../test/support/ask-library';
import { startTestServices } from '../../../../test/support/test-services';
import { deleteConversation } from '../conversations/delete-conversation';
import { searchConversations } from './search-conversations';

const TEXTS = [
  'The Café opens near the station.',
  'We grew by 500 users.',
  'Sales rose 50% in a year.',
  'She said "ship it" and left.',
  'A footnote is marked with * here.',
  'The rocket 🚀 is ready.',
  '我们决定三月发布产品',
];

function searchLibrary(services, query) {
  return searchConversations(services.stores.textSearch, query, 30);
}

test.each([
  ['CAFE', 0],
  ['statio', 0],
  ['NEAR', 0],
  ['50%', 2],
  ['%', 2],
  ['"ship it', 3],
  ['*', 4],
  ['🚀', 5],
  ['发布', 6],
])('%s is matched as text', async (query, textIndex) => {
  const services = await startTestServices();
  const { segments } = await addTranscript(services, TEXTS);

  const [result] = await searchLibrary(services, query);

  expect(result.match).toMatchObject({
    text: TEXTS[textIndex],
    segment: { id: segments[textIndex].id },
  });
});

test('no query is a syntax error', async () => {
  const services = await startTestServices();
  await addTranscript(services, TEXTS);
  const part = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom('"', '*', ' OR ', 'NEAR(', '^', ':', '\0'),
  );

  await fc.assert(
    fc.asyncProperty(fc.array(part), async (parts) => {
      expect(await searchLibrary(services, parts.join(''))).toBeInstanceOf(Array);
    }),
    { seed: 1 },
  );
});

test('a misspelled title is listed before transcript matches, which are newest first', async () => {
  const services = await startTestServices();
  await addTranscript(services, ['The roadmep.'], { title: 'New', ageDays: 1 });
  await addTranscript(services, ['Hello.'], { title: 'Roadmap review', ageDays: 9 });
  await addTranscript(services, ['The roadmep.'], { title: 'Old', ageDays: 5 });

  const results = await searchLibrary(services, 'roadmep');

  expect(results.map(({ conversation }) => conversation.title)).toEqual([
    'Roadmap review',
    'New',
    'Old',
  ]);
});

test('a rewritten summary is found by its new words only', async () => {
  const services = await startTestServices();
  const { id } = await addTranscript(services, ['Hello.'], { summary: 'About walnuts.' });

  await services.stores.conversations.updateConversation(id, { summary: 'About almonds.' });

  expect(await searchLibrary(services, 'walnuts')).toEqual([]);
  expect(await searchLibrary(services, 'almonds')).toMatchObject([
    { match: { text: 'About almonds.', segment: null } },
  ]);
});

test('a deleted conversation is not found', async () => {
  const services = await startTestServices();
  const { id } = await addTranscript(services, ['Walnuts.'], {
    title: 'Walnuts',
    summary: 'Walnuts.',
  });

  await deleteConversation(services, id);

  expect(await searchLibrary(services, 'walnuts')).toEqual([]);
});
