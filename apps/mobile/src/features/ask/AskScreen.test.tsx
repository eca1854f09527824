import { screen } from '@testing-library/react-native';

import { loadSampleLibrary } from '../../../../../dev/samples/load-sample-library';
import { addTranscript } from '../../../../../test/support/ask-library';
import {
  fillField,
  pressButton,
  startTestApp,
} from '../../../../../test/support/screens/render-app';

async function renderAskTab(agent = {}) {
  const app = await startTestApp({ agent });
  await loadSampleLibrary(app.services);
  await app.renderRoute('/ask');
  return app;
}

async function sendQuestion(text) {
  await fillField('Ask a question', text);
  await pressButton('Send');
}

test('check 8: a citation chip opens the transcript', async () => {
  await renderAskTab();
  await sendQuestion('what did we decide about the launch?');

  await pressButton('Open Launch planning at 0:00');

  expect(await screen.findByRole('tab', { name: 'Transcript', selected: true })).toBeOnTheScreen();
});

test('Stop replaces the streamed text with Retry', async () => {
  await renderAskTab({
    answerQuestion: (_request, { signal, onText }) =>
      new Promise((resolve) => {
        onText('The launch is');
        signal.addEventListener('abort', resolve);
      }),
  });
  await sendQuestion('When is the launch?');
  await screen.findByText('The launch is');

  await pressButton('Stop');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByText('The launch is')).toBeNull();
});

test('a question asked offline is answered after Retry', async () => {
  const { device } = await renderAskTab();
  device.network.setOnline(false);
  await sendQuestion('When is the launch?');
  await screen.findByText("You're offline.");

  device.network.setOnline(true);
  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: /Open Launch planning/ })).toBeOnTheScreen();
});

test('an answer is copied without its markup', async () => {
  const { device } = await renderAskTab();
  await sendQuestion('Frankfurt?');

  await pressButton('Copy answer');

  await screen.findByText('Answer copied');
  expect(device.clipboard.content).toEqual({
    text: 'Marcus, in Northwind renewal call:\n\nCan our data stay in the Frankfurt region?',
  });
});

test('clearing the chat shows the suggestions again', async () => {
  await renderAskTab();
  await pressButton('What was decided in “Launch planning”?');
  await screen.findByRole('button', { name: 'Copy answer' });

  await pressButton('Clear chat');

  expect(await screen.findByText('Ask about anything that was said')).toBeOnTheScreen();
});

test('the scope chip widens the chat to the whole library', async () => {
  const { services, renderRoute } = await startTestApp();
  const { id } = await addTranscript(services, ['Hello.'], { title: 'Standup' });
  await renderRoute(`/ask?conversationId=${id}`);

  await pressButton(/Only in Standup/);

  expect(await screen.findByText('Ask about anything that was said')).toBeOnTheScreen();
});

test('a typed question is kept when the scope changes', async () => {
  const { services, renderRoute } = await startTestApp();
  const { id } = await addTranscript(services, ['Hello.'], { title: 'Standup' });
  await renderRoute(`/ask?conversationId=${id}`);
  await fillField('Ask a question', 'Who spoke?');

  await pressButton(/Only in Standup/);

  await screen.findByText('Ask about anything that was said');
  expect(screen.getByDisplayValue('Who spoke?')).toBeOnTheScreen();
});
