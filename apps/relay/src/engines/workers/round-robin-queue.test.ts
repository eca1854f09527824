import { expect, test } from 'vitest';

import { RoundRobinQueue } from './round-robin-queue';

function createFixture() {
  const queue = new RoundRobinQueue(1);
  const startedNames = [];
  function addRequest(name, taskCount) {
    const requestKey = {};
    return Array.from({ length: taskCount }, () =>
      queue.addTask(requestKey, async () => startedNames.push(name)),
    );
  }
  return { addRequest, getStartOrder: () => startedNames.join('') };
}

test('a later request alternates with the queued tasks of an earlier one', async () => {
  const { addRequest, getStartOrder } = createFixture();

  await Promise.all([...addRequest('a', 6), ...addRequest('b', 2)]);

  expect(getStartOrder()).toBe('aababaaa');
});

test('a request gets no extra turns for the rounds before it arrived', async () => {
  const { addRequest, getStartOrder } = createFixture();
  const earlierTasks = addRequest('a', 12);
  await earlierTasks[3];

  await Promise.all([...earlierTasks, ...addRequest('b', 3)]);

  expect(getStartOrder()).toMatch(/^a+bababa+$/);
});
