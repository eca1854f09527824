import { expect, test } from 'vitest';

import { sanitizeFileName } from './temporary-file';

test.each([
  ['会議 Überprüfung.pdf', '会議 Überprüfung.pdf'],
  ['../../a/b:c.md', 'a b c.md'],
  ['???.txt', 'file.txt'],
  [`${'😀'.repeat(100)}.docx`, `${'😀'.repeat(60)}.docx`],
])('sanitizeFileName(%s)', (fileName, expectedName) => {
  expect(sanitizeFileName(fileName)).toBe(expectedName);
});
