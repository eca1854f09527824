import { z } from 'zod';

import {
  createBearerHeaders,
  createTokenError,
  parseResponseBody,
  sendPlatformRequest,
} from '../platform-request';

const MAX_PAGE_SIZE = '100';

export interface MeetApiSession {
  apiUrl: string;
  accessToken: string;
}

/** A name becomes part of the next request's path. */
const resourceSchema = z.object({ name: z.string().regex(/^[\w/-]+$/) });
const timeSchema = z.iso.datetime({ offset: true }).transform((text) => Date.parse(text));
const userSchema = z.object({ displayName: z.string().optional() }).optional();

export const conferenceSchema = resourceSchema.extend({
  startTime: timeSchema,
  endTime: timeSchema.optional(),
});
export const transcriptSchema = resourceSchema;
export const participantSchema = resourceSchema.extend({
  signedinUser: userSchema,
  anonymousUser: userSchema,
  phoneUser: userSchema,
});
export const entrySchema = z.object({
  participant: z.string().default(''),
  text: z.string().default(''),
  languageCode: z.string().optional(),
  startTime: timeSchema,
  endTime: timeSchema,
});

interface Collection<Item> {
  path: string;
  /** The response's field that holds the items. Google omits it if there are none. */
  field: string;
  schema: z.ZodType<Item>;
  filter?: string;
}

/** Reads every page of a collection. */
export async function listResources<Item>(
  { apiUrl, accessToken }: MeetApiSession,
  { path, field, schema, filter }: Collection<Item>,
): Promise<Item[]> {
  const items: Item[] = [];
  const query = new URLSearchParams({ pageSize: MAX_PAGE_SIZE });
  if (filter) query.set('filter', filter);
  for (;;) {
    const response = await sendPlatformRequest(`${apiUrl}/${path}?${query.toString()}`, {
      headers: createBearerHeaders(accessToken),
    });
    if (response.status === 401) throw createTokenError();
    const page = parseResponseBody(
      response,
      z.looseObject({ nextPageToken: z.string().optional() }),
    );
    items.push(...parseResponseBody({ ...response, body: page[field] ?? [] }, z.array(schema)));
    if (!page.nextPageToken) return items;
    query.set('pageToken', page.nextPageToken);
  }
}
