import { generateVersion } from '@saidso/core/briefs/generate-version';
import { type BriefInput, saveBrief } from '@saidso/core/briefs/save-brief';
import type { Services } from '@saidso/core/services';

import { createFakePickedFile } from '../device/fake-file-picker';

const BRIEF_INPUT: BriefInput = {
  meetingTitle: 'Launch review',
  meetingAt: null,
  goal: 'Confirm the launch date',
  attendeesNote: '',
  linkedConversationIds: [],
  documents: [],
};

export function createPickedDocument(name: string) {
  return createFakePickedFile(name, new TextEncoder().encode('content'));
}

export async function createBrief(services: Services, overrides: Partial<BriefInput> = {}) {
  const id = await saveBrief(services, { ...BRIEF_INPUT, ...overrides });
  return (await services.stores.briefs.getBrief(id))!;
}

export async function createGeneratedBrief(services: Services, overrides?: Partial<BriefInput>) {
  const brief = await createBrief(services, overrides);
  await generateVersion(services, brief);
  const [version] = await services.stores.briefVersions.listVersions(brief.id);
  return { brief, version };
}
