import { expect, test } from 'vitest';

import { createSearchSnippet } from './search-snippet';

test.each([
  ['The Café is open', 'cafe ope', 'The [Café] is [open]'],
  ['Sales rose 50% today', '50%', 'Sales rose [50][%] today'],
  ['我们决定发布产品', '发布', '我们决定[发布]产品'],
  [`${'introduction '.repeat(9)}launch day`, 'launch', '…introduction introduction [launch] day'],
])('marks the matches in "%s"', (text, query, expectedSnippet) => {
  const parts = createSearchSnippet(text, query);

  expect(parts.map((part) => (part.isMatch ? `[${part.text}]` : part.text)).join('')).toBe(
    expectedSnippet,
  );
});
