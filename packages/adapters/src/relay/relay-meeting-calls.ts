import { concatBytes } from '@noble/hashes/utils.js';
import { BOT_SECRET_HEADER, botStatusSchema, meetTranscriptSchema } from '@saidso/contracts/bots';
import {
  PLATFORM_TOKEN_HEADER,
  platformsResponseSchema,
  signInResponseSchema,
  tokenResponseSchema,
} from '@saidso/contracts/sign-in';
import type { ByteStream } from '@saidso/core/files/byte-source';
import type { BotReference, MeetingCalls } from '@saidso/core/meetings/meeting-calls';
import { z } from 'zod';

import { encodeJsonBody, type RelayClient } from './relay-client';

type RequestHeaders = Record<string, string>;

const emptyResponseSchema = z.object({});

async function readAllBytes(content: ByteStream): Promise<Uint8Array> {
  const parts: Uint8Array[] = [];
  for await (const part of content) parts.push(part);
  return concatBytes(...parts);
}

function getBotResource(
  { id, secret }: BotReference,
  subpath = '',
): { path: string; headers: RequestHeaders } {
  return { path: `/bots/${id}${subpath}`, headers: { [BOT_SECRET_HEADER]: secret } };
}

export function createRelayMeetingCalls(client: RelayClient): MeetingCalls {
  function postJson<Result>(
    path: string,
    responseSchema: z.ZodType<Result>,
    { json = {}, token, headers }: { json?: object; token?: string; headers?: RequestHeaders },
  ): Promise<Result> {
    return client.sendRequest({
      method: 'POST',
      path,
      headers: { ...headers, [PLATFORM_TOKEN_HEADER]: token },
      body: encodeJsonBody(json),
      responseSchema,
    });
  }

  return {
    listPlatforms: () =>
      client.sendRequest({
        method: 'GET',
        path: '/platforms',
        responseSchema: platformsResponseSchema,
      }),
    startSignIn: (platform, json) =>
      postJson(`/sign-in/${platform}/start`, signInResponseSchema, { json }),
    redeemTicket: (platform, json) =>
      postJson(`/sign-in/${platform}/token`, tokenResponseSchema, { json }),
    refreshTokens: (platform, token) =>
      postJson(`/sign-in/${platform}/refresh`, tokenResponseSchema, { token }),
    revokeTokens: (platform, token) =>
      postJson(`/sign-in/${platform}/revoke`, emptyResponseSchema, { token }),
    getMeetTranscript: (json, token) =>
      postJson('/meet-transcript', meetTranscriptSchema, { json, token }),

    submitBot: ({ secret, ...json }, token) =>
      postJson('/bots', botStatusSchema, { json, token, headers: { [BOT_SECRET_HEADER]: secret } }),
    getBotStatus: (bot, signal) =>
      client.sendRequest(
        { method: 'GET', ...getBotResource(bot), responseSchema: botStatusSchema },
        { signal },
      ),
    stopBot: (bot) =>
      client.sendRequest({
        method: 'POST',
        ...getBotResource(bot, '/stop'),
        responseSchema: botStatusSchema,
      }),
    deleteBot: (bot, signal) =>
      client.sendRequest(
        { method: 'DELETE', ...getBotResource(bot), responseSchema: emptyResponseSchema },
        { signal },
      ),
    downloadChunk: (bot, index, signal) =>
      client.downloadFile(
        { method: 'GET', ...getBotResource(bot, `/chunks/${index}`) },
        readAllBytes,
        { signal },
      ),
  };
}
