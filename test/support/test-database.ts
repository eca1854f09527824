import { openDatabase } from '@saidso/adapters/persistence/open-database';
import { onTestFinished } from 'vitest';

import { createScopedTestDevice } from './test-services';

export async function openTestDatabase() {
  const database = await openDatabase(createScopedTestDevice());
  onTestFinished(() => database.close());
  return database;
}
