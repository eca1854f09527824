import { expect, test, vi } from 'vitest';

import { startWithAnalysedConversation } from '../../../../test/support/analysed-conversation';
import {
  importSilentWav,
  startTestServices,
  waitForProcessing,
} from '../../../../test/support/test-services';
import { searchConversations } from '../search/search-conversations';
import { changeSegmentSpeaker, correctSegment } from './correct-segment';

test('search finds the corrected words and not the replaced ones', async () => {
  const services = await startTestServices();
  const { id } = await waitForProcessing(services, await importSilentWav(services));
  const segments = await services.stores.segments.listSegments(id);

  await correctSegment(services, segments[1].id, 'Checkout errors tripled.');

  expect(await searchConversations(services.stores.textSearch, 'tripled', 9)).toHaveLength(1);
  expect(await searchConversations(services.stores.textSearch, 'doubled', 9)).toEqual([]);
});

test('the key points stop quoting the replaced text', async () => {
  const { services, id, decision } = await startWithAnalysedConversation();

  await correctSegment(services, decision.segmentId!, 'Nothing is settled yet.');

  const { keyPoints } = await waitForProcessing(services, id);
  expect(keyPoints.map(({ text }) => text)).not.toContain(decision.text);
});

test("the conversation is analysed again with a segment's new speaker", async () => {
  const { services, id, decision } = await startWithAnalysedConversation();
  const analyseTranscript = vi.spyOn(services.agent, 'analyseTranscript');

  await changeSegmentSpeaker(services, decision.segmentId!, 'Dana');

  await waitForProcessing(services, id);
  const [{ segments }] = analyseTranscript.mock.lastCall!;
  expect(segments.filter(({ speaker }) => speaker === 'Dana')).toMatchObject([
    { id: decision.segmentId },
  ]);
});
