import { existsSync, readFileSync } from 'node:fs';

import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { createFakePickedFile } from '../../../../../test/support/device/fake-file-picker';
import {
  fillField,
  pressButton,
  pressControl,
  startTestApp,
} from '../../../../../test/support/screens/render-app';
import {
  addTask,
  editTask,
  importTextAttachment,
  loadFollowUpInsight,
} from '../../../../../test/support/task-fixtures';

/** The fake clock starts at 10:00 on this date. */
const TODAY = '2030-03-06';

async function saveForm() {
  await pressButton('Save');
  await screen.findByText('Task saved');
}

describe('the Tasks tab', () => {
  test('makes a task of a follow-up without the editor', async () => {
    const { services, renderRoute } = await startTestApp();
    await loadFollowUpInsight(services);
    await renderRoute('/tasks');

    await pressButton('Review 1 follow-up');
    await pressButton(/Dana will send/);

    expect(await screen.findByRole('checkbox', { name: /Dana will send/ })).toBeOnTheScreen();
  });

  test('flags a task as overdue when midnight passes', async () => {
    const { device, services, renderRoute } = await startTestApp();
    await addTask(services, { deadline: TODAY });
    await renderRoute('/tasks');
    await screen.findByText('Due today');

    act(() => device.clock.advanceTime(14 * 60 * 60 * 1000));

    expect(screen.getByText('Overdue by 1 day')).toBeOnTheScreen();
  });

  test('changes a status without a swipe', async () => {
    const { services, renderRoute } = await startTestApp();
    await addTask(services);
    await renderRoute('/tasks');

    await pressButton('Change status of Send the deck');
    await pressControl('radio', 'Cancelled');

    expect(await screen.findByText('Done or cancelled')).toBeOnTheScreen();
  });

  test('undoes a status change', async () => {
    const { services, renderRoute } = await startTestApp();
    await addTask(services, { status: 'in_progress' });
    await renderRoute('/tasks');
    await fireEventAsync.press(await screen.findByRole('checkbox'));
    await screen.findByRole('checkbox', { checked: true });

    await pressButton('Undo');

    expect(await screen.findByText('In progress')).toBeOnTheScreen();
  });

  test('says when no task matches a filter', async () => {
    const { services, renderRoute } = await startTestApp();
    await addTask(services, { priority: 'low' });
    await renderRoute('/tasks');

    await pressButton('Priority filter: Any');
    await pressControl('radio', 'Urgent');

    expect(await screen.findByText('No matching tasks')).toBeOnTheScreen();
  });
});

test("a conversation's Tasks tab shows the progress of its own tasks", async () => {
  const { services, renderRoute } = await startTestApp();
  const { conversationId } = await loadFollowUpInsight(services);
  await addTask(services, { status: 'done' }, { conversationId });
  await addTask(services, {}, { conversationId });
  await addTask(services);

  await renderRoute(`/conversations/${conversationId}?tab=tasks`);

  expect(await screen.findByRole('progressbar', { name: '1 of 2 done' })).toBeOnTheScreen();
});

describe('the Task Editor', () => {
  test('plays the source words', async () => {
    const { device, services, renderRoute } = await startTestApp();
    const insight = await loadFollowUpInsight(services);
    await renderRoute(`/tasks/new?insightId=${insight.id}`);

    await pressButton(/Play from 0:21/);

    await waitFor(() => expect(device.audioPlayback.status.isPlaying).toBe(true));
  });

  test.each([
    ['Give the task a title.', '  '],
    ['Keep the title to 200 characters or fewer.', 'a'.repeat(201)],
  ])('shows "%s" and keeps the text', async (expectedMessage, title) => {
    const { renderRoute } = await startTestApp();
    await renderRoute('/tasks/new');
    await fillField('Title', title);

    await pressButton('Save');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveProp('value', title);
  });

  test('keeps typed text when the stored task changes', async () => {
    const { services, renderRoute } = await startTestApp();
    const { id } = await addTask(services);
    await renderRoute(`/tasks/${id}`);
    await fillField('Title', 'Book the room');

    await act(() => editTask(services, id, { status: 'done' }));

    await screen.findByRole('radio', { name: 'Done', checked: true });
    expect(screen.getByLabelText('Title')).toHaveProp('value', 'Book the room');
  });

  test('deletes the task after one confirmation, even with unsaved changes', async () => {
    const { device, services, renderRoute } = await startTestApp();
    await addTask(services);
    await renderRoute('/tasks');
    await fireEventAsync.press(await screen.findByText('Send the deck'));
    await fillField('Owner', 'Omar');

    await pressButton('Delete task');

    await screen.findByText('No tasks yet');
    expect(device.dialogs.requests).toMatchObject([{ title: 'Delete this task?' }]);
  });

  test('names a file that is over the size limit', async () => {
    const { device, renderRoute } = await startTestApp();
    device.filePicker.selectedFiles = [
      createFakePickedFile('demo.mov', new Uint8Array(21 * 1024 * 1024)),
    ];
    await renderRoute('/tasks/new');

    await pressButton('Add file');

    expect(
      await screen.findByText("demo.mov wasn't added. This file is larger than 20 MB."),
    ).toBeOnTheScreen();
  });
});

async function openAttachment() {
  const { device, services, renderRoute } = await startTestApp();
  const attachments = [await importTextAttachment(services, 'notes.txt', 'Agenda')];
  await renderRoute(`/tasks/${(await addTask(services, { attachments })).id}`);
  await pressButton('Open notes.txt');
  await waitFor(() => expect(device.fileViewer.openedUris).toHaveLength(1));
  return device.fileViewer.openedUris[0];
}

describe('an opened attachment', () => {
  test('reaches the viewer as plaintext', async () => {
    expect(readFileSync(await openAttachment(), 'utf8')).toBe('Agenda');
  });

  test('loses its plaintext when the editor closes', async () => {
    const uri = await openAttachment();

    await pressButton('Back');

    await waitFor(() => expect(existsSync(uri)).toBe(false));
  });
});

describe('reminders', () => {
  test('saving the first deadline asks for permission', async () => {
    const { device, renderRoute } = await startTestApp();
    device.notifications.promptResult = 'denied';
    await renderRoute('/tasks/new');
    await fillField('Title', 'Book the room');
    await pressButton('Tomorrow');

    await saveForm();

    await waitFor(() => expect(device.notifications.promptCount).toBe(1));
  });

  test('saving a task without a deadline does not ask', async () => {
    const { device, renderRoute } = await startTestApp();
    await renderRoute('/tasks/new');
    await fillField('Title', 'Book the room');

    await saveForm();

    expect(device.notifications.promptCount).toBe(0);
  });

  test('the editor links to the system settings once permission is denied', async () => {
    const { device, services, renderRoute } = await startTestApp();
    device.notifications.permission = 'denied';
    await renderRoute(`/tasks/${(await addTask(services, { deadline: '2030-04-01' })).id}`);

    await pressButton('Turn on in Settings');

    await waitFor(() => expect(device.notifications.hasOpenedSettings).toBe(true));
  });

  test('a tap that launches the app opens the task', async () => {
    const { device, services, renderRoute } = await startTestApp();
    const { id } = await addTask(services);
    device.notifications.tapNotification({ route: `/tasks/${id}` });

    await renderRoute('/');

    expect(await screen.findByDisplayValue('Send the deck')).toBeOnTheScreen();
  });
});
