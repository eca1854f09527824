import type {
  AnalysedInsight,
  InsightKind,
  NotesRequest,
  NotesResponse,
} from '@saidso/contracts/analyse';
import { formatTimestamp } from '@saidso/contracts/timestamp';
import type { Block } from '@saidso/core/export/document';
import { renderMarkdownBlocks } from '@saidso/core/export/render-markdown';

function createParagraph(text: string): Block {
  return { type: 'paragraph', spans: [{ text }] };
}

function createList(texts: string[], start: number | null = null): Block[] {
  const items = texts.map((text) => [createParagraph(text)]);
  return items.length > 0 ? [{ type: 'list', start, items }] : [];
}

function createBlocksByHeading({
  noteStyle,
  summary,
  keyPoints,
  insights,
  segments,
}: NotesRequest): Record<string, Block[]> {
  const listInsights = (kind: InsightKind): AnalysedInsight[] =>
    insights.filter((insight) => insight.kind === kind && !insight.suggested);
  const listTexts = (kind: InsightKind): string[] =>
    listInsights(kind).map(({ owner, text }) => (owner ? `${owner}: ${text}` : text));
  const formatStartTime = ({ segmentId }: AnalysedInsight): string =>
    formatTimestamp(segments.find(({ id }) => id === segmentId)?.startMs ?? 0);
  const summaryBlocks = [createParagraph(summary)];
  switch (noteStyle) {
    case 'general':
      return {
        Summary: summaryBlocks,
        'Key points': createList(keyPoints),
        Decisions: createList(listTexts('decision')),
        'Next steps': createList(listTexts('followup')),
        'Open questions': createList(listTexts('question')),
      };
    case 'study':
      return {
        Summary: summaryBlocks,
        Definitions: createList(
          listInsights('insight').map((insight) => `${insight.text} (${formatStartTime(insight)})`),
        ),
        'Review questions': createList(['What was the first key point?'], 1),
        Answers: createList(keyPoints.slice(0, 1), 1),
      };
    case 'show':
      return {
        Summary: summaryBlocks,
        Chapters: createList(
          segments.slice(0, 2).map(({ startMs, text }) => `${formatTimestamp(startMs)} ${text}`),
        ),
        Quotes: listInsights('quote').map((quote) => ({
          type: 'quote',
          blocks: [createParagraph(`“${quote.text}” — ${formatStartTime(quote)}`)],
        })),
      };
    case 'followup':
      return {
        'Draft message': ['Hi,', `Thank you for your time. ${summary}`, 'Best regards'].map(
          createParagraph,
        ),
        'Next steps': createList(listTexts('followup')),
      };
  }
}

export async function writeScriptedNotes(request: NotesRequest): Promise<NotesResponse> {
  const blocks = Object.entries(createBlocksByHeading(request))
    .filter(([, body]) => body.length > 0)
    .flatMap(([text, body]): Block[] => [
      { type: 'heading', level: 2, spans: [{ text }] },
      ...body,
    ]);
  return {
    styledNotes: renderMarkdownBlocks(blocks),
    engine: { kind: 'extractive', model: 'scripted' },
  };
}
