import { formatTimestamp } from '@saidso/contracts/timestamp';
import type { AudioCapture } from '@saidso/core/recording/capture/audio-capture';
import { useStore } from 'zustand';

/** Selects the formatted text, so that the component renders once a second. */
export function useElapsedTime(capture: AudioCapture): string {
  return useStore(capture.state, (state) => formatTimestamp(state.elapsedMs));
}
