import type { AgentService } from '@saidso/core/agent/agent-service';
import { changeConversationDate } from '@saidso/core/conversations/change-conversation-date';
import { AppError } from '@saidso/core/errors/app-error';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'react-native';

import { loadSampleConversation } from '../../../../../dev/samples/load-sample-library';
import { LAUNCH_PLANNING } from '../../../../../dev/samples/sample-conversations';
import { analyseScripted } from '../../../../../dev/scripted/scripted-analysis';
import {
  fillField,
  pressButton,
  startTestApp,
} from '../../../../../test/support/screens/render-app';

const DECISION = /We decided to move the launch/;

async function renderConversation(tab: string, agent?: Partial<AgentService>) {
  const { device, services, renderRoute } = await startTestApp({ agent });
  const id = await loadSampleConversation(services, LAUNCH_PLANNING);
  await renderRoute(`/conversations/${id}?tab=${tab}`);
  return { device, services, id };
}

async function pressFirstButton(name: string | RegExp) {
  await fireEventAsync.press((await screen.findAllByRole('button', { name }))[0]);
}

async function selectMenuItem(name: string) {
  await pressButton('Conversation options');
  await pressButton(name);
}

async function dismissDecision() {
  await pressFirstButton('Dismiss');
  await screen.findByText('Show dismissed (1)');
}

describe('insights', () => {
  test.each(['insights', 'summary'])(
    'pressing a claim in the %s tab plays its moment',
    async (tab) => {
      const { device } = await renderConversation(tab);

      await pressFirstButton(/^Play from 0:07 · Speaker 2/);

      await waitFor(() =>
        expect(device.audioPlayback.status).toMatchObject({ isPlaying: true, positionMs: 7000 }),
      );
    },
  );

  test('Undo restores a dismissed insight', async () => {
    await renderConversation('insights');
    await dismissDecision();

    await pressButton('Undo');

    expect(await screen.findByText(DECISION)).toBeOnTheScreen();
  });

  test('an edited insight shows its evidence below the new text', async () => {
    await renderConversation('insights');

    await pressFirstButton('Edit');
    await fillField('Text', 'Launch on March 14');
    await pressButton('Save');

    expect(
      await screen.findByRole('button', { name: /Launch on March 14 “We decided/ }),
    ).toBeOnTheScreen();
  });

  test('Keep moves a suggestion to its kind', async () => {
    await renderConversation('insights', {
      async analyseTranscript(request) {
        const analysis = await analyseScripted(request);
        return { ...analysis, insights: [{ ...analysis.insights[0], suggested: true }] };
      },
    });

    await pressButton('Keep');

    expect(await screen.findByRole('heading', { name: 'Decisions' })).toBeOnTheScreen();
  });
});

describe('notes', () => {
  test.each([
    ['show', '## Chapters\n\n- 00:14 **Pricing**'],
    ['study', '## Topics\n\n- Pricing (0:14)'],
  ] as const)('pressing a line of %s notes plays from its time', async (noteStyle, styledNotes) => {
    const { device, services, renderRoute } = await startTestApp();
    const id = await loadSampleConversation(services, { ...LAUNCH_PLANNING, noteStyle });
    await services.stores.conversations.updateConversation(id, { styledNotes });
    await renderRoute(`/conversations/${id}`);

    await pressButton('Play from 0:14: Pricing');

    await waitFor(() =>
      expect(device.audioPlayback.status).toEqual({ isPlaying: true, positionMs: 14_000 }),
    );
  });

  test('notes with a speaker label offer to name the speakers', async () => {
    await renderConversation('summary', {
      analyseTranscript: async (request) => ({
        ...(await analyseScripted(request)),
        styledNotes: 'Speaker 1 sends the deck.',
      }),
    });

    await pressButton('Name the speakers');
    await fillField('Name', 'Ines');
    await pressButton('Save');
    await screen.findByRole('button', { name: 'Rename Ines' });
    await pressButton('Close');

    expect(await screen.findByText('Ines sends the deck.')).toBeOnTheScreen();
  });

  test('an image is shown as literal text', async () => {
    await renderConversation('summary', {
      analyseTranscript: async (request) => ({
        ...(await analyseScripted(request)),
        styledNotes: '![Chart](http://127.0.0.1/chart.png)',
      }),
    });

    expect(await screen.findByText('![Chart](http://127.0.0.1/chart.png)')).toBeOnTheScreen();
    expect(screen.UNSAFE_queryAllByType(Image).filter(({ props }) => props.source?.uri)).toEqual(
      [],
    );
  });

  test('notes that cannot be updated are not sent without confirmation', async () => {
    const { device } = await renderConversation('insights', {
      writeNotes: () => Promise.reject(new AppError('offline', 'No network')),
    });
    device.dialogs.isConfirmed = false;
    await dismissDecision();

    await selectMenuItem('Export PDF');

    await waitFor(() =>
      expect(device.dialogs.requests).toMatchObject([{ title: 'These notes are out of date' }]),
    );
    await waitFor(() => expect(screen.queryByLabelText('Getting it ready…')).toBeNull());
    expect(device.shareSheet.files).toEqual([]);
  });

  test('notes with the deadlines of a previous date need confirmation', async () => {
    const { device, services, id } = await renderConversation('summary');
    jest
      .spyOn(services.agent, 'getHealth')
      .mockRejectedValue(new AppError('offline', 'No network'));
    await act(async () => {
      await changeConversationDate(services, id, new Date(2020, 2, 3));
      await services.queue.waitUntilIdle();
    });

    await selectMenuItem('Export PDF');

    await waitFor(() => expect(device.shareSheet.files).toHaveLength(1));
    expect(device.dialogs.requests).toMatchObject([{ title: 'These notes are out of date' }]);
  });
});

describe('Email notes', () => {
  test('opens the composer with the saved address', async () => {
    const { device, services } = await renderConversation('summary');
    await services.stores.settings.updateSettings({ notesEmail: 'me@example.com' });

    await selectMenuItem('Email notes');

    await waitFor(() =>
      expect(device.mailComposer.drafts).toMatchObject([
        {
          recipient: 'me@example.com',
          subject: 'Launch planning',
          html: expect.stringMatching(DECISION),
        },
      ]),
    );
  });

  test('asks for a missing address', async () => {
    const { device } = await renderConversation('summary');

    await selectMenuItem('Email notes');
    await fillField('Email address', ' me@example.com ');
    await pressButton('Save');

    await waitFor(() =>
      expect(device.mailComposer.drafts).toMatchObject([{ recipient: 'me@example.com' }]),
    );
  });

  test('rejects an invalid address', async () => {
    await renderConversation('summary');

    await selectMenuItem('Email notes');
    await fillField('Email address', 'me@');
    await pressButton('Save');

    expect(await screen.findByText('Enter an address like name@example.com.')).toBeOnTheScreen();
  });

  test('offers the share sheet if there is no mail account', async () => {
    const { device } = await renderConversation('summary');
    device.mailComposer.hasAccount = false;

    await selectMenuItem('Email notes');

    await waitFor(() =>
      expect(device.shareSheet.texts).toMatchObject([{ text: expect.stringMatching(DECISION) }]),
    );
    expect(device.dialogs.requests).toMatchObject([{ confirmLabel: 'Share instead' }]);
  });
});
