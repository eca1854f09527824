import { MAX_INSTRUCTION_COUNT } from '@saidso/contracts/brief';

import { retryOnInvalidOutput } from '../agent/retry-invalid-output';
import { assertNotAborted } from '../errors/app-error';
import type { Services } from '../services';
import { getToday } from '../time/local-time';
import type { Brief, BriefVersion } from './brief';
import { loadDocumentTexts } from './brief-documents';
import { gatherConversationItems } from './gather-conversation-items';
import { gatherLaterDecisions } from './gather-later-decisions';

export interface VersionRefinement {
  baseVersion: BriefVersion;
  instruction: string;
}

/** Appends a version: a refinement of an earlier one, or a fresh brief. A failure saves no version. */
export async function generateVersion(
  services: Services,
  brief: Brief,
  versionRefinement?: VersionRefinement,
  signal?: AbortSignal,
): Promise<void> {
  const { agent, device, stores } = services;
  const refinement = versionRefinement && {
    instruction: versionRefinement.instruction.trim(),
    earlierInstructions: versionRefinement.baseVersion.instructions.slice(-MAX_INSTRUCTION_COUNT),
    previousVersion: versionRefinement.baseVersion,
  };
  const request = {
    meetingTitle: brief.meetingTitle,
    goal: brief.goal,
    attendeesNote: brief.attendeesNote,
    currentDate: getToday(device.clock),
    documents: await loadDocumentTexts(services, brief.documents, signal),
    conversations: await gatherConversationItems(stores, brief.linkedConversationIds),
    laterConversations: await gatherLaterDecisions(stores, brief.linkedConversationIds),
    refinement,
  };
  const response = await retryOnInvalidOutput(() => agent.writeBrief(request, { signal }));
  assertNotAborted(signal);

  await stores.briefVersions.appendVersion(brief.id, {
    ...response,
    id: device.cryptography.generateUuid(),
    revision: versionRefinement?.baseVersion.revision ?? brief.revision,
    instructions: refinement ? [...refinement.earlierInstructions, refinement.instruction] : [],
    questions: response.questions.map((question) => ({
      ...question,
      id: device.cryptography.generateUuid(),
    })),
    createdAt: device.clock.getCurrentTime(),
  });
}
