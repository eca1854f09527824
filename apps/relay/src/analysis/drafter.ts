import type { AnalyseRequest, InsightKind, NotesRequest } from '@saidso/contracts/analyse';
import type { EngineInfo } from '@saidso/contracts/engine-info';

import type { Chapter, FollowUpMessage, NoteHeadings, StudyNotes } from './notes/note-schemas';

export type Segment = AnalyseRequest['segments'][number];

/** A statement about the conversation, before its evidence has been verified. */
export interface ClaimDraft {
  text: string;
  /** The words that support `text`. They may continue into the following segments. */
  evidence: string;
  /** The segment in which `evidence` is expected to start. */
  segmentIndex: number;
}

export interface InsightDraft extends ClaimDraft {
  kind: InsightKind;
  suggested: boolean;
  /** Used only if the transcript confirms it. */
  ownerHint?: string | null;
  /** The deadline as spoken, such as "by Friday". Used only if the transcript contains it. */
  deadlineHint?: string | null;
}

export interface AnalysisDraft {
  title: string;
  summary: string;
  keyPoints: ClaimDraft[];
  insights: InsightDraft[];
}

/**
 * Picks or writes the text for one conversation. It is the only step that differs between the
 * classifier and a language model.
 */
export interface Drafter {
  readonly engine: EngineInfo;
  draftAnalysis(): Promise<AnalysisDraft>;
  draftHeadings(): Promise<NoteHeadings>;
  draftStudyNotes(analysis: NotesRequest): Promise<StudyNotes>;
  draftChapters(analysis: NotesRequest): Promise<Chapter[]>;
  draftFollowUpMessage(analysis: NotesRequest): Promise<FollowUpMessage>;
}
