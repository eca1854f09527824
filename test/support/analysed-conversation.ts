import type { InsightKind } from '@saidso/contracts/analyse';
import type { AgentService } from '@saidso/core/agent/agent-service';
import { retryConversation } from '@saidso/core/conversations/retry-conversation';

import { loadSampleConversation } from '../../dev/samples/load-sample-library';
import { LAUNCH_PLANNING } from '../../dev/samples/sample-conversations';
import { startTestServices, waitForProcessing } from './test-services';

/** Starts the services with the "Launch planning" sample, analysed. */
export async function startWithAnalysedConversation(agent?: Partial<AgentService>) {
  const services = await startTestServices({ agent });
  const id = await loadSampleConversation(services, LAUNCH_PLANNING);

  async function listInsights(kind: InsightKind) {
    const insights = await services.stores.insights.listInsights(id);
    return insights.filter((insight) => insight.kind === kind);
  }

  async function rerunAnalysis() {
    await retryConversation(services, id);
    return waitForProcessing(services, id);
  }

  const [decision] = await listInsights('decision');
  return { services, id, decision, listInsights, rerunAnalysis };
}
