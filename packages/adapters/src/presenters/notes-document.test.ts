import { renderHtmlFragment } from '@saidso/core/export/render-html';
import { renderPlainText } from '@saidso/core/export/render-plain-text';
import { expect, test } from 'vitest';

import { createNotesDocument } from './notes-document';

const CONVERSATION = {
  title: 'Northwind call',
  createdAt: new Date(2030, 0, 8),
  durationSec: 480,
  language: 'en',
  noteStyle: 'followup',
  styledNotes: '## Draft message\n\nHi,',
};

test.each([renderPlainText, renderHtmlFragment])(
  '%o sends a follow-up without its headings',
  (render) => {
    const text = render(createNotesDocument(CONVERSATION, '## Draft message\n\nHi Priya,'));

    expect(text.replace(/<.*?>/g, '')).toBe('Hi Priya,');
  },
);

test('a follow-up keeps a heading that the user wrote', () => {
  const document = createNotesDocument(CONVERSATION, '## Our pilot\n\nHi Priya,');

  expect(renderPlainText(document)).toBe('Our pilot\nHi Priya,');
});
