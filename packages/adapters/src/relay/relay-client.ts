import { NDJSON_MEDIA_TYPE } from '@saidso/contracts/stream';
import type { CallOptions } from '@saidso/core/agent/agent-service';
import { AppError, assertNotAborted } from '@saidso/core/errors/app-error';
import type { ByteStream } from '@saidso/core/files/byte-source';
import type { Device } from '@saidso/core/ports/device';
import type { RelayConnection } from '@saidso/core/settings/relay-connection';
import { create as createAxios } from 'axios';
import { z } from 'zod';

import { readChunks, readLines } from './read-lines';
import { readRelayResponse, type RelayResponse } from './read-relay-response';

export const INACTIVITY_TIMEOUT_MS = 60_000;

/** `fetch` reports no upload progress, so an upload is allowed the time it takes at 32 KB/s. */
const MIN_UPLOAD_BYTES_PER_MS = 32;

export interface RequestBody {
  bytes: Uint8Array;
  mimeType: string;
}

export interface RelayCall {
  method: 'GET' | 'POST' | 'DELETE';
  path: string;
  /** Never user content: URLs reach proxy logs. */
  query?: Record<string, string | undefined>;
  headers?: Record<string, string | undefined>;
  body?: RequestBody;
  /** The further time that the relay may take before it sends its first byte. */
  processingTimeoutMs?: number;
}

interface RelayRequest<Result> extends RelayCall {
  responseSchema: z.ZodType<Result>;
}

export interface RelayClient {
  sendRequest<Result>(request: RelayRequest<Result>, options?: CallOptions): Promise<Result>;
  /** Passes a binary response to `saveFile` as it arrives. */
  downloadFile<Result>(
    request: RelayCall,
    saveFile: (content: ByteStream) => Promise<Result>,
    options?: CallOptions,
  ): Promise<Result>;
}

export function encodeJsonBody(value: unknown): RequestBody {
  return { bytes: new TextEncoder().encode(JSON.stringify(value)), mimeType: 'application/json' };
}

/** axios sends the whole buffer behind a view, so a partial view is copied. */
function getExactBuffer(bytes: Uint8Array): ArrayBufferLike {
  return bytes.length === bytes.buffer.byteLength ? bytes.buffer : new Uint8Array(bytes).buffer;
}

export function createRelayClient(
  device: Pick<Device, 'clock' | 'fetch' | 'network'>,
  getConnection: (call: RelayCall) => Promise<RelayConnection | null>,
): RelayClient {
  const http = createAxios({
    adapter: 'fetch',
    // A `Request` would hold another copy of each audio chunk.
    // @ts-expect-error axios documents null for `Request`, but its types omit it.
    env: { fetch: device.fetch, Request: null },
    responseType: 'stream',
    // A redirect would send the key and the content to another host.
    fetchOptions: { redirect: 'manual' },
    validateStatus: null,
  });

  async function executeCall<Result>(
    request: RelayCall,
    options: CallOptions,
    readResponse: (response: RelayResponse, content: ByteStream) => Promise<Result>,
  ): Promise<Result> {
    const connection = await getConnection(request);
    if (!connection) throw new AppError('relay_not_configured', 'No relay URL and key are stored');
    assertNotAborted(options.signal);

    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const uploadTimeoutMs = (request.body?.bytes.length ?? 0) / MIN_UPLOAD_BYTES_PER_MS;
    let cancelTimeout = device.clock.scheduleCallback(
      INACTIVITY_TIMEOUT_MS + uploadTimeoutMs + (request.processingTimeoutMs ?? 0),
      abortRequest,
    );
    function resetTimeout(): void {
      cancelTimeout();
      cancelTimeout = device.clock.scheduleCallback(INACTIVITY_TIMEOUT_MS, abortRequest);
    }
    options.signal?.addEventListener('abort', abortRequest);

    try {
      const response = await http.request<ReadableStream<Uint8Array>>({
        method: request.method,
        baseURL: connection.url,
        url: request.path,
        params: request.query,
        headers: {
          ...request.headers,
          Accept: NDJSON_MEDIA_TYPE,
          Authorization: `Bearer ${connection.key}`,
          'Content-Type': request.body?.mimeType,
        },
        data: request.body && getExactBuffer(request.body.bytes),
        signal: controller.signal,
      });
      const retryAfterSeconds = Number(response.headers['retry-after']) || undefined;
      const lines = readLines(response.data, resetTimeout);
      return await readResponse(
        { status: response.status, retryAfterSeconds, lines },
        readChunks(response.data, resetTimeout),
      );
    } catch (cause) {
      assertNotAborted(options.signal);
      const call = `${request.method} ${request.path}`;
      if (controller.signal.aborted) {
        throw new AppError('timeout', `${call} received no data for ${INACTIVITY_TIMEOUT_MS} ms`);
      }
      if (cause instanceof AppError) throw cause;
      const code = (await device.network.isOnline()) ? 'relay_unreachable' : 'offline';
      throw new AppError(code, `${call} failed: ${String(cause)}`, { cause });
    } finally {
      cancelTimeout();
      options.signal?.removeEventListener('abort', abortRequest);
    }
  }

  return {
    sendRequest: (request, options = {}) =>
      executeCall(request, options, (response) =>
        readRelayResponse(response, request.responseSchema, options),
      ),
    downloadFile: (request, saveFile, options = {}) =>
      executeCall(request, options, (response, content) =>
        response.status === 200
          ? saveFile(content)
          : readRelayResponse(response, z.never(), options),
      ),
  };
}
