import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';

/** Keeps the screen on while it is mounted. */
export function WakeLock(): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
