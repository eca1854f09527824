import { type ChildProcess, fork } from 'node:child_process';

import { createChildEnvironment } from '../../child-environment';
import { RelayError } from '../../relay-error';
import type { ParentMessage, TaskOptions, WorkerMessage } from './worker-protocol';

const NODE_VARIABLE_PATTERN = /^(?:NODE_(?:ENV|OPTIONS|PATH)|TSX_\w+|ESBUILD_BINARY_PATH)$/;

export interface WorkerOptions {
  /** A module that calls `serveTasks`. */
  moduleUrl: URL;
  moduleArguments: string[];
  environment: Record<string, string>;
}

interface PendingTask {
  resolve: (output: never) => void;
  reject: (error: Error) => void;
}

/** One child process. A crash in native code fails its tasks and leaves the relay running. */
export class WorkerProcess {
  /** Resolves when the worker has loaded its models. */
  readonly ready: Promise<void>;
  /** Resolves, with the error that its tasks received, when the process has exited. */
  readonly exited: Promise<RelayError>;
  hasExited = false;

  private readonly child: ChildProcess;
  private readonly pendingTasks = new Map<number, PendingTask>();
  private nextTaskId = 0;

  constructor({ moduleUrl, moduleArguments, environment }: WorkerOptions) {
    this.child = fork(moduleUrl, moduleArguments, {
      execArgv: ['--import', import.meta.resolve('tsx')],
      env: { ...createChildEnvironment([NODE_VARIABLE_PATTERN]), ...environment },
      serialization: 'advanced',
      // Native libraries can print recognized text, which must not reach the relay's log.
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    });
    this.exited = new Promise((resolve) => {
      this.child.once('exit', (code, signal) => resolve(this.handleExit(`${signal ?? code}`)));
      this.child.on('error', (error) => resolve(this.handleExit(error.message)));
    });
    this.ready = new Promise((resolve, reject) => {
      void this.exited.then(reject);
      this.child.on('message', (message: WorkerMessage<never>) => {
        switch (message.type) {
          case 'ready':
            return resolve();
          case 'loadError':
            this.child.kill('SIGKILL');
            return reject(new RelayError('engine_failed', message.message));
          case 'result':
            return this.pendingTasks.get(message.taskId)?.resolve(message.output);
          case 'error':
            return this.pendingTasks
              .get(message.taskId)
              ?.reject(new RelayError('engine_failed', message.message));
        }
      });
    });
  }

  /** After `signal` aborts, this still waits until the worker has stopped the task. */
  async runTask<Output>(
    method: string,
    input: unknown,
    { priority, signal }: TaskOptions,
  ): Promise<Output> {
    await this.ready;
    signal.throwIfAborted();
    if (this.hasExited) throw await this.exited;

    const taskId = this.nextTaskId++;
    const cancelTask = (): void => this.sendMessage({ type: 'cancel', taskId });
    signal.addEventListener('abort', cancelTask);
    try {
      return await new Promise<Output>((resolve, reject) => {
        this.pendingTasks.set(taskId, { resolve, reject });
        this.sendMessage({ type: 'run', taskId, method, input, priority });
      });
    } finally {
      this.pendingTasks.delete(taskId);
      signal.removeEventListener('abort', cancelTask);
    }
  }

  async close(): Promise<void> {
    this.child.kill('SIGKILL');
    await this.exited;
  }

  private sendMessage(message: ParentMessage): void {
    this.child.send(message);
  }

  private handleExit(cause: string): RelayError {
    const error = new RelayError('engine_failed', `worker process exited with ${cause}`);
    this.hasExited = true;
    for (const task of this.pendingTasks.values()) task.reject(error);
    return error;
  }
}
