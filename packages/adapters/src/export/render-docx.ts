import {
  type Block,
  type ExportDocument,
  joinSpanTexts,
  type ListBlock,
  type Span,
} from '@saidso/core/export/document';
import {
  Document,
  HeadingLevel,
  type INumberingOptions,
  type IParagraphOptions,
  type IStylesOptions,
  LevelFormat,
  Packer,
  Paragraph,
  TextRun,
} from 'docx';

const INDENT_TWIPS = 420;

/** Matches text whose first letter is in the Hebrew, Arabic, Syriac or Thaana blocks. */
const RIGHT_TO_LEFT_PATTERN = /^\P{L}*[\u0590-\u08FF]/u;

/** Sizes are in half-points, and spacing is in twips. */
function createStyles(language: string | null): IStylesOptions {
  // Word checks spelling against this language.
  const proofing = language === null ? undefined : { value: language };
  return {
    default: {
      document: {
        run: { font: 'Calibri', size: 22, language: proofing },
        paragraph: { spacing: { after: 120 } },
      },
      title: { run: { size: 44, bold: true } },
      heading1: {
        run: { size: 28, bold: true, color: '2158D6' },
        paragraph: { keepNext: true, spacing: { before: 320, after: 120 } },
      },
      heading2: {
        run: { size: 24, bold: true },
        paragraph: { keepNext: true, spacing: { before: 240, after: 80 } },
      },
    },
    paragraphStyles: [
      { id: 'Subtitle', name: 'Subtitle', run: { color: '5F6774' } },
      {
        id: 'Quote',
        name: 'Quote',
        run: { italics: true },
        paragraph: { indent: { left: INDENT_TWIPS } },
      },
    ],
  };
}

interface BlockContext {
  /** Collects one definition for each list, so that each list is numbered from its own start. */
  numberings: INumberingOptions['config'][number][];
  listDepth: number;
  paragraphOptions: IParagraphOptions;
}

function createParagraph(spans: Span[], options: IParagraphOptions): Paragraph {
  const children = spans.flatMap(({ text, isBold, isItalic }) =>
    text
      .split('\n')
      .map(
        (line, index) =>
          new TextRun({ text: line, bold: isBold, italics: isItalic, break: index > 0 ? 1 : 0 }),
      ),
  );
  return new Paragraph({
    ...options,
    children,
    bidirectional: RIGHT_TO_LEFT_PATTERN.test(joinSpanTexts(spans)),
  });
}

function renderList({ start, items }: ListBlock, context: BlockContext): Paragraph[] {
  const { numberings } = context;
  const listDepth = context.listDepth + 1;
  const left = listDepth * INDENT_TWIPS;
  const reference = start === null ? `bullets-${listDepth}` : `numbers-${numberings.length}`;
  const marker =
    start === null
      ? { format: LevelFormat.BULLET, text: '•' }
      : { format: LevelFormat.DECIMAL, text: '%1.', start };
  numberings.push({
    reference,
    levels: [
      { ...marker, level: 0, style: { paragraph: { indent: { left, hanging: INDENT_TWIPS } } } },
    ],
  });
  return items.flatMap((item) =>
    item.flatMap((block, index) => {
      const paragraphOptions =
        index === 0 ? { numbering: { reference, level: 0 } } : { indent: { left } };
      return renderBlock(block, { numberings, listDepth, paragraphOptions });
    }),
  );
}

function renderBlock(block: Block, context: BlockContext): Paragraph[] {
  switch (block.type) {
    case 'heading': {
      const heading = block.level === 2 ? HeadingLevel.HEADING_1 : HeadingLevel.HEADING_2;
      return [createParagraph(block.spans, { heading })];
    }
    case 'paragraph':
      return [createParagraph(block.spans, context.paragraphOptions)];
    case 'quote':
      return block.blocks.flatMap((child) =>
        renderBlock(child, { ...context, paragraphOptions: { style: 'Quote' } }),
      );
    case 'list':
      return renderList(block, context);
  }
}

export async function renderDocx({
  title,
  subtitle,
  language,
  blocks,
}: ExportDocument): Promise<Uint8Array> {
  const context: BlockContext = { numberings: [], listDepth: 0, paragraphOptions: {} };
  const children = [
    createParagraph([{ text: title }], { heading: HeadingLevel.TITLE }),
    createParagraph([{ text: subtitle }], { style: 'Subtitle' }),
    ...blocks.flatMap((block) => renderBlock(block, context)),
  ];
  const document = new Document({
    title,
    creator: 'Saidso',
    lastModifiedBy: 'Saidso',
    styles: createStyles(language),
    numbering: { config: context.numberings },
    sections: [{ children }],
  });
  return new Uint8Array(await Packer.toArrayBuffer(document));
}
