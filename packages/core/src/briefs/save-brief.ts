import {
  MAX_ATTENDEES_NOTE_LENGTH,
  MAX_BRIEF_DOCUMENT_COUNT,
  MAX_GOAL_LENGTH,
  MAX_MEETING_TITLE_LENGTH,
} from '@saidso/contracts/brief';
import { z } from 'zod';

import { deleteAttachmentFiles } from '../attachments/attachment-files';
import type { Services } from '../services';
import type { Brief, BriefDocument } from './brief';

export const briefInputSchema = z.object({
  meetingTitle: z.string().trim().min(1).max(MAX_MEETING_TITLE_LENGTH),
  meetingAt: z.date().nullable(),
  goal: z.string().trim().min(1).max(MAX_GOAL_LENGTH),
  attendeesNote: z.string().trim().max(MAX_ATTENDEES_NOTE_LENGTH),
  linkedConversationIds: z.array(z.string()),
  documents: z.array(z.custom<BriefDocument>()).max(MAX_BRIEF_DOCUMENT_COUNT),
});

export type BriefInput = z.infer<typeof briefInputSchema>;

/** Excludes the date, so that moving a meeting does not replace its refined brief. */
function serializeSources(input: BriefInput): string {
  const { meetingTitle, goal, attendeesNote, linkedConversationIds, documents } = input;
  const sourceIds = [...linkedConversationIds, ...documents.map(({ id }) => id)].sort();
  return JSON.stringify([meetingTitle, goal, attendeesNote, sourceIds]);
}

/** Creates a brief, or updates `previous`. Resolves with its id. */
export async function saveBrief(
  services: Services,
  input: BriefInput,
  previous?: Brief,
): Promise<string> {
  const { device, stores } = services;
  const brief: Brief = previous
    ? { ...previous, ...input }
    : {
        ...input,
        id: device.cryptography.generateUuid(),
        revision: 1,
        createdAt: device.clock.getCurrentTime(),
      };
  if (previous && serializeSources(previous) !== serializeSources(input)) brief.revision += 1;
  await deleteAttachmentFiles(services, await stores.briefs.saveBrief(brief));
  return brief.id;
}
