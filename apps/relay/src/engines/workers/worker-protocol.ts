/** A `live` task suspends the `file` task of its worker until it completes. */
export type TaskPriority = 'live' | 'file';

export interface TaskOptions {
  priority: TaskPriority;
  signal: AbortSignal;
}

/**
 * A handler awaits this between steps. It throws if the task was cancelled, and does not resolve
 * while a task of higher priority runs.
 */
export type YieldControl = () => Promise<void>;

export type TaskHandlers = Record<
  string,
  (input: never, yieldControl: YieldControl) => Promise<unknown>
>;

export interface RunMessage<Input = unknown> {
  type: 'run';
  taskId: number;
  method: string;
  input: Input;
  priority: TaskPriority;
}

export type ParentMessage<Input = unknown> = RunMessage<Input> | { type: 'cancel'; taskId: number };

export type WorkerMessage<Output = unknown> =
  | { type: 'ready' }
  | { type: 'loadError'; message: string }
  | { type: 'result'; taskId: number; output: Output }
  | { type: 'error'; taskId: number; message: string };
