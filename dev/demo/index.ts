import { registerApp } from '@saidso/mobile/src/register-app';

import { createPreviewPlatform } from '../preview/preview-platform';
import { createScriptedAgentService } from '../scripted/scripted-agent-service';
import { DemoWrapper } from './DemoWrapper';

registerApp({
  platform: createPreviewPlatform('demo', '/print'),
  createAgentService: createScriptedAgentService,
  // The scripted service sends no request. With no relay, the Hub would ask for one.
  defaultRelay: { url: 'https://scripted.invalid', key: 'demo' },
  Wrapper: DemoWrapper,
});
