import { describe, expect, test, vi } from 'vitest';

import { loadSampleConversation } from '../../../../dev/samples/load-sample-library';
import {
  LAUNCH_PLANNING,
  SAMPLE_CONVERSATIONS,
} from '../../../../dev/samples/sample-conversations';
import { extractScriptedText } from '../../../../dev/scripted/scripted-prep';
import {
  createBrief,
  createGeneratedBrief,
  createPickedDocument,
} from '../../../../test/support/prep/brief-fixtures';
import { addTask } from '../../../../test/support/task-fixtures';
import { startTestServices } from '../../../../test/support/test-services';
import { deleteConversation } from '../conversations/delete-conversation';
import { AppError } from '../errors/app-error';
import { isGenerationDue } from './brief';
import { pickDocuments } from './brief-documents';
import { deleteBrief } from './delete-brief';
import { gatherConversationItems } from './gather-conversation-items';
import { generateVersion } from './generate-version';
import { saveBrief } from './save-brief';
import { listSkippedPages } from './skipped-pages';
import { suggestConversations } from './suggest-conversations';

type TestServices = Awaited<ReturnType<typeof startTestServices>>;

const rejectWithCode = (code: string) => () => Promise.reject(new AppError(code, 'Test failure'));

function pickFile(services: TestServices, name: string, existingCount = 0) {
  services.device.filePicker.selectedFiles = [createPickedDocument(name)];
  return pickDocuments(services, existingCount);
}

describe('picking files', () => {
  test.each([
    ['scan.pdf', 0, 'scanned_document'],
    ['slides.pptx', 0, 'unsupported_document'],
    ['eleventh.pdf', 10, 'too_many_attachments'],
  ])('names %s and the cause of its rejection', async (fileName, existingCount, code) => {
    const services = await startTestServices({
      agent: { extractText: rejectWithCode('scanned_document') },
    });

    expect(await pickFile(services, fileName, existingCount)).toMatchObject({
      attachments: [],
      rejections: [{ fileName, error: { code } }],
    });
  });

  test('keeps a file that was picked offline, and names it if it proves unreadable', async () => {
    const services = await startTestServices({ agent: { extractText: rejectWithCode('offline') } });
    const brief = await createBrief(services, {
      documents: (await pickFile(services, 'locked.pdf')).attachments,
    });
    services.agent.extractText = rejectWithCode('encrypted_document');

    await expect(generateVersion(services, brief)).rejects.toMatchObject({
      code: 'encrypted_document',
      details: { fileName: 'locked.pdf' },
    });
  });

  test.each([
    ['One\f\fThree\f \n\f', [{ fileName: 'report.pdf', pageNumbers: [2, 4] }]],
    ['One\fTwo\f', []],
    ['No pages', []],
  ])('lists the pages without text in %j', async (text, expectedEntries) => {
    const services = await startTestServices({ agent: { extractText: async () => ({ text }) } });
    const brief = await createBrief(services, {
      documents: (await pickFile(services, 'report.pdf')).attachments,
    });

    expect(await listSkippedPages(services.stores.briefs, brief)).toEqual(expectedEntries);
  });

  test('uploads a file once, however many versions follow', async () => {
    const extractText = vi.fn(extractScriptedText);
    const services = await startTestServices({ agent: { extractText } });
    const { brief, version } = await createGeneratedBrief(services, {
      documents: (await pickFile(services, 'A.PDF')).attachments,
    });

    await generateVersion(services, brief, { baseVersion: version, instruction: 'shorter' });

    expect(extractText).toHaveBeenCalledOnce();
  });
});

describe('versions', () => {
  test('a refinement adds a version and keeps the earlier one', async () => {
    const services = await startTestServices();
    const { brief, version } = await createGeneratedBrief(services);

    await generateVersion(services, brief, { baseVersion: version, instruction: 'shorter' });

    expect(await services.stores.briefVersions.listVersions(brief.id)).toMatchObject([
      version,
      { versionNumber: 2, instructions: ['shorter'] },
    ]);
  });

  test("the request has the date of the device's current time zone", async () => {
    const services = await startTestServices();
    const writeBrief = vi.spyOn(services.agent, 'writeBrief');
    services.device.clock.setCurrentTime(new Date('2030-03-06T10:30Z'));
    services.device.clock.timeZoneName = 'Pacific/Kiritimati';

    await createGeneratedBrief(services);

    expect(writeBrief.mock.lastCall[0].currentDate).toBe('2030-03-07');
  });

  test('a failed refinement leaves the versions as they were', async () => {
    const services = await startTestServices();
    const { brief, version } = await createGeneratedBrief(services);
    services.agent.writeBrief = rejectWithCode('timeout');

    await expect(
      generateVersion(services, brief, { baseVersion: version, instruction: 'shorter' }),
    ).rejects.toThrow('Test failure');

    expect(await services.stores.briefVersions.listVersions(brief.id)).toEqual([version]);
  });

  test.each([
    [{ goal: 'Delay the launch' }, true],
    [{ meetingAt: new Date(0) }, false],
  ])('after the edit %o, a new version is due: %s', async (changes, isDue) => {
    const services = await startTestServices();
    const { brief, version } = await createGeneratedBrief(services);

    await saveBrief(services, { ...brief, ...changes }, brief);

    expect(isGenerationDue((await services.stores.briefs.getBrief(brief.id))!, [version])).toBe(
      isDue,
    );
  });
});

describe('linked conversations', () => {
  test.each([
    ['todo', ['Send the sheet']],
    ['done', []],
  ] as const)(
    'a %s task replaces the follow-up that it was made from',
    async (status, expectedTexts) => {
      const services = await startTestServices();
      const conversationId = await loadSampleConversation(services, LAUNCH_PLANNING);
      const insights = await services.stores.insights.listInsights(conversationId);
      const followUp = insights.find(({ kind }) => kind === 'followup')!;
      await addTask(services, { title: 'Send the sheet', status }, { insightId: followUp.id });

      const [conversation] = await gatherConversationItems(services.stores, [conversationId]);

      expect(
        conversation?.items.map(({ text }) => text).filter((text) => text.includes('sheet')),
      ).toEqual(expectedTexts);
    },
  );

  test('a task without a segment does not hide the key points without one', async () => {
    const services = await startTestServices();
    const conversationId = await loadSampleConversation(services, LAUNCH_PLANNING);
    await services.stores.conversations.updateConversation(conversationId, {
      keyPoints: [{ text: 'The beta went well.', segmentId: null }],
    });
    await addTask(services, {}, { conversationId });

    const [{ items }] = await gatherConversationItems(services.stores, [conversationId]);

    expect(items.map(({ text }) => text)).toContain('The beta went well.');
  });

  test('suggests only the conversations that are about the meeting', async () => {
    const services = await startTestServices();
    for (const sample of SAMPLE_CONVERSATIONS) await loadSampleConversation(services, sample);

    const suggestions = await suggestConversations(services, 'Frankfurt seats');

    expect(suggestions.map(({ title }) => title)).toEqual(['Northwind renewal call']);
  });

  test('suggests no conversation that shares only a quantity with the meeting', async () => {
    const services = await startTestServices();
    for (const sample of SAMPLE_CONVERSATIONS) await loadSampleConversation(services, sample);

    expect(await suggestConversations(services, 'Two giraffes in one week')).toEqual([]);
  });

  test('deleting one removes its link, and every point and question that cites it', async () => {
    const services = await startTestServices();
    const conversationId = await loadSampleConversation(services, LAUNCH_PLANNING);
    const { brief } = await createGeneratedBrief(services, {
      linkedConversationIds: [conversationId],
    });

    await deleteConversation(services, conversationId);

    expect(await services.stores.briefs.getBrief(brief.id)).toMatchObject({
      linkedConversationIds: [],
    });
    expect(await services.stores.briefVersions.listVersions(brief.id)).toMatchObject([
      { sections: [{ heading: 'Your goal' }], questions: [{ source: { kind: 'goal' } }] },
    ]);
  });

  test('one that is deleted during generation is left out of the version', async () => {
    const services = await startTestServices();
    const conversationId = await loadSampleConversation(services, LAUNCH_PLANNING);
    const { writeBrief } = services.agent;
    services.agent.writeBrief = async (request) => {
      await deleteConversation(services, conversationId);
      return writeBrief(request);
    };

    const { version } = await createGeneratedBrief(services, {
      linkedConversationIds: [conversationId],
    });

    expect(version.sections).toMatchObject([{ heading: 'Your goal' }]);
  });
});

async function startWithDocumentBrief() {
  const services = await startTestServices();
  const [document] = (await pickFile(services, 'proposal.pdf')).attachments;
  return {
    services,
    document,
    ...(await createGeneratedBrief(services, { documents: [document] })),
  };
}

describe('deleting a brief', () => {
  test('deletes its files', async () => {
    const { services, brief } = await startWithDocumentBrief();

    await deleteBrief(services, brief.id);

    expect(await services.device.fileSystem.listFiles('encrypted')).toEqual([]);
  });

  test('deletes the extracted text', async () => {
    const { services, brief, document } = await startWithDocumentBrief();

    await deleteBrief(services, brief.id);

    expect(await services.stores.briefs.getDocumentText(document.id)).toBeNull();
  });

  test('deletes its rehearsals', async () => {
    const { services, brief, version } = await startWithDocumentBrief();
    await services.stores.rehearsals.saveAnswer(brief.id, {
      runId: 'run-1',
      questionId: version.questions[0].id,
      transcript: '',
      score: 3,
      strengths: '',
      suggestion: '',
      fillerCount: 0,
      createdAt: new Date(0),
    });

    await deleteBrief(services, brief.id);

    expect(await services.stores.rehearsals.listRuns(brief.id)).toEqual([]);
  });
});

test('lists upcoming meetings first, the soonest at the top', async () => {
  const services = await startTestServices();
  for (const day of ['09', '07', '01']) {
    await createBrief(services, { meetingTitle: day, meetingAt: new Date(`2030-03-${day}`) });
  }

  const briefs = await services.stores.briefs.listBriefs(new Date('2030-03-06'));

  expect(briefs.map(({ meetingTitle }) => meetingTitle)).toEqual(['07', '09', '01']);
});
