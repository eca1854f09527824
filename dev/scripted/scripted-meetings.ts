import { gcm } from '@noble/ciphers/aes.js';
import { x25519 } from '@noble/curves/ed25519.js';
import { concatBytes, hexToBytes } from '@noble/hashes/utils.js';
import type { BotRequest, BotState, BotStatus, EndReason } from '@saidso/contracts/bots';
import { createChunkAdditionalData, serializeChunk } from '@saidso/contracts/bots-chunk';
import { MEETING_PLATFORMS } from '@saidso/contracts/meeting-link';
import { SIGN_IN_REDIRECT_URL } from '@saidso/contracts/sign-in';
import { AppError } from '@saidso/core/errors/app-error';
import { deriveChunkKey } from '@saidso/core/meetings/chunk-decryption';
import type { MeetingCalls } from '@saidso/core/meetings/meeting-calls';

import { LAUNCH_PLANNING } from '../samples/sample-conversations';
import { createSilentWav } from '../samples/silent-wav';
import { createScriptedSegments } from './scripted-transcription';

const TOKENS = {
  accessToken: 'scripted-access-token',
  refreshToken: 'scripted-refresh-token',
  expiresInSeconds: 3600,
};
const DURATION_MS = 6_000;
const EPHEMERAL_PRIVATE_KEY = new Uint8Array(32).fill(1);
const NONCE = new Uint8Array(12);

/** A bot sent to one of these meetings fails instead of being admitted. */
const FAILURE_BY_URL: Record<string, EndReason | undefined> = {
  'https://zoom.us/j/4030000000': 'denied',
  'https://meet.google.com/bot-sban-ned': 'blocked',
};

const NEXT_STATE: Record<BotState, BotState> = {
  scheduled: 'joining',
  joining: 'in_call',
  in_call: 'processing',
  processing: 'done',
  done: 'done',
  failed: 'failed',
};

type ScriptedBot = BotRequest & Pick<BotStatus, 'state' | 'endReason'>;

function advanceBot(bot: ScriptedBot): void {
  if (new Date(bot.joinAt) > new Date()) return;
  const failure = bot.state === 'joining' ? FAILURE_BY_URL[bot.meetingUrl] : undefined;
  bot.state = failure ? 'failed' : NEXT_STATE[bot.state];
  bot.endReason ??= failure ?? (bot.state === 'processing' ? 'ended' : null);
}

function createStatus({ id, state, endReason, joinAt }: ScriptedBot): BotStatus {
  return { id, state, endReason, admittedAt: joinAt, chunkCount: 1, needsToken: false };
}

async function createEncryptedChunk({ id, publicKey }: ScriptedBot): Promise<Uint8Array> {
  const ephemeralKey = x25519.getPublicKey(EPHEMERAL_PRIVATE_KEY);
  const sharedSecret = x25519.getSharedSecret(EPHEMERAL_PRIVATE_KEY, hexToBytes(publicKey));
  const key = deriveChunkKey(sharedSecret, concatBytes(ephemeralKey, hexToBytes(publicKey)));
  const audio = await createSilentWav(DURATION_MS / 1000);
  const chunk = serializeChunk({ audio, durationMs: DURATION_MS, speakerTurns: [], isFinal: true });
  const ciphertext = gcm(key, NONCE, createChunkAdditionalData(id, 0)).encrypt(chunk);
  return concatBytes(ephemeralKey, NONCE, ciphertext);
}

/** Once its join time has come, a bot advances by one state with each status request. */
export function createScriptedMeetingCalls(): MeetingCalls {
  const botsById = new Map<string, ScriptedBot>();
  function getBot(id: string): ScriptedBot {
    const bot = botsById.get(id);
    if (!bot) throw new AppError('unknown_bot', `No bot has id ${id}`);
    return bot;
  }

  return {
    listPlatforms: async () => ({ platforms: [...MEETING_PLATFORMS] }),
    startSignIn: async (_platform, { state }) => ({
      authorizationUrl: `${SIGN_IN_REDIRECT_URL}?state=${state}&ticket=scripted`,
    }),
    redeemTicket: async () => TOKENS,
    refreshTokens: async () => TOKENS,
    revokeTokens: async () => {},

    async submitBot(request) {
      botsById.set(request.id, { ...request, state: 'scheduled', endReason: null });
      return createStatus(getBot(request.id));
    },
    async getBotStatus({ id }) {
      advanceBot(getBot(id));
      return createStatus(getBot(id));
    },
    async stopBot({ id }) {
      const bot = getBot(id);
      bot.state = ['scheduled', 'joining', 'failed'].includes(bot.state) ? 'failed' : 'done';
      bot.endReason ??= 'cancelled';
      return createStatus(bot);
    },
    deleteBot: async ({ id }) => botsById.delete(id),
    downloadChunk: ({ id }) => createEncryptedChunk(getBot(id)),
    getMeetTranscript: async ({ joinAt }) => ({
      startedAt: joinAt,
      language: 'en',
      segments: createScriptedSegments(LAUNCH_PLANNING.utterances, DURATION_MS),
    }),
  };
}
