// Collects drizzle-kit's SQL files into one JSON module, which every bundler can import.
import { writeFileSync } from 'node:fs';

import { readMigrationFiles } from 'drizzle-orm/migrator';

const directory = 'src/persistence/migrations';
const migrations = readMigrationFiles({ migrationsFolder: directory }).map((migration) =>
  migration.sql.map((statement) => statement.trim()),
);
writeFileSync(`${directory}/statements.json`, `${JSON.stringify(migrations, null, 2)}\n`);
