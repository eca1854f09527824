export const REQUEST_LOG_RETENTION_DAYS = 30;

/** Describes a request without its content. */
interface SentRequest {
  sentAt: Date;
  host: string;
  /** The method and the path, with no identifier or query. */
  endpoint: string;
  sizeBytes: number;
}

/** The requests to one endpoint in one hour, so that live chunks and polling do not flood the log. */
export interface RequestLogEntry extends Omit<SentRequest, 'sentAt'> {
  firstSentAt: Date;
  lastSentAt: Date;
  requestCount: number;
}

export interface RequestLogStore {
  /** Also deletes the entries that are older than the retention period. */
  logRequest(request: SentRequest): Promise<void>;
  /** Newest first. */
  listEntries(): Promise<RequestLogEntry[]>;
}
