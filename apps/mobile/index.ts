import { createRelayAgentService } from '@saidso/adapters/relay/relay-agent-service';

import { phonePlatform } from './src/phone-platform';
import { registerApp } from './src/register-app';

registerApp({ platform: phonePlatform, createAgentService: createRelayAgentService });
