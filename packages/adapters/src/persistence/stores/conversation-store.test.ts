import { expect, test, vi } from 'vitest';

import {
  createScopedTestDevice,
  startTestServices,
} from '../../../../../test/support/test-services';

test("the Hub's list reads only indexes", async () => {
  const device = createScopedTestDevice();
  const openConnection = vi.spyOn(device.sqlDriver, 'openConnection');
  const { stores } = await startTestServices({ device });
  const connection = await openConnection.mock.results[0].value;
  const executeStatement = vi.spyOn(connection, 'executeStatement');

  await stores.conversations.listConversations(30);

  const [query, parameters] = executeStatement.mock.calls.find(([sql]) => sql.includes('insights'));
  const plan = await connection.executeStatement(`EXPLAIN QUERY PLAN ${query}`, parameters);
  expect(plan.join().match(/\w+(?= USING COVERING INDEX)/g)).toEqual(['conversations', 'insights']);
});
