const FONT_OBJECT_NUMBER = 3;

function createContentStream(lines: string[]): string {
  const operators = lines.map((line) => `(${line.replace(/[\\()]/g, '\\$&')}) '`);
  const content = `BT /F1 11 Tf 14 TL 50 800 Td\n${operators.join('\n')}\nET`;
  return `<< /Length ${content.length} >>\nstream\n${content}\nendstream`;
}

/** Writes an A4 PDF from each page's lines of ASCII text. */
export function createPdf(pages: string[][]): Buffer<ArrayBuffer> {
  const getPageObjectNumber = (pageIndex: number) => FONT_OBJECT_NUMBER + 1 + pageIndex * 2;
  const pageReferences = pages.map((_lines, index) => `${getPageObjectNumber(index)} 0 R`);
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Kids [${pageReferences.join(' ')}] /Count ${pages.length} /MediaBox [0 0 595 842] /Resources << /Font << /F1 ${FONT_OBJECT_NUMBER} 0 R >> >> >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding >>',
    ...pages.flatMap((lines, index) => [
      `<< /Type /Page /Parent 2 0 R /Contents ${getPageObjectNumber(index) + 1} 0 R >>`,
      createContentStream(lines),
    ]),
  ];

  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return Buffer.from(body + crossReferences + trailer, 'latin1');
}
