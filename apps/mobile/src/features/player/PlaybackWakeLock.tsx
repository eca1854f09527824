import type { PlaybackSession } from '@saidso/core/playback/playback-session';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

function WakeLock(): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** Keeps the screen on while `session` plays, because the automatic lock would pause it. */
export function PlaybackWakeLock({ session }: { session: PlaybackSession }): ReactNode {
  const isPlaying = useStore(session.state, (state) => state.isPlaying);
  return isPlaying && <WakeLock />;
}
