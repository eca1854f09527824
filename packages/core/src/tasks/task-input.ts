import { collapseWhitespace } from '@saidso/contracts/plain-text';
import { z } from 'zod';

import type { Attachment, AttachmentLimits } from '../attachments/attachment';
import { TASK_PRIORITIES, TASK_STATUSES } from './task';

export const MAX_TASK_TITLE_LENGTH = 200;
export const MAX_TASK_OWNER_LENGTH = 100;
export const TASK_ATTACHMENT_LIMITS: AttachmentLimits = { maxCount: 10, maxMegabytes: 20 };

const singleLineSchema = z.string().overwrite(collapseWhitespace);

/** The fields that the user edits. An empty `owner` means that the task has none. */
export const taskInputSchema = z.object({
  title: singleLineSchema.min(1).max(MAX_TASK_TITLE_LENGTH),
  owner: singleLineSchema.max(MAX_TASK_OWNER_LENGTH),
  deadline: z.iso.date().nullable(),
  priority: z.enum(TASK_PRIORITIES),
  status: z.enum(TASK_STATUSES),
  attachments: z.array(z.custom<Attachment>()),
});

export type TaskInput = z.infer<typeof taskInputSchema>;
