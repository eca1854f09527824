import type { BriefQuestion, BriefSection } from '@saidso/contracts/brief';
import type { EngineInfo } from '@saidso/contracts/engine-info';

import type { Attachment } from '../attachments/attachment';

export interface BriefDocument extends Attachment {
  /** Present if it was just extracted. The store keeps it, and returns it only on request. */
  text?: string;
}

export interface Brief {
  id: string;
  meetingTitle: string;
  meetingAt: Date | null;
  goal: string;
  attendeesNote: string;
  linkedConversationIds: string[];
  documents: BriefDocument[];
  /** Increases with each edit that requires a new version. */
  revision: number;
  createdAt: Date;
}

export interface StoredQuestion extends BriefQuestion {
  id: string;
}

export interface BriefVersion {
  id: string;
  versionNumber: number;
  /** The `Brief.revision` that it was written from. */
  revision: number;
  /** Every refinement since the brief was last generated. The last one produced this version. */
  instructions: string[];
  sections: BriefSection[];
  questions: StoredQuestion[];
  engine: EngineInfo;
  createdAt: Date;
}

export function isGenerationDue(brief: Brief, versions: BriefVersion[]): boolean {
  return !versions.some(({ revision }) => revision === brief.revision);
}
