import type { RecordingSession } from '@saidso/core/recording/recording-session';

export interface SessionProps {
  session: RecordingSession;
}
