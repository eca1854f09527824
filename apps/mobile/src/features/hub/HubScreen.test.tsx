import { AppError } from '@saidso/core/errors/app-error';
import { act, screen } from '@testing-library/react-native';

import {
  loadSampleConversation,
  loadSampleLibrary,
} from '../../../../../dev/samples/load-sample-library';
import { LAUNCH_PLANNING } from '../../../../../dev/samples/sample-conversations';
import {
  fillField,
  pressButton,
  startTestApp,
} from '../../../../../test/support/screens/render-app';

test.each([
  ['/', 'No conversations yet'],
  ['/tasks', 'No tasks yet'],
  ['/ask', 'Record something first.'],
  ['/prep', 'No briefs yet'],
])('check 1: %s shows its empty prompt on a fresh install', async (path, expectedText) => {
  const { renderRoute } = await startTestApp();

  await renderRoute(path);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('lists conversations newest first', async () => {
  const { services, renderRoute } = await startTestApp();
  await loadSampleLibrary(services);

  await renderRoute('/');

  const titles = await screen.findAllByText(/Launch planning|Roadmap review/);
  expect(titles.map((title) => title.props.children)).toEqual([
    'Launch planning',
    'Roadmap review',
  ]);
});

test('opens a conversation from its row', async () => {
  const { services, renderRoute } = await startTestApp();
  await loadSampleLibrary(services);
  await renderRoute('/');

  await pressButton(/Roadmap review/);

  expect(await screen.findByRole('tab', { name: 'Summary', selected: true })).toBeOnTheScreen();
});

test('a search result opens the transcript', async () => {
  const { services, renderRoute } = await startTestApp();
  await loadSampleLibrary(services);
  await renderRoute('/');
  await fillField('Search conversations', 'frankf');

  await pressButton(/Frankfurt region/);

  expect(await screen.findByRole('tab', { name: 'Transcript', selected: true })).toBeOnTheScreen();
});

test("a row dates today's conversation as Today", async () => {
  const { services, renderRoute } = await startTestApp();
  await loadSampleConversation(services, { ...LAUNCH_PLANNING, ageDays: 0 });

  await renderRoute('/');

  expect(await screen.findByText(/^Today, .* · 42 sec$/)).toBeOnTheScreen();
});

test('a row shows the progress of its transcription', async () => {
  const { services, renderRoute } = await startTestApp();
  const id = await loadSampleConversation(services, LAUNCH_PLANNING);
  await services.stores.conversations.updateConversation(id, { status: 'transcribing' });
  await renderRoute('/');

  act(() => services.queue.state.setState({ progressByConversationId: { [id]: 0.57 } }));

  expect(await screen.findByRole('progressbar')).toHaveAccessibilityValue({ now: 57 });
});

test('a pending row says why it waits', async () => {
  const { device, services, renderRoute } = await startTestApp();
  device.network.setOnline(false);
  await loadSampleConversation(services, LAUNCH_PLANNING);

  await renderRoute('/');

  expect(await screen.findByRole('button', { name: /You're offline/ })).toBeOnTheScreen();
});

async function renderHubWithoutLanguageModel() {
  const error = new AppError('language_model_required', 'language is de');
  const { services, renderRoute } = await startTestApp({
    agent: { analyseTranscript: () => Promise.reject(error) },
  });
  await loadSampleConversation(services, LAUNCH_PLANNING);
  await renderRoute('/');
}

describe('a transcript whose language needs a language model', () => {
  test('is labelled "No notes"', async () => {
    await renderHubWithoutLanguageModel();

    expect(await screen.findByText('No notes')).toBeOnTheScreen();
  });

  test('leads to the one missing relay setting', async () => {
    await renderHubWithoutLanguageModel();

    await pressButton(/Your transcript is ready/);
    await pressButton('Set up other languages');

    expect(await screen.findByText(/^\w+_MODEL=/)).toHaveTextContent(/^LANGUAGE_MODEL=/);
  });

  test('has no banner in the Transcript tab', async () => {
    await renderHubWithoutLanguageModel();

    await pressButton(/Your transcript is ready/);
    await pressButton('Read the transcript');

    await screen.findByText(/We decided to move the launch/);
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });
});

test("a search result opens the transcript's search with the same text", async () => {
  const { services, renderRoute } = await startTestApp();
  await loadSampleLibrary(services);
  await renderRoute('/');
  await fillField('Search conversations', 'frankf');

  await pressButton(/Frankfurt region/);

  expect(await screen.findByPlaceholderText('Find in transcript')).toHaveDisplayValue('frankf');
});
