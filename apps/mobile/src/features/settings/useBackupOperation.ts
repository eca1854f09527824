import type { CallOptions } from '@saidso/core/agent/agent-service';
import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

export type OperationState =
  | { status: 'idle' }
  | { status: 'running'; percent: number }
  | { status: 'failed'; error: unknown };

export interface BackupOperation {
  state: OperationState;
  runOperation: (operation: (options: CallOptions) => Promise<void>) => Promise<void>;
}

/**
 * Tracks a backup or a restore, and aborts it on unmount. It is no React Query mutation, because
 * there is no query client while the database cannot be opened.
 */
export function useBackupOperation(): BackupOperation {
  const [state, setState] = useState<OperationState>({ status: 'idle' });
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function reportProgress(fraction: number): void {
    const percent = Math.floor(fraction * 100);
    setState((current) =>
      current.status === 'running' && current.percent === percent
        ? current
        : { status: 'running', percent },
    );
  }

  return {
    state,
    async runOperation(operation) {
      controllerRef.current = new AbortController();
      Keyboard.dismiss();
      reportProgress(0);
      // scrypt blocks the JavaScript thread for seconds, so the progress must be drawn first.
      await new Promise((resolve) => requestAnimationFrame(resolve));
      try {
        await operation({ signal: controllerRef.current.signal, onProgress: reportProgress });
        setState({ status: 'idle' });
      } catch (error) {
        setState({ status: 'failed', error });
      }
    },
  };
}
