import type { BriefQuestion } from '@saidso/contracts/brief';
import type { CoachRequest } from '@saidso/contracts/coach';

import { serveTasks } from '../engines/workers/serve-tasks';
import type { RankedEvidence } from './brief/evidence';
import { listLikelyQuestions } from './brief/likely-questions';
import { shortlistEvidence } from './brief/shortlist-evidence';
import type { ContentReview } from './coach/content-review';
import { type Delivery, measureDelivery } from './coach/measure-delivery';
import { measureReview } from './coach/measure-review';

export type TextTasks = {
  shortlistEvidence: typeof shortlistEvidence;
  listLikelyQuestions: (input: {
    selection: RankedEvidence[];
    currentDate: string;
  }) => Promise<BriefQuestion[]>;
  measureDelivery: (request: CoachRequest) => Promise<Delivery>;
  measureReview: (input: { request: CoachRequest; delivery: Delivery }) => Promise<ContentReview>;
};

await serveTasks(async (): Promise<TextTasks> => ({
  shortlistEvidence,
  listLikelyQuestions: async ({ selection, currentDate }) =>
    listLikelyQuestions(selection, currentDate),
  measureDelivery: async (request) => measureDelivery(request),
  measureReview: async ({ request, delivery }) => measureReview(request, delivery),
}));
