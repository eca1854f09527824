import { REQUEST_LOG_RETENTION_DAYS, type RequestLogStore } from '@saidso/core/privacy/request-log';
import { millisecondsToHours } from 'date-fns/millisecondsToHours';
import { desc, lt, sql } from 'drizzle-orm';

import type { Database } from '../database';
import { requestLog } from '../schema/request-log';

const RETENTION_HOURS = REQUEST_LOG_RETENTION_DAYS * 24;

export function createRequestLogStore(database: Database): RequestLogStore {
  return {
    logRequest: ({ sentAt, ...request }) =>
      database.runTransaction(['requestLog'], async (transaction) => {
        const hourIndex = millisecondsToHours(sentAt.getTime());
        await transaction
          .delete(requestLog)
          .where(lt(requestLog.hourIndex, hourIndex - RETENTION_HOURS));
        await transaction
          .insert(requestLog)
          .values({
            ...request,
            hourIndex,
            firstSentAt: sentAt,
            lastSentAt: sentAt,
            requestCount: 1,
          })
          .onConflictDoUpdate({
            target: [requestLog.hourIndex, requestLog.host, requestLog.endpoint],
            set: {
              lastSentAt: sentAt,
              requestCount: sql`${requestLog.requestCount} + 1`,
              sizeBytes: sql`${requestLog.sizeBytes} + ${request.sizeBytes}`,
            },
          });
      }),

    listEntries: async () =>
      database.reader.select().from(requestLog).orderBy(desc(requestLog.lastSentAt)),
  };
}
