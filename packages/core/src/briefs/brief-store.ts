import type { Attachment } from '../attachments/attachment';
import type { Brief, BriefVersion } from './brief';

export interface BriefListItem extends Pick<Brief, 'id' | 'meetingTitle' | 'meetingAt' | 'goal'> {
  versionCount: number;
  /** The average of the latest rehearsal. */
  latestScore: number | null;
}

export interface BriefStore {
  /** Meetings from `upcomingStart` on come first, soonest first; then the others, newest first. */
  listBriefs(upcomingStart: Date): Promise<BriefListItem[]>;
  getBrief(id: string): Promise<Brief | null>;
  /** Inserts or replaces the brief. Returns the attachments that it removed. */
  saveBrief(brief: Brief): Promise<Attachment[]>;
  /** Deletes its versions and rehearsals too. Returns the attachments that it removed. */
  deleteBrief(id: string): Promise<Attachment[]>;
  getDocumentText(attachmentId: string): Promise<string | null>;
  /** Does nothing if the attachment was removed. */
  saveDocumentText(attachmentId: string, text: string): Promise<void>;
}

export interface BriefVersionStore {
  /** Oldest first. */
  listVersions(briefId: string): Promise<BriefVersion[]>;
  /** Omits what cites a deleted conversation, and does nothing if the brief was deleted. */
  appendVersion(briefId: string, version: Omit<BriefVersion, 'versionNumber'>): Promise<void>;
}
