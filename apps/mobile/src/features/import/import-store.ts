import { create } from 'zustand';

export interface ImportFailure {
  fileName: string;
  error: unknown;
}

export const useImportStore = create<{ failures: ImportFailure[] }>(() => ({ failures: [] }));

export function addImportFailure(failure: ImportFailure): void {
  useImportStore.setState((state) => ({ failures: [...state.failures, failure] }));
}

export function clearImportFailures(): void {
  useImportStore.setState({ failures: [] });
}
