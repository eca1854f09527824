import { expect, test, vi } from 'vitest';

import { createScopedTestDevice, startTestServices } from '../../../test/support/test-services';

test('a failed start closes the database, so that it can be erased or restored', async () => {
  const device = createScopedTestDevice();
  const openConnection = vi.spyOn(device.sqlDriver, 'openConnection');
  vi.spyOn(device.fileSystem, 'listFiles').mockRejectedValue(new Error('EIO'));

  await expect(startTestServices({ device })).rejects.toThrow('EIO');

  const connection = await openConnection.mock.results[0].value;
  await expect(connection.executeStatement('SELECT 1', [])).rejects.toThrow('not open');
});
