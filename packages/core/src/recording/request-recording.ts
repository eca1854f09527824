import type { Services } from '../services';
import { readPreferences } from '../settings/preferences';
import type { RecordingSession } from './recording-session';

type RecordingRequestResult =
  | { status: 'permission_denied' }
  | { status: 'consent_reminder_due' }
  | { status: 'started'; session: RecordingSession };

/** Starts a recording, unless the user must first grant permission or see the consent reminder. */
export async function requestRecording(
  { device, recorder }: Services,
  placeholderTitle: string,
): Promise<RecordingRequestResult> {
  const { session } = recorder.state.getState();
  if (session) return { status: 'started', session };
  if (!(await device.microphone.requestPermission())) return { status: 'permission_denied' };
  const { hasSeenConsentReminder } = await readPreferences(device.preferences);
  if (!hasSeenConsentReminder) return { status: 'consent_reminder_due' };
  return { status: 'started', session: await recorder.startRecording(placeholderTitle) };
}
