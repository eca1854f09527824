import { type Context, Hono } from 'hono';

import type { FakeMeetMeeting } from './fake-meet-meeting';

/** Google may return fewer items than requested. A small page exercises pagination. */
const PAGE_SIZE = 2;
const ENTRY_DURATION_MS = 3_000;

function respondWithPage(context: Context, field: string, items: object[]): Response {
  const start = Number(context.req.query('pageToken') ?? 0);
  const end = start + PAGE_SIZE;
  if (items.length === 0) return context.json({});
  return context.json({
    [field]: items.slice(start, end),
    nextPageToken: end < items.length ? String(end) : undefined,
  });
}

function getParticipantName(code: string, speakerName: string): string {
  return `conferenceRecords/${code}/participants/${Buffer.from(speakerName).toString('hex')}`;
}

export function createConferenceRoutes(meetings: Map<string, FakeMeetMeeting>): Hono {
  const getTranscript = (code: string): FakeMeetMeeting['transcript'] =>
    meetings.get(code)?.transcript ?? [];
  const routes = new Hono();

  routes.get('/', (context) => {
    const code = /^space\.meeting_code = "(.+)"$/.exec(context.req.query('filter') ?? '')?.[1];
    if (!code) return context.json({ error: { status: 'INVALID_ARGUMENT' } }, 400);
    const meeting = meetings.get(code);
    const record = {
      name: `conferenceRecords/${code}`,
      startTime: meeting?.startedAt,
      endTime: meeting?.endedAt,
    };
    return respondWithPage(context, 'conferenceRecords', meeting ? [record] : []);
  });

  routes.get('/:code/participants', (context) => {
    const { code } = context.req.param();
    const speakerNames = new Set(getTranscript(code).map(({ speakerName }) => speakerName));
    const participants = Array.from(speakerNames, (displayName) => ({
      name: getParticipantName(code, displayName),
      signedinUser: { displayName },
    }));
    return respondWithPage(context, 'participants', participants);
  });

  routes.get('/:code/transcripts', (context) => {
    const { code } = context.req.param();
    const transcript = { name: `conferenceRecords/${code}/transcripts/1`, state: 'FILE_GENERATED' };
    return respondWithPage(
      context,
      'transcripts',
      getTranscript(code).length > 0 ? [transcript] : [],
    );
  });

  routes.get('/:code/transcripts/1/entries', (context) => {
    const { code } = context.req.param();
    const entries = getTranscript(code).map(({ speakerName, text, startMs }) => ({
      participant: getParticipantName(code, speakerName),
      text,
      languageCode: 'en-US',
      startTime: new Date(startMs),
      endTime: new Date(startMs + ENTRY_DURATION_MS),
    }));
    return respondWithPage(context, 'transcriptEntries', entries);
  });
  return routes;
}
