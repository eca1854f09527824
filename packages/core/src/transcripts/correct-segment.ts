import { z } from 'zod';

import type { Services } from '../services';

export const MAX_SEGMENT_TEXT_LENGTH = 5_000;

export const segmentTextSchema = z.string().trim().min(1).max(MAX_SEGMENT_TEXT_LENGTH);

export async function correctSegment(
  { stores }: Services,
  id: string,
  text: string,
): Promise<void> {
  await stores.segments.updateSegmentText(id, segmentTextSchema.parse(text).replace(/\s+/g, ' '));
}
