import type { LiveTranscriber } from '@saidso/core/recording/live-transcriber';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AppState } from 'react-native';

/** Live requests cost battery and data, so they run only while their text can be seen. */
export function useLiveUpdates(transcriber: LiveTranscriber): void {
  useFocusEffect(
    useCallback(() => {
      transcriber.startUpdates();
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'background') transcriber.stopUpdates();
        else transcriber.startUpdates();
      });
      return () => {
        subscription.remove();
        transcriber.stopUpdates();
      };
    }, [transcriber]),
  );
}
