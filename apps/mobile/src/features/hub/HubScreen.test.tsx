import { fireEvent, screen } from '@testing-library/react-native';

import { loadSampleLibrary } from '../../../../../dev/samples/load-sample-library';
import { pressButton, startTestApp } from '../../../../../test/support/screens/render-app';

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
  fireEvent.changeText(await screen.findByLabelText('Search conversations'), 'frankf');

  await pressButton(/Frankfurt region/);

  expect(await screen.findByRole('tab', { name: 'Transcript', selected: true })).toBeOnTheScreen();
});
