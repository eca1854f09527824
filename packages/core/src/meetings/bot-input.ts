import { ADMISSION_TIMEOUT_MS, MAX_SCHEDULE_LEAD_MS } from '@saidso/contracts/bots';
import type { MeetingLink } from '@saidso/contracts/meeting-link';
import { z } from 'zod';

import type { Clock } from '../ports/clock';
import { parseInvitation } from './parse-invitation';

export interface BotFormValues {
  invitation: string;
  /** Null means now. */
  joinAt: Date | null;
}

export interface BotInput extends Pick<BotFormValues, 'joinAt'> {
  link: MeetingLink;
}

const invitationSchema = z
  .string()
  .transform((text, context) => {
    const { link, problem } = parseInvitation(text);
    if (problem) context.addIssue(problem);
    return link;
  })
  .nonoptional();

/** The message of each issue is an error code. */
export function createBotInputSchema(clock: Clock): z.ZodType<BotInput, BotFormValues> {
  const getLeadMs = (date: Date): number => date.getTime() - clock.getCurrentTime().getTime();
  const joinAtSchema = z
    .date()
    .refine((date) => getLeadMs(date) > -ADMISSION_TIMEOUT_MS, 'join_time_passed')
    .refine((date) => getLeadMs(date) < MAX_SCHEDULE_LEAD_MS, 'join_time_too_distant');
  return z
    .object({ invitation: invitationSchema, joinAt: joinAtSchema.nullable() })
    .transform(({ invitation, joinAt }) => ({ link: invitation, joinAt }));
}
