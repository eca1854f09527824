import type { BriefVersion } from '@saidso/core/briefs/brief';
import { renderMarkdownBlocks } from '@saidso/core/export/render-markdown';
import { expect, test } from 'vitest';

import { createBriefDocument } from './brief-document';

async function renderBrief(pointText: string) {
  const source = { kind: 'document', name: 'Offer.pdf', pageNumber: 3 };
  const version = {
    sections: [{ heading: 'Facts', points: [{ text: pointText, source }] }],
    questions: [{ text: 'Why so much?' }],
  } as BriefVersion;
  const { blocks } = await createBriefDocument(version, {
    title: 'Renewal',
    subtitle: 'Version 1',
    questionsHeading: 'Questions',
    describeSource: async () => 'Offer.pdf',
  });
  return renderMarkdownBlocks(blocks);
}

test('lists each point with its source, then the questions', async () => {
  expect(await renderBrief('Seats cost $380.')).toBe(
    '## Facts\n\n- Seats cost $380. *(Offer.pdf)*\n\n## Questions\n\n1. Why so much?',
  );
});

test("keeps a file's markup as text, without its control characters", async () => {
  expect(await renderBrief('<b>**bold**\u0002')).toContain(String.raw`- \<b\>\*\*bold\*\* *(`);
});
