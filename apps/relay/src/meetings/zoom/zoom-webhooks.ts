import { createHmac } from 'node:crypto';

import type { EndReason } from '@saidso/contracts/bots';
import { timingSafeEqual } from 'hono/utils/buffer';
import { z } from 'zod';

import { parseJson, validateInput } from '../../http/read-request';
import { RelayError } from '../../relay-error';
import type { Bot } from '../bots/bot';
import type { BotScheduler } from '../bots/bot-scheduler';
import { type Clock, getTimeMs } from '../clock';
import { ReplayGuard } from '../replay-guard';
import { convertStopReason } from './rtms-protocol';

const MAX_TIMESTAMP_SKEW_MS = 5 * 60_000;

/** Zoom's auto-start fires when the user joins, which can be before the join time. */
const MAX_EARLY_START_MS = 30 * 60_000;

const END_REASON_BY_REQUEST_STATUS: Record<number, EndReason | undefined> = {
  1: 'denied',
  3: 'denied',
  4: 'platform_refused',
  5: 'platform_refused',
};

const fieldsSchema = z
  .object({
    plainToken: z.string(),
    meeting_id: z.coerce.string(),
    meeting_uuid: z.string(),
    operator_id: z.string(),
    host_id: z.string(),
    rtms_stream_id: z.string(),
    server_urls: z.string(),
    stop_reason: z.number(),
    status: z.number(),
  })
  .partial();

/** Zoom's documents show the fields both in `payload` and in `payload.object`. */
const webhookSchema = z.object({
  event: z.string(),
  payload: fieldsSchema
    .extend({ object: fieldsSchema.optional() })
    .transform(({ object, ...fields }) => ({ ...fields, ...object })),
});

type WebhookFields = z.infer<typeof fieldsSchema>;

interface WebhookRequest {
  body: Buffer;
  signature: string;
  /** In seconds. */
  timestamp: string;
}

export class ZoomWebhooks {
  private readonly secret: string;
  private readonly scheduler: BotScheduler;
  private readonly clock: Clock;
  private readonly replayGuard: ReplayGuard;

  constructor(secret: string, scheduler: BotScheduler, clock: Clock) {
    this.secret = secret;
    this.scheduler = scheduler;
    this.clock = clock;
    this.replayGuard = new ReplayGuard(clock);
  }

  /** Resolves with the response body. It awaits no bot, because Zoom allows three seconds. */
  async handleWebhook(request: WebhookRequest): Promise<object> {
    await this.verifyRequest(request);
    const { event, payload } = validateInput(webhookSchema, parseJson(request.body));
    if (event === 'endpoint.url_validation' && payload.plainToken) {
      return { plainToken: payload.plainToken, encryptedToken: this.signText(payload.plainToken) };
    }
    if (event.endsWith('.rtms_started')) this.handleStart(payload);
    if (event.endsWith('.rtms_stopped')) {
      void this.findBotByStream(payload)?.endBot(convertStopReason(payload.stop_reason));
    }
    if (event === 'rtms.request_status') this.handleRequestStatus(payload);
    return {};
  }

  private signText(text: string): string {
    return createHmac('sha256', this.secret).update(text).digest('hex');
  }

  private async verifyRequest({ body, signature, timestamp }: WebhookRequest): Promise<void> {
    const sentAtMs = Number(timestamp) * 1000;
    const expectedSignature = `v0=${this.signText(`v0:${timestamp}:${body.toString()}`)}`;
    const isValid =
      (await timingSafeEqual(signature, expectedSignature)) &&
      Math.abs(getTimeMs(this.clock) - sentAtMs) <= MAX_TIMESTAMP_SKEW_MS &&
      this.replayGuard.consumeNonce(signature, sentAtMs + MAX_TIMESTAMP_SKEW_MS);
    if (!isValid)
      throw new RelayError(
        'invalid_callback',
        'x-zm-signature is invalid, expired or already used',
      );
  }

  private findBotByStream({ rtms_stream_id: streamId }: WebhookFields): Bot | undefined {
    return this.scheduler
      .listBots()
      .find(({ record }) => streamId && record.stream?.streamId === streamId);
  }

  /** Returns the operator's bots that have no stream yet, earliest first. */
  private listWaitingBots(fields: WebhookFields): Bot[] {
    const userId = fields.operator_id ?? fields.host_id;
    return this.scheduler
      .listBots()
      .filter(({ record }) => record.userId === userId && !record.stream && !record.endReason)
      .filter(({ record }) => !fields.meeting_id || record.meetingId === fields.meeting_id)
      .sort((first, second) => first.record.joinAtMs - second.record.joinAtMs);
  }

  private findScheduledBot(fields: WebhookFields): Bot | undefined {
    if (!fields.meeting_id) return undefined;
    const latestJoinAtMs = getTimeMs(this.clock) + MAX_EARLY_START_MS;
    return this.listWaitingBots(fields).find(({ record }) => record.joinAtMs <= latestJoinAtMs);
  }

  private handleStart(fields: WebhookFields): void {
    const {
      rtms_stream_id: streamId,
      meeting_uuid: meetingUuid,
      server_urls: signalingUrl,
    } = fields;
    if (!streamId || !meetingUuid || !signalingUrl) return;
    // After a server failure, Zoom announces the same stream again with a new address.
    const bot = this.findBotByStream(fields) ?? this.findScheduledBot(fields);
    if (bot && !bot.record.endReason) {
      void bot.updateRecord({ stream: { streamId, meetingUuid, signalingUrl } });
    }
  }

  private handleRequestStatus(fields: WebhookFields): void {
    const reason = END_REASON_BY_REQUEST_STATUS[fields.status ?? 0];
    const bots = this.listWaitingBots(fields).filter(({ record }) => record.state === 'joining');
    // This event need not name the meeting id. An ambiguous one is left to the admission timeout.
    if (reason && bots.length === 1) void bots[0]?.endBot(reason);
  }
}
