import { join } from 'node:path';

import type { AgentService } from '@saidso/core/agent/agent-service';
import type { Services } from '@saidso/core/services';
import { NativeDateTimeInput } from '@saidso/mobile/src/components/NativeDateTimeInput';
import { hideToast } from '@saidso/mobile/src/components/toast-store';
import { ProviderStack } from '@saidso/mobile/src/providers/ProviderStack';
import { ServiceHost } from '@saidso/mobile/src/providers/service-host';
import { notifyManager } from '@tanstack/react-query';
import {
  act,
  cleanupAsync,
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';

import { createScriptedAgentService } from '../../../dev/scripted/scripted-agent-service';
import { createTestDevice } from '../device/test-device';

const ROUTES_DIRECTORY = join(__dirname, '../../../apps/mobile/app');

// expo-router's testing library installs Reanimated's mock, which lacks this hook.
Object.assign(jest.requireMock('react-native-reanimated'), { useReducedMotion: () => false });

// React Query notifies components from a timer, which can fire between a test's `act` scopes.
notifyManager.setNotifyFunction(act);

const teardownCallbacks: (() => Promise<void>)[] = [];

afterEach(async () => {
  await cleanupAsync();
  hideToast();
  for (const runTeardown of teardownCallbacks.splice(0)) await runTeardown();
});

/** Starts the real services on a test device. Seed them, then call `renderRoute`. */
export async function startTestApp({ agent }: { agent?: Partial<AgentService> } = {}) {
  const device = createTestDevice();
  const host = new ServiceHost({
    device,
    createAgentService: () => ({ ...createScriptedAgentService(), ...agent }),
  });
  const services: Services = await host.getServices();
  teardownCallbacks.push(async () => {
    const state = host.state.getState();
    if (state.status === 'ready') await state.services.close();
    device.deleteStorage();
  });

  async function renderRoute(path: string) {
    const platform = {
      device,
      DateTimeInput: NativeDateTimeInput,
      applyAppearance() {},
      registerBackgroundWork() {},
    };
    await renderAsync(
      <ProviderStack platform={platform} host={host}>
        <ExpoRoot context={getMockContext(ROUTES_DIRECTORY)} location={path} />
      </ProviderStack>,
    );
  }

  return { device, host, services, renderRoute };
}

export async function pressControl(role: string, name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function fillField(label: string, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
