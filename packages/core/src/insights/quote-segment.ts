import type { Services } from '../services';

/** Saves a segment's text as a quote. Quoting it again restores that quote instead of repeating it. */
export async function quoteSegment({ device, stores }: Services, segmentId: string): Promise<void> {
  const segment = await stores.segments.getSegment(segmentId);
  if (!segment) throw new Error(`segment "${segmentId}" does not exist`);

  const { conversationId, text } = segment;
  const flags = { suggested: false, dismissed: false, edited: true };
  const existingQuote = (await stores.insights.listInsights(conversationId)).find(
    (insight) =>
      insight.kind === 'quote' && insight.segmentId === segmentId && insight.evidence === text,
  );
  if (existingQuote) {
    await stores.insights.updateInsight(existingQuote.id, flags);
    return;
  }
  await stores.insights.insertInsight({
    ...flags,
    id: device.cryptography.generateUuid(),
    conversationId,
    kind: 'quote',
    text,
    segmentId,
    evidence: text,
    owner: null,
    deadline: null,
  });
}
