import type { BriefSource } from '@saidso/contracts/brief';
import type { BriefVersion } from '@saidso/core/briefs/brief';
import { createDocument } from '@saidso/core/export/create-document';
import type { Block, ExportDocument } from '@saidso/core/export/document';
import { renderMarkdownBlocks } from '@saidso/core/export/render-markdown';

interface BriefDocumentLabels {
  title: string;
  subtitle: string;
  questionsHeading: string;
  describeSource: (source: BriefSource) => Promise<string>;
}

function createHeading(text: string): Block {
  return { type: 'heading', level: 2, spans: [{ text }] };
}

export async function createBriefDocument(
  { sections, questions }: BriefVersion,
  { title, subtitle, questionsHeading, describeSource }: BriefDocumentLabels,
): Promise<ExportDocument> {
  const blocks: Block[] = [];
  for (const { heading, points } of sections) {
    const items: Block[][] = [];
    for (const { text, source } of points) {
      const citation = { text: `(${await describeSource(source)})`, isItalic: true };
      items.push([{ type: 'paragraph', spans: [{ text: `${text} ` }, citation] }]);
    }
    blocks.push(createHeading(heading), { type: 'list', start: null, items });
  }
  if (questions.length > 0) {
    const items = questions.map(({ text }): Block[] => [{ type: 'paragraph', spans: [{ text }] }]);
    blocks.push(createHeading(questionsHeading), { type: 'list', start: 1, items });
  }
  // `createDocument` removes the control characters that a PDF's text can have.
  return createDocument({ title, subtitle, markdown: renderMarkdownBlocks(blocks) });
}
