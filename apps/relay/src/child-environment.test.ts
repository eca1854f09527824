import { afterEach, expect, test, vi } from 'vitest';

import { createChildEnvironment } from './child-environment';
import { modelServerConfigShape } from './engines/model-server/model-server-config';
import { meetingConfigShape } from './meetings/meeting-config';

afterEach(() => vi.unstubAllEnvs());

test.each(['RELAY_KEY', ...Object.keys({ ...modelServerConfigShape, ...meetingConfigShape })])(
  'omits the setting %s',
  (name) => {
    vi.stubEnv(name, 'secret');
    expect(createChildEnvironment()).not.toHaveProperty(name);
  },
);

test.each(['PATH', 'LD_LIBRARY_PATH', 'DYLD_LIBRARY_PATH', 'Path', 'SystemRoot'])(
  'keeps the system variable %s',
  (name) => {
    vi.stubEnv(name, 'value');
    expect(createChildEnvironment()).toHaveProperty(name, 'value');
  },
);

test('keeps a variable that matches an extra pattern', () => {
  vi.stubEnv('PIP_TIMEOUT', '60');
  expect(createChildEnvironment([/^PIP_/])).toHaveProperty('PIP_TIMEOUT', '60');
});
