import { setImmediate } from 'node:timers/promises';

import type { ParentMessage, RunMessage, TaskHandlers, WorkerMessage } from './worker-protocol';

function sendMessage(message: WorkerMessage): void {
  if (process.connected) process.send?.(message);
}

function listenForTasks(handlers: TaskHandlers): void {
  const controllerByTaskId = new Map<number, AbortController>();
  let liveTask = Promise.resolve();

  async function runTask({ taskId, method, input, priority }: RunMessage<never>): Promise<void> {
    const controller = new AbortController();
    controllerByTaskId.set(taskId, controller);

    async function yieldControl(): Promise<void> {
      // One event loop iteration delivers the pending messages from the parent.
      await setImmediate();
      if (priority === 'file') await liveTask;
      controller.signal.throwIfAborted();
    }

    try {
      const output = await handlers[method]?.(input, yieldControl);
      sendMessage({ type: 'result', taskId, output });
    } catch (error) {
      sendMessage({ type: 'error', taskId, message: String(error) });
    } finally {
      controllerByTaskId.delete(taskId);
    }
  }

  process.on('message', (message: ParentMessage<never>) => {
    if (message.type === 'cancel') controllerByTaskId.get(message.taskId)?.abort();
    else if (message.priority === 'live') liveTask = runTask(message);
    else void runTask(message);
  });
}

/** The entry point of a worker process: runs the tasks that its `WorkerPool` sends. */
export async function serveTasks(loadHandlers: () => Promise<TaskHandlers>): Promise<void> {
  // Signals reach the whole process group, but the parent must first complete its open requests.
  process.on('SIGINT', () => {}).on('SIGTERM', () => {});
  process.once('disconnect', () => process.exit());
  try {
    listenForTasks(await loadHandlers());
    sendMessage({ type: 'ready' });
  } catch (error) {
    sendMessage({ type: 'loadError', message: String(error) });
  }
}
