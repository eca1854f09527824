import { defineConfig } from 'vitest/config';

const MODEL_TEST_PATTERN = '**/*.models.test.ts';
const EXCLUDED_PATTERNS = ['**/node_modules/**', 'apps/mobile/**'];

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'logic',
          include: ['**/*.test.ts'],
          exclude: [...EXCLUDED_PATTERNS, MODEL_TEST_PATTERN],
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'models',
          include: [MODEL_TEST_PATTERN],
          exclude: EXCLUDED_PATTERNS,
          // Each file starts a relay that uses every core.
          fileParallelism: false,
          testTimeout: 300_000,
          hookTimeout: 600_000,
        },
      },
    ],
  },
});
