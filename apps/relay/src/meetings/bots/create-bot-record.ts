import {
  ADMISSION_TIMEOUT_MS,
  type BotRequest,
  MAX_SCHEDULE_LEAD_MS,
} from '@saidso/contracts/bots';
import { type MeetingLink, parseMeetingUrl } from '@saidso/contracts/meeting-link';

import { RelayError } from '../../relay-error';
import { createChunkEncryptor } from '../encryption';
import type { BotRecord } from './bot-record';

type BotFields = BotRequest & MeetingLink & Pick<BotRecord, 'userId' | 'secretHash'>;

export function requireMeetingLink(meetingUrl: string): MeetingLink {
  const { link, problem } = parseMeetingUrl(meetingUrl);
  if (!link) throw new RelayError('invalid_request', `meetingUrl: ${problem}`);
  return link;
}

export function createBotRecord(fields: BotFields, nowMs: number): BotRecord {
  const { id, platform, meetingId, userId, publicKey, secretHash } = fields;
  const joinAtMs = Math.max(Date.parse(fields.joinAt), nowMs);
  if (joinAtMs - nowMs > MAX_SCHEDULE_LEAD_MS) {
    throw new RelayError('invalid_request', `joinAt: more than ${MAX_SCHEDULE_LEAD_MS} ms ahead`);
  }
  try {
    createChunkEncryptor(fields);
  } catch {
    throw new RelayError('invalid_request', 'publicKey: not a usable X25519 key');
  }
  const admissionDeadlineMs = joinAtMs + ADMISSION_TIMEOUT_MS;
  return {
    id,
    platform,
    meetingId,
    userId,
    publicKey,
    secretHash,
    joinAtMs,
    admissionDeadlineMs,
    state: 'scheduled',
  };
}
