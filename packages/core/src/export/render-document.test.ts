import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createDocument, parseMarkdown } from './create-document';
import type { Block } from './document';
import { renderHtmlFragment, renderPrintHtml } from './render-html';
import { renderMarkdown, renderMarkdownBlocks } from './render-markdown';
import { renderPlainText } from './render-plain-text';

const MARKUP_FRAGMENTS = [
  '<img src="http://127.0.0.1/a.png">',
  '![a](http://127.0.0.1/a.png)',
  '[a](b)',
  '<script>',
  '</title>',
  '<!--',
  '&amp;',
  '**',
  '_',
  '`',
  '\\',
  '# ',
  '- ',
  '1. ',
  '> ',
  '"',
  ' ',
  'word',
  '会議',
];

const markupArbitrary = fc
  .array(fc.constantFrom(...MARKUP_FRAGMENTS))
  .map((parts) => parts.join(''));

function createNotes(markdown: string, title = 'Launch') {
  return createDocument({ title, subtitle: 'March 6', markdown });
}

describe('renderPlainText', () => {
  test('has bullets and numbers but no markup', () => {
    const document = createNotes(
      '## Next steps\n\n- **Dana**: send it\n  - today\n\n## Review\n\n3. Why?',
    );

    expect(renderPlainText(document)).toBe(
      'Launch\nMarch 6\n\nNext steps\n• Dana: send it\n  • today\n\nReview\n3. Why?',
    );
  });

  test("shows a link's address", () => {
    expect(renderPlainText(createNotes('[Plan](https://example.com/plan)'))).toContain(
      'Plan (https://example.com/plan)',
    );
  });

  test('removes the escapes of a URL', () => {
    expect(renderPlainText(createNotes('https://example.com/a\\_b'))).toContain(
      'https://example.com/a_b',
    );
  });
});

describe('renderMarkdown', () => {
  test('preserves structure', () => {
    const markdown = '## Quotes\n\n> *Less* is **more**\n\n1. One\n2. Two';

    expect(renderMarkdown(createNotes(markdown))).toBe(`# Launch\n\nMarch 6\n\n${markdown}\n`);
  });

  test('a line break is a hard break', () => {
    expect(renderMarkdown(createNotes('Best regards\nPriya'))).toContain('Best regards  \nPriya');
  });

  test('a list with nested bullets stays tight', () => {
    const markdown = '- One\n  - Nested\n- Two';

    expect(renderMarkdownBlocks(parseMarkdown(markdown))).toBe(markdown);
  });

  test('escapes the title', () => {
    expect(renderMarkdown(createNotes('', '![a](b) <i>'))).toContain('# !\\[a\\](b) \\<i\\>');
  });

  test('any literal text parses back to itself', () => {
    fc.assert(
      fc.property(markupArbitrary, (text) => {
        const blocks: Block[] = [{ type: 'paragraph', spans: [{ text: `${text}.`.trim() }] }];

        expect(parseMarkdown(renderMarkdownBlocks(blocks))).toEqual(blocks);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('HTML', () => {
  test('shows markup as text', () => {
    expect(renderHtmlFragment(createNotes('a<b & <i>c</i>'))).toContain(
      'a&lt;b &amp; &lt;i&gt;c&lt;/i&gt;',
    );
  });

  test('keeps the line breaks of a paragraph', () => {
    expect(renderHtmlFragment(createNotes('Best regards\nPriya'))).toContain(
      'Best regards<br>Priya',
    );
  });

  test('no title or notes can add an image, script, link or comment', () => {
    fc.assert(
      fc.property(markupArbitrary, markupArbitrary, (markdown, title) => {
        expect(renderPrintHtml(createNotes(markdown, title))).not.toMatch(/<(img|script|a |!--)/);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
