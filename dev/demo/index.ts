import { registerApp } from '@saidso/mobile/src/register-app';

import { createPreviewPlatform } from '../preview/preview-platform';
import { createScriptedAgentService } from '../scripted/scripted-agent-service';
import { DemoWrapper } from './DemoWrapper';

registerApp({
  platform: createPreviewPlatform('demo', '/print'),
  createAgentService: createScriptedAgentService,
  Wrapper: DemoWrapper,
});
