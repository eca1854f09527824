import mammoth from 'mammoth';
import { expect, test, vi } from 'vitest';

import { startTestServices } from '../../../../test/support/test-services';
import { createDocument } from './create-document';
import { SHARED_FILE_LIFETIME_MS } from './share-bytes';
import { type ExportFormat, shareDocument } from './share-document';

async function shareNotes(
  format: ExportFormat,
  { title = 'Launch', markdown = 'Confidential plan' } = {},
) {
  const services = await startTestServices();
  await shareDocument(services, createDocument({ title, subtitle: 'March 6', markdown }), format);
  return services.device;
}

async function readSharedDocx(source: { title?: string; markdown?: string }) {
  const { shareSheet } = await shareNotes('docx', source);
  return (await mammoth.convertToHtml({ buffer: shareSheet.files[0].bytes })).value;
}

test('a DOCX file has real headings and lists', async () => {
  const html = await readSharedDocx({
    markdown: '## Next steps\n\n- **Dana**: send it\n\n1. Why?',
  });

  expect(html).toContain(
    '<h1>Next steps</h1><ul><li><strong>Dana</strong>: send it</li></ul><ol><li>Why?</li></ol>',
  );
});

test('a DOCX file keeps every script, and markup as text', async () => {
  const html = await readSharedDocx({ title: 'Ελληνικά Привет 会議 مرحبا 🎉 a<b & c' });

  expect(html).toContain('Ελληνικά Привет 会議 مرحبا 🎉 a&lt;b &amp; c');
});

test('a DOCX file omits characters that XML forbids', async () => {
  expect(await readSharedDocx({ markdown: 'a\u0000b\u000Bc' })).toContain('<p>abc</p>');
});

test('a file is named after the title, without path or URI syntax', async () => {
  const { shareSheet } = await shareNotes('pdf', { title: '../会議 Überprüfung #1 50%' });

  expect(shareSheet.files).toMatchObject([
    { name: '会議 Überprüfung 1 50.pdf', mimeType: 'application/pdf' },
  ]);
});

test('formatted copy puts HTML on the clipboard', async () => {
  const { clipboard } = await shareNotes('clipboard');

  expect(clipboard.content).toEqual({ html: expect.stringContaining('<h1>Launch</h1>') });
});

test('a shared file is deleted after its lifetime', async () => {
  const device = await shareNotes('markdown');
  expect(device.readRawStorage().includes('Confidential plan')).toBe(true);

  device.clock.advanceTime(SHARED_FILE_LIFETIME_MS);

  await vi.waitFor(
    () => expect(device.readRawStorage().includes('Confidential plan')).toBe(false),
    { timeout: 10_000 },
  );
});
