import { NDJSON_MEDIA_TYPE } from '@saidso/contracts/stream';
import type { CallOptions } from '@saidso/core/agent/agent-service';
import { AppError, assertNotAborted } from '@saidso/core/errors/app-error';
import type { ByteStream } from '@saidso/core/files/byte-source';
import type { Device } from '@saidso/core/ports/device';
import type { RelayConnection } from '@saidso/core/settings/relay-connection';
import { type AxiosRequestConfig, create as createAxios } from 'axios';
import { z } from 'zod';

import { readChunks } from '../files/web-streams';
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

function createRequestConfig(
  { method, path, query, headers, body }: RelayCall,
  connection: RelayConnection,
): AxiosRequestConfig {
  return {
    method,
    baseURL: connection.url,
    url: path,
    params: query,
    headers: {
      ...headers,
      Accept: NDJSON_MEDIA_TYPE,
      Authorization: `Bearer ${connection.key}`,
      'Content-Type': body?.mimeType,
    },
    data: body && getExactBuffer(body.bytes),
  };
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
    readResponse: (response: RelayResponse) => Promise<Result>,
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

    async function throwTransportError(cause: unknown): Promise<never> {
      assertNotAborted(options.signal);
      const call = `${request.method} ${request.path}`;
      if (controller.signal.aborted) {
        throw new AppError('timeout', `${call} received no data for ${INACTIVITY_TIMEOUT_MS} ms`);
      }
      const code = (await device.network.isOnline()) ? 'relay_unreachable' : 'offline';
      throw new AppError(code, `${call} failed: ${String(cause)}`, { cause });
    }

    async function* readContent(body: ReadableStream<Uint8Array>): AsyncGenerator<Uint8Array> {
      try {
        for await (const chunk of readChunks(body)) {
          resetTimeout();
          yield chunk;
        }
      } catch (cause) {
        await throwTransportError(cause);
      }
    }

    options.signal?.addEventListener('abort', abortRequest);
    try {
      const { status, headers, data } = await http
        .request<ReadableStream<Uint8Array>>({
          ...createRequestConfig(request, connection),
          signal: controller.signal,
        })
        .catch(throwTransportError);
      const retryAfterSeconds = Number(headers['retry-after']) || undefined;
      return await readResponse({ status, retryAfterSeconds, content: readContent(data) });
    } catch (error) {
      // `readResponse` can fail before the body ends, which would leave the connection open.
      abortRequest();
      throw error;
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
      executeCall(request, options, (response) =>
        response.status === 200
          ? saveFile(response.content)
          : readRelayResponse(response, z.never(), options),
      ),
  };
}
