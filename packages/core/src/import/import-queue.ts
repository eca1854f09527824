import { isSameDay } from 'date-fns/isSameDay';
import { createStore } from 'zustand/vanilla';

import { type AppError, normalizeError } from '../errors/app-error';
import type { PickedFile } from '../ports/file-picker';
import { importAudioFile, type ImportServices } from './import-audio-file';

interface ImportFailure {
  /** Null if the files could not be received. */
  fileName: string | null;
  error: AppError;
}

interface ImportState {
  /** The first is being imported. */
  pendingFiles: PickedFile[];
  /** Of the first pending file. */
  percent: number;
  failures: ImportFailure[];
  /** The imported conversations that are dated on an earlier day. */
  backdatedIds: string[];
}

/** Imports files one at a time. A rejected file does not stop the others. */
export class ImportQueue {
  readonly state = createStore<ImportState>(() => ({
    pendingFiles: [],
    percent: 0,
    failures: [],
    backdatedIds: [],
  }));

  private readonly services: ImportServices;
  private controller = new AbortController();
  private lastOperation = Promise.resolve();

  constructor(services: ImportServices) {
    this.services = services;
  }

  /** Resolves once each file is imported, cancelled or listed in `failures`. */
  importFiles(files: PickedFile[]): Promise<void> {
    const { signal } = this.controller;
    this.state.setState(({ pendingFiles }) => ({ pendingFiles: [...pendingFiles, ...files] }));
    for (const file of files) {
      this.lastOperation = this.lastOperation.then(() => this.importFile(file, signal));
    }
    return this.lastOperation;
  }

  /** Imports the files that other apps have shared since the last call. */
  async importSharedFiles(): Promise<void> {
    try {
      await this.importFiles(await this.services.device.filePicker.takeSharedFiles());
    } catch (error) {
      this.addFailure(null, error);
    }
  }

  cancelImports(): Promise<void> {
    this.controller.abort();
    this.controller = new AbortController();
    return this.lastOperation;
  }

  removeFirstFailure(): void {
    this.state.setState(({ failures }) => ({ failures: failures.slice(1) }));
  }

  clearFailures(): void {
    this.state.setState({ failures: [] });
  }

  removeBackdatedIds(ids: string[]): void {
    this.state.setState(({ backdatedIds }) => ({
      backdatedIds: backdatedIds.filter((id) => !ids.includes(id)),
    }));
  }

  private async importFile(file: PickedFile, signal: AbortSignal): Promise<void> {
    try {
      const id = await importAudioFile(this.services, file, {
        signal,
        onProgress: (fraction) => this.state.setState({ percent: Math.floor(fraction * 100) }),
      });
      await this.trackBackdatedImport(id);
    } catch (error) {
      if (!signal.aborted) this.addFailure(file.name, error);
    }
    this.state.setState(({ pendingFiles }) => ({
      pendingFiles: pendingFiles.slice(1),
      percent: 0,
    }));
  }

  private async trackBackdatedImport(id: string): Promise<void> {
    const { device, stores } = this.services;
    const conversation = await stores.conversations.getConversation(id);
    if (!conversation || isSameDay(conversation.createdAt, device.clock.getCurrentTime())) return;
    this.state.setState(({ backdatedIds }) => ({ backdatedIds: [...backdatedIds, id] }));
  }

  private addFailure(fileName: string | null, error: unknown): void {
    const failure = { fileName, error: normalizeError(error) };
    this.state.setState(({ failures }) => ({ failures: [...failures, failure] }));
  }
}
