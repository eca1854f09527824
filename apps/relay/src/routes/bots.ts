import {
  BOT_SECRET_HEADER,
  botRequestSchema,
  hexKeySchema,
  meetingOccurrenceSchema,
} from '@saidso/contracts/bots';
import { type Context, Hono } from 'hono';
import { z } from 'zod';

import { readJsonBody, validateInput } from '../http/read-request';
import type { Bot } from '../meetings/bots/bot';
import { createBotRecord, requireMeetingLink } from '../meetings/bots/create-bot-record';
import { getTimeMs } from '../meetings/clock';
import { hashSecret } from '../meetings/encryption';
import { type MeetingServices, requireConfigured } from '../meetings/meeting-services';
import { readPlatformToken } from '../meetings/read-platform-token';
import { RelayError } from '../relay-error';

const ACCESS_TOKEN_LIFETIME_MS = 60 * 60_000;

const secretHeaderSchema = z.object({ [BOT_SECRET_HEADER]: hexKeySchema });

function readSecretHash(context: Context): string {
  const headers = { [BOT_SECRET_HEADER]: context.req.header(BOT_SECRET_HEADER) };
  return hashSecret(validateInput(secretHeaderSchema, headers)[BOT_SECRET_HEADER]);
}

export function createBotRoutes({ clock, platforms, scheduler, spool }: MeetingServices): Hono {
  const routes = new Hono();
  const getBot = (context: Context): Bot =>
    scheduler.getBot(context.req.param('id') ?? '', readSecretHash(context));

  routes.post('/bots', async (context) => {
    const accessToken = readPlatformToken(context);
    const request = await readJsonBody(context, botRequestSchema);
    const link = requireMeetingLink(request.meetingUrl);
    const secretHash = readSecretHash(context);
    const platform = requireConfigured(link.platform, platforms[link.platform]);
    const userId = await platform.validateToken(accessToken);
    const nowMs = getTimeMs(clock);
    const bot = await scheduler.addBot(
      createBotRecord({ ...request, ...link, userId, secretHash }, nowMs),
    );
    if (bot.canUseToken && bot.record.joinAtMs - nowMs < ACCESS_TOKEN_LIFETIME_MS) {
      bot.accessToken = accessToken;
    }
    return context.json(bot.getStatus());
  });

  routes.get('/bots/:id', (context) => context.json(getBot(context).getStatus()));

  routes.post('/bots/:id/stop', async (context) => {
    const bot = getBot(context);
    await bot.endBot('cancelled');
    return context.json(bot.getStatus());
  });

  routes.delete('/bots/:id', async (context) => {
    await scheduler.deleteBot(getBot(context));
    return context.json({});
  });

  routes.get('/bots/:id/chunks/:index{[0-9]+}', async (context) => {
    const { id, chunkCount } = getBot(context).getStatus();
    const index = Number(context.req.param('index'));
    if (index >= chunkCount) throw new RelayError('not_found', `index must be below ${chunkCount}`);
    const chunk = new Uint8Array(await spool.readChunk(id, index));
    return context.body(chunk, 200, { 'Content-Type': 'application/octet-stream' });
  });

  routes.post('/meet-transcript', async (context) => {
    const accessToken = readPlatformToken(context);
    const { meetingUrl, joinAt } = await readJsonBody(context, meetingOccurrenceSchema);
    const query = { ...requireMeetingLink(meetingUrl), joinAtMs: Date.parse(joinAt) };
    const meet = requireConfigured('meet', platforms.meet);
    return context.json(await meet.fetchTranscript(accessToken, query));
  });
  return routes;
}
