import { createPlaywrightConfig } from '../support/browser/playwright-config';

export default createPlaywrightConfig('npm run demo', 8181, {
  fullyParallel: true,
  workers: '75%',
  timeout: 120_000,
  expect: { timeout: 20_000 },
});
