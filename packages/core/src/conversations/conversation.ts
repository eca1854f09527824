import type { NoteStyle } from '@saidso/contracts/analyse';
import type { EngineInfo } from '@saidso/contracts/engine-info';
import { z } from 'zod';

import type { AudioFormat } from '../audio/audio-format';
import type { SeekPoint } from '../audio/audio-splitter';
import type { EncryptedFile } from '../files/file-store';

export type ConversationSource = 'live' | 'import' | 'bot';

export type ConversationStatus =
  | 'recording'
  | 'pending'
  | 'transcribing'
  | 'analysing'
  | 'ready'
  | 'failed';

/** The statuses in which the queue has work left to do. */
export const QUEUED_STATUSES: readonly ConversationStatus[] = [
  'pending',
  'transcribing',
  'analysing',
];

/** The changes that queue a conversation again. */
export const PENDING_STATE = { status: 'pending', errorCode: null, errorMsg: null } as const;

export const MAX_CONVERSATION_TITLE_LENGTH = 200;

export const conversationTitleSchema = z.string().trim().min(1).max(MAX_CONVERSATION_TITLE_LENGTH);

export interface KeyPoint {
  text: string;
  segmentId: string | null;
}

export interface Conversation {
  id: string;
  title: string;
  /** The title came from the user or a file name, so analysis must not replace it. */
  hasCustomTitle: boolean;
  createdAt: Date;
  durationSec: number;
  source: ConversationSource;
  /** Null while recording. */
  audioFile: EncryptedFile | null;
  /** Of the original audio. A converted `audioFile` is M4A. */
  format: AudioFormat;
  seekPoints: SeekPoint[];
  /** Null if the device can split and play the original audio. */
  conversion: 'required' | 'done' | null;
  /** The duration that a damaged file should have had. Unverified while conversion is required. */
  expectedDurationMs: number | null;
  /** The original file lacks an unknown amount of audio at its end. */
  isAudioTruncated: boolean;
  /** The offset at which playback was last paused. */
  playbackPositionMs: number;
  status: ConversationStatus;
  errorCode: string | null;
  errorMsg: string | null;
  /** The offset at which transcription resumes. */
  transcribedMs: number;
  isTranscribed: boolean;
  /** The transcription in progress is to replace an existing transcript. */
  isRetranscribing: boolean;
  /** The existing transcript's fields, which a retranscription overwrites with its first chunk. */
  previousTranscription: Pick<Conversation, 'language' | 'speechModel'> | null;
  /** The language that the user chose, which disables detection. */
  requestedLanguage: string | null;
  /** The language of the transcript. */
  language: string | null;
  speakerState: string | null;
  /** The user's names, by the relay's speaker labels. */
  speakerNames: Record<string, string>;
  speechModel: string | null;
  summary: string | null;
  keyPoints: KeyPoint[];
  noteStyle: NoteStyle;
  /** Generated Markdown. Read notes through `getNotes`, which prefers the user's version. */
  styledNotes: string | null;
  /** The result of `getNotesInputKey` when `styledNotes` was generated. */
  notesInputKey: string | null;
  notesEngine: EngineInfo | null;
  editedNotesByStyle: Partial<Record<NoteStyle, { markdown: string; inputKey: string }>>;
  analysisEngine: EngineInfo | null;
}

export type NewConversation = Pick<
  Conversation,
  'id' | 'title' | 'createdAt' | 'source' | 'format' | 'status' | 'noteStyle'
> &
  Partial<Conversation>;

export type ConversationChanges = Partial<Omit<Conversation, 'id'>>;
