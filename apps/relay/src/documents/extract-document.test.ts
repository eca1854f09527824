import {
  Document,
  FootnoteReferenceRun,
  Packer,
  Paragraph,
  Table,
  TableCell,
  TableRow,
  TextRun,
} from 'docx';
import { describe, expect, test } from 'vitest';

import { createPdf } from '../../../../test/support/prep/create-pdf';
import { decodePlainText } from './decode-plain-text';
import { extractDocument, EXTRACTION_LIMITS } from './extract-document';
import { parseDocx } from './parse-docx';
import { parsePdf } from './parse-pdf';

describe('TXT', () => {
  const cleanText = 'Preis: 96.000 €\nZoë signs';
  const windowsText = `\uFEFF${cleanText.replace('\n', '\r\n')}\r\n`;

  test.each([
    ['UTF-8 with a BOM', Buffer.from(windowsText)],
    ['UTF-16 LE', Buffer.from(windowsText, 'utf16le')],
    ['UTF-16 BE', Buffer.from(windowsText, 'utf16le').swap16()],
  ])('decodes %s with CRLF as the clean file', (_name, file) => {
    expect(decodePlainText(file)).toBe(cleanText);
  });

  test('accepts valid UTF-8 that contains a replacement character', () => {
    expect(decodePlainText(Buffer.from('Zo\uFFFD signs'))).toBe('Zo\uFFFD signs');
  });

  test.each([
    ['a legacy code page', Buffer.from('Zoë signs', 'latin1')],
    ['UTF-16 without a BOM', Buffer.from('Zoe signs', 'utf16le')],
  ])('rejects %s instead of corrupting its letters', (_name, file) => {
    expect(() => decodePlainText(file)).toThrow('not UTF-8');
  });
});

describe('PDF', () => {
  test('joins wrapped lines and terminates each page', async () => {
    const file = createPdf([['Pricing', 'Seats cost $380', 'each.'], ['Page two.']]);

    expect(await parsePdf(file)).toBe('Pricing\nSeats cost $380 each.\fPage two.\f');
  });

  test('reads Japanese in a font that is not embedded', async () => {
    const font =
      '/Type0 /BaseFont /HeiseiMin-W3 /Encoding /UniJIS-UCS2-H /DescendantFonts [<< /Subtype /CIDFontType0 /BaseFont /HeiseiMin-W3 /CIDSystemInfo << /Registry (Adobe) /Ordering (Japan1) /Supplement 2 >> /FontDescriptor << /FontName /HeiseiMin-W3 /Flags 6 >> >>]';
    const source = createPdf([['12345678']])
      .toString()
      .replace('(12345678)', '<65E5672C>')
      .replace(/\/Type1 .*Encoding/, font);

    expect(await parsePdf(Buffer.from(source))).toBe('日本\f');
  });

  test('rejects a file without a text layer', async () => {
    await expect(parsePdf(createPdf([[]]))).rejects.toMatchObject({ code: 'scanned_document' });
  });

  test('rejects a file that requires a password', async () => {
    const hash = `<${'ab'.repeat(32)}>`;
    const encryption = `/Encrypt << /Filter /Standard /V 1 /R 2 /O ${hash} /U ${hash} /P -4 >> /ID [<01> <01>]`;
    const file = Buffer.from(
      createPdf([['Secret']])
        .toString()
        .replace('/Root', `${encryption} /Root`),
    );

    await expect(parsePdf(file)).rejects.toMatchObject({ code: 'encrypted_document' });
  });
});

describe('DOCX', () => {
  test('keeps the cells of a table row on one line', async () => {
    const cells = ['R&D seats', '< 240'].map(
      (text) => new TableCell({ children: [new Paragraph(text)] }),
    );
    const table = new Table({ rows: [new TableRow({ children: cells })] });
    const file = await Packer.toBuffer(new Document({ sections: [{ children: [table] }] }));

    expect(await parseDocx(file)).toBe('R&D seats | < 240');
  });

  test('includes footnotes', async () => {
    const paragraph = new Paragraph({
      children: [new TextRun('Fixed price.'), new FootnoteReferenceRun(1)],
    });
    const footnotes = { 1: { children: [new Paragraph('Excludes tax.')] } };
    const file = await Packer.toBuffer(
      new Document({ footnotes, sections: [{ children: [paragraph] }] }),
    );

    expect(await parseDocx(file)).toBe('Fixed price.\n\nExcludes tax.');
  });

  test('rejects a file that requires a password', async () => {
    const file = Buffer.concat([
      Buffer.from('d0cf11e0', 'hex'),
      Buffer.from('EncryptedPackage', 'utf16le'),
    ]);

    await expect(parseDocx(file)).rejects.toMatchObject({ code: 'encrypted_document' });
  });
});

test.each([{ timeoutMs: 1 }, { maxResidentMegabytes: 1 }])(
  'stops the worker at the limit %o',
  async (limit) => {
    const file = createPdf(Array.from({ length: 500 }, () => ['One line of text.']));
    const extraction = extractDocument(
      'pdf',
      file,
      { ...EXTRACTION_LIMITS, ...limit },
      new AbortController().signal,
    );

    await expect(extraction).rejects.toMatchObject({ code: 'document_too_complex' });
  },
);
