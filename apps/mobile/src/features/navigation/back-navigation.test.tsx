import { screen } from '@testing-library/react-native';

import { loadSampleConversation } from '../../../../../dev/samples/load-sample-library';
import { LAUNCH_PLANNING } from '../../../../../dev/samples/sample-conversations';
import { createDeferred } from '../../../../../test/support/deferred';
import { createGeneratedBrief } from '../../../../../test/support/prep/brief-fixtures';
import {
  fillField,
  pressButton,
  startTestApp,
} from '../../../../../test/support/screens/render-app';
import { triggerSystemBack } from '../../../../../test/support/screens/system-events';

/** Replaces the ids in `pathTemplate`. Every confirmation is declined. */
async function openRoute(pathTemplate: string) {
  const { device, services, renderRoute } = await startTestApp();
  const conversationId = await loadSampleConversation(services, LAUNCH_PLANNING);
  const { brief } = await createGeneratedBrief(services);
  device.dialogs.isConfirmed = false;
  await renderRoute(
    pathTemplate.replace(':conversationId', conversationId).replace(':briefId', brief.id),
  );
  return device;
}

test('going back closes an unchanged form', async () => {
  await openRoute('/briefs/new');
  await screen.findByLabelText('Goal');

  await triggerSystemBack();

  expect(screen.queryByLabelText('Goal')).toBeNull();
});

test.each([
  ['/tasks/new', 'Title'],
  ['/briefs/new', 'Goal'],
  ['/briefs/:briefId', 'Refine this brief'],
  ['/notes/:conversationId', 'Notes'],
  ['/settings/meetings', 'Meeting link or invitation'],
  ['/settings/relay', 'Address'],
])('going back from %s asks before it discards typed text', async (pathTemplate, label) => {
  const device = await openRoute(pathTemplate);
  await fillField(label, 'Draft');

  await triggerSystemBack();

  expect(device.dialogs.requests).toMatchObject([{ title: 'Discard your changes?' }]);
  expect(screen.getByDisplayValue('Draft')).toBeOnTheScreen();
});

test('going back does not stop a recording', async () => {
  const device = await openRoute('/record');
  await pressButton('Start recording');
  await screen.findByRole('button', { name: 'Stop' });

  await triggerSystemBack();

  await screen.findByRole('button', { name: /Return to recording/ });
  expect(device.microphone.isRecording).toBe(true);
});

test('going back asks before it discards a rehearsal answer', async () => {
  const device = await openRoute('/briefs/:briefId/rehearse');
  await pressButton('Answer');
  await screen.findByText('Listening');

  await triggerSystemBack();

  expect(device.dialogs.requests).toMatchObject([{ title: 'Discard this answer?' }]);
  expect(device.microphone.isRecording).toBe(true);
});

test('going back asks before it aborts a backup', async () => {
  const { device, services, renderRoute } = await startTestApp();
  jest.spyOn(services.backupWriter, 'writeBackup').mockReturnValue(createDeferred().promise);
  await renderRoute('/settings/backup');
  await fillField('Passphrase', 'five unrelated words in a row');
  await fillField('Repeat the passphrase', 'five unrelated words in a row');
  await pressButton('Create backup');
  await screen.findByRole('progressbar');

  await triggerSystemBack();

  expect(device.dialogs.requests).toMatchObject([{ title: 'Stop and leave?' }]);
});
