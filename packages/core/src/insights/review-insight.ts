import { z } from 'zod';

import type { Services } from '../services';

export const MAX_INSIGHT_TEXT_LENGTH = 2000;
export const MAX_INSIGHT_OWNER_LENGTH = 100;

export const insightEditSchema = z.object({
  text: z.string().trim().min(1).max(MAX_INSIGHT_TEXT_LENGTH),
  owner: z.string().trim().max(MAX_INSIGHT_OWNER_LENGTH),
  deadline: z.iso.date().nullable(),
});

export type InsightEdit = z.infer<typeof insightEditSchema>;

/** Editing a suggested insight also accepts it. The evidence never changes. */
export async function editInsight(
  { stores }: Services,
  id: string,
  edit: InsightEdit,
): Promise<void> {
  const { text, owner, deadline } = insightEditSchema.parse(edit);
  const insight = await stores.insights.getInsight(id);
  if (!insight) throw new Error(`insight "${id}" does not exist`);
  await stores.insights.updateInsight(id, {
    text,
    originalText: insight.originalText ?? insight.text,
    owner: owner || null,
    deadline,
    suggested: false,
    edited: true,
  });
}

export function acceptSuggestion({ stores }: Services, id: string): Promise<void> {
  return stores.insights.updateInsight(id, { suggested: false, edited: true });
}

export function dismissInsight({ stores }: Services, id: string): Promise<void> {
  return stores.insights.updateInsight(id, { dismissed: true });
}

export function restoreInsight({ stores }: Services, id: string): Promise<void> {
  return stores.insights.updateInsight(id, { dismissed: false });
}
