import type { MeetTranscript } from '@saidso/contracts/bots';
import type { z } from 'zod';

import { RelayError } from '../../relay-error';
import {
  conferenceSchema,
  entrySchema,
  listResources,
  type MeetApiSession,
  participantSchema,
  transcriptSchema,
} from './meet-api';

/** A conference that starts later than this is another occurrence of a recurring meeting. */
const MAX_START_DELAY_MS = 60 * 60_000;

export interface TranscriptQuery {
  meetingId: string;
  joinAtMs: number;
}

type Conference = z.infer<typeof conferenceSchema>;
type Entry = z.infer<typeof entrySchema>;

/** Finds the conference that was running at the join time, or else the next one. */
async function findConference(
  session: MeetApiSession,
  { meetingId, joinAtMs }: TranscriptQuery,
): Promise<Conference> {
  const conferences = await listResources(session, {
    path: 'conferenceRecords',
    field: 'conferenceRecords',
    schema: conferenceSchema,
    filter: `space.meeting_code = "${meetingId}"`,
  });
  const conference = conferences
    .sort((first, second) => first.startTime - second.startTime)
    .find(({ endTime = Infinity }) => endTime >= joinAtMs);
  if (!conference || conference.startTime > joinAtMs + MAX_START_DELAY_MS) {
    throw new RelayError(
      'transcript_not_found',
      'No conference record matches meetingUrl and joinAt',
    );
  }
  if (conference.endTime === undefined)
    throw new RelayError('meeting_in_progress', 'The conference has not ended');
  return conference;
}

async function listEntries(session: MeetApiSession, conference: Conference): Promise<Entry[]> {
  const transcripts = await listResources(session, {
    path: `${conference.name}/transcripts`,
    field: 'transcripts',
    schema: transcriptSchema,
  });
  const entryLists = await Promise.all(
    transcripts.map(({ name }) =>
      listResources(session, {
        path: `${name}/entries`,
        field: 'transcriptEntries',
        schema: entrySchema,
      }),
    ),
  );
  return entryLists
    .flat()
    .filter(({ text }) => text.trim() !== '')
    .sort((first, second) => first.startTime - second.startTime);
}

async function getDisplayNames(
  session: MeetApiSession,
  conference: Conference,
): Promise<Map<string, string | undefined>> {
  const participants = await listResources(session, {
    path: `${conference.name}/participants`,
    field: 'participants',
    schema: participantSchema,
  });
  return new Map(
    participants.map(({ name, signedinUser, anonymousUser, phoneUser }) => [
      name,
      (signedinUser ?? anonymousUser ?? phoneUser)?.displayName,
    ]),
  );
}

export async function fetchMeetTranscript(
  session: MeetApiSession,
  query: TranscriptQuery,
): Promise<MeetTranscript> {
  const conference = await findConference(session, query);
  const entries = await listEntries(session, conference);
  if (entries.length === 0)
    throw new RelayError('transcript_not_found', 'The conference has no transcript entries');
  const namesByParticipant = await getDisplayNames(session, conference);
  return {
    startedAt: new Date(conference.startTime).toISOString(),
    language: entries[0]?.languageCode?.split('-')[0] ?? null,
    segments: entries.map(({ participant, text, startTime, endTime }) => ({
      startMs: Math.max(0, startTime - conference.startTime),
      endMs: Math.max(0, endTime - conference.startTime),
      speaker: namesByParticipant.get(participant) ?? null,
      text,
    })),
  };
}
