import { RelayError } from '../../relay-error';
import { RoundRobinQueue } from './round-robin-queue';
import { type WorkerOptions, WorkerProcess } from './worker-process';
import type { TaskHandlers, TaskOptions, TaskPriority } from './worker-protocol';

interface WorkerSlot {
  worker: WorkerProcess;
  /** A worker holds at most one task of each priority. */
  activePriorities: Set<TaskPriority>;
}

/** Runs tasks in child processes, restarting one that exits and retrying its task once. */
export class WorkerPool<Handlers extends TaskHandlers> {
  private readonly options: WorkerOptions;
  private readonly queues: Record<TaskPriority, RoundRobinQueue>;
  /** Least recently used first, so that live tasks do not always suspend the same file task. */
  private slots: WorkerSlot[];
  private isClosed = false;

  constructor(workerCount: number, options: WorkerOptions) {
    this.options = options;
    this.queues = {
      live: new RoundRobinQueue(workerCount),
      file: new RoundRobinQueue(workerCount),
    };
    this.slots = Array.from({ length: workerCount }, () => ({
      worker: new WorkerProcess(options),
      activePriorities: new Set(),
    }));
  }

  async waitUntilReady(): Promise<void> {
    await Promise.all(this.slots.map((slot) => slot.worker.ready));
  }

  runTask<Method extends keyof Handlers & string>(
    method: Method,
    input: Parameters<Handlers[Method]>[0],
    options: TaskOptions,
  ): Promise<Awaited<ReturnType<Handlers[Method]>>> {
    type Output = Awaited<ReturnType<Handlers[Method]>>;
    // All tasks of one request share its signal.
    return this.queues[options.priority].addTask(options.signal, async (): Promise<Output> => {
      options.signal.throwIfAborted();
      const slot = this.acquireSlot(options.priority);
      const attemptTask = (): Promise<Output> =>
        this.getRunningWorker(slot).runTask(method, input, options);
      try {
        return await attemptTask();
      } catch (error) {
        if (!slot.worker.hasExited) throw error;
        return await attemptTask();
      } finally {
        slot.activePriorities.delete(options.priority);
      }
    });
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await Promise.all(this.slots.map((slot) => slot.worker.close()));
  }

  private acquireSlot(priority: TaskPriority): WorkerSlot {
    const slot =
      this.slots.find(({ activePriorities }) => activePriorities.size === 0) ??
      this.slots.find(({ activePriorities }) => !activePriorities.has(priority));
    if (slot === undefined) throw new Error(`${priority} queue exceeded the worker count`);
    slot.activePriorities.add(priority);
    this.slots = [...this.slots.filter((other) => other !== slot), slot];
    return slot;
  }

  private getRunningWorker(slot: WorkerSlot): WorkerProcess {
    if (this.isClosed) throw new RelayError('engine_failed', 'worker pool is closed');
    if (slot.worker.hasExited) slot.worker = new WorkerProcess(this.options);
    return slot.worker;
  }
}
