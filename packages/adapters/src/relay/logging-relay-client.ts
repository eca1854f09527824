import type { Device } from '@saidso/core/ports/device';
import type { RequestLogStore } from '@saidso/core/privacy/request-log';
import { getRelayHost, type RelayConnection } from '@saidso/core/settings/relay-connection';

import { createRelayClient, type RelayCall, type RelayClient } from './relay-client';

/** A path segment that is a UUID or an index. */
const IDENTIFIER_PATTERN = /\/([0-9a-f-]{36}|\d+)(?=\/|$)/gi;

/** Includes the call's own headers, which carry the vocabulary and the speakers' voice profiles. */
function getSizeBytes({ body, headers = {} }: RelayCall): number {
  return (body?.bytes.length ?? 0) + Object.values(headers).join('').length;
}

/** Commits each request's log entry before it is sent, so that no request is missing from the log. */
export function createLoggingRelayClient(
  device: Device,
  requestLog: RequestLogStore,
  getConnection: () => RelayConnection | null,
): RelayClient {
  return createRelayClient(device, async (call) => {
    const connection = getConnection();
    if (!connection) return null;
    await requestLog.logRequest({
      sentAt: device.clock.getCurrentTime(),
      host: getRelayHost(connection),
      endpoint: `${call.method} ${call.path.replace(IDENTIFIER_PATTERN, '/:id')}`,
      sizeBytes: getSizeBytes(call),
    });
    return connection;
  });
}
