import { createRelayAgentService } from '@saidso/adapters/relay/relay-agent-service';
import { phonePlatform } from '@saidso/mobile/src/phone-platform';
import { registerApp } from '@saidso/mobile/src/register-app';
import { Platform } from 'react-native';
import { z } from 'zod';

import { createPreviewPlatform } from './preview/preview-platform';

// `npm run dev` sets these variables for Metro.
const defaultRelay = z.object({ url: z.url(), key: z.string() }).parse({
  url: process.env.EXPO_PUBLIC_RELAY_URL,
  key: process.env.EXPO_PUBLIC_RELAY_KEY,
});
const printUrl = z.url().parse(process.env.EXPO_PUBLIC_PRINT_URL);

registerApp({
  platform: Platform.OS === 'web' ? createPreviewPlatform('dev', printUrl) : phonePlatform,
  createAgentService: createRelayAgentService,
  defaultRelay,
});
