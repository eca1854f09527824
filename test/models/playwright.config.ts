import { createPlaywrightConfig } from '../support/browser/playwright-config';

export default createPlaywrightConfig('npm run dev', 8281, {
  workers: 1,
  // The first page load waits for Metro to compile the app.
  timeout: 420_000,
  expect: { timeout: 90_000 },
});
