import { setTimeout } from 'node:timers/promises';

import { serveTasks } from '@saidso/relay/engines/workers/serve-tasks';

let stepCount = 0;

await serveTasks(async () => ({
  getPid: async () => process.pid,
  getEnvironment: async () => ({ ...process.env }),
  exitProcess: async () => process.exit(1),

  /** Runs until it is cancelled. */
  async countSteps(_input, yieldControl) {
    for (;;) {
      await yieldControl();
      stepCount++;
    }
  },

  /** Returns the number of steps that `countSteps` took while this task ran. */
  async countConcurrentSteps() {
    const initialStepCount = stepCount;
    await setTimeout(20);
    return stepCount - initialStepCount;
  },
}));
