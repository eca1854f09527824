import { generateVersion } from '@saidso/core/briefs/generate-version';
import { AppError } from '@saidso/core/errors/app-error';
import { act, screen, waitFor } from '@testing-library/react-native';

import { writeScriptedBrief } from '../../../../../dev/scripted/scripted-prep';
import { createBrief, createGeneratedBrief } from '../../../../../test/support/prep/brief-fixtures';
import { recordAudio } from '../../../../../test/support/recording';
import {
  fillField,
  pressButton,
  pressControl,
  startTestApp,
} from '../../../../../test/support/screens/render-app';
import { openBriefEditor } from './brief-route';

async function renderBrief(pathSuffix = '') {
  const app = await startTestApp();
  const { brief } = await createGeneratedBrief(app.services);
  await app.renderRoute(`/briefs/${brief.id}${pathSuffix}`);
  return { ...app, brief };
}

async function speakAnswer(
  { device }: Awaited<ReturnType<typeof renderBrief>>,
  durationMs: number,
) {
  await pressButton('Answer');
  await screen.findByText('Listening');
  await act(() => recordAudio(device, durationMs));
  await pressButton('Done');
}

test('the form asks for a goal', async () => {
  await (await startTestApp()).renderRoute('/briefs/new');

  await pressButton('Generate');

  expect(await screen.findByText('Say what you want from the meeting.')).toBeOnTheScreen();
});

test('a brief that failed offline is written on Retry', async () => {
  const writeBrief = jest.fn(writeScriptedBrief).mockRejectedValueOnce(new AppError('offline', ''));
  const { services, renderRoute } = await startTestApp({ agent: { writeBrief } });
  await renderRoute(`/briefs/${(await createBrief(services)).id}`);
  await screen.findByText("You're offline. Everything you entered is saved.");

  await pressButton('Retry');

  expect(await screen.findByText('Confirm the launch date')).toBeOnTheScreen();
});

test('a refused instruction is explained and stays in the box', async () => {
  const { services } = await renderBrief();
  services.agent.writeBrief = () => Promise.reject(new AppError('unsupported_instruction', ''));
  await fillField('Refine this brief', 'funnier');

  await pressButton('Refine');

  expect(await screen.findByText(/needs a language model/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('funnier')).toBeOnTheScreen();
});

test('editing the goal writes a new version', async () => {
  const { brief, services } = await renderBrief();
  await screen.findByText('Rehearse');
  act(() => openBriefEditor(brief.id));
  await fillField('Goal', 'Delay the launch');

  await pressButton('Save and update');

  expect(await screen.findByText('Delay the launch')).toBeOnTheScreen();
  expect(await services.stores.briefVersions.listVersions(brief.id)).toHaveLength(2);
});

test('an answer under 3 seconds is not heard', async () => {
  await speakAnswer(await renderBrief('/rehearse'), 2000);

  expect(await screen.findByText('Answer not heard, try again.')).toBeOnTheScreen();
});

test('coaching gives the filler count as a minimum', async () => {
  await speakAnswer(await renderBrief('/rehearse'), 4000);

  expect(await screen.findByText('At least 2 filler words: um')).toBeOnTheScreen();
});

test('the average is shown beside the earlier run', async () => {
  const app = await renderBrief('/rehearse');
  await speakAnswer(app, 4000);
  await pressButton('Finish');
  await pressButton('Go again');

  await speakAnswer(app, 4000);
  await pressButton('Finish');

  expect(await screen.findByLabelText('Average score: 4.0 out of 5')).toBeOnTheScreen();
  expect(screen.getByText('4.0 of 5')).toBeOnTheScreen();
});

test('a skipped question gets no score', async () => {
  await renderBrief('/rehearse');

  await pressButton('Skip');

  expect(await screen.findByText('No answers this time')).toBeOnTheScreen();
});

test('the question is read aloud on request', async () => {
  const { device } = await renderBrief('/rehearse');

  await pressButton('Read questions aloud');

  await waitFor(() =>
    expect(device.speechSynthesizer.spokenTexts).toEqual(['What do you want from this meeting?']),
  );
});

test('Share sends the version that is on screen', async () => {
  const { services, device, renderRoute } = await startTestApp();
  const { brief, version } = await createGeneratedBrief(services);
  await generateVersion(services, brief, { baseVersion: version, instruction: 'shorter' });
  await renderRoute(`/briefs/${brief.id}`);
  await pressControl('tab', 'Version 1');

  await pressButton('Brief options');
  await pressButton('Share');
  await pressButton(/^Team chat/);

  await waitFor(() =>
    expect(device.shareSheet.texts).toMatchObject([
      { text: expect.stringMatching(/^Launch review\nVersion 1\n/) },
    ]),
  );
});

test('Email brief opens the composer with the brief', async () => {
  const { services, device } = await renderBrief();
  await services.stores.settings.updateSettings({ notesEmail: 'me@example.com' });

  await pressButton('Brief options');
  await pressButton('Email brief');

  await waitFor(() =>
    expect(device.mailComposer.drafts).toMatchObject([
      {
        recipient: 'me@example.com',
        subject: 'Launch review',
        html: expect.stringContaining('Confirm the launch date <em>(From your goal)</em>'),
      },
    ]),
  );
});
