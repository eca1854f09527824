import type {
  AnalyseRequest,
  AnalyseResponse,
  NotesRequest,
  NotesResponse,
} from '@saidso/contracts/analyse';
import type { AskRequest, AskResponse } from '@saidso/contracts/ask';
import type { BriefRequest, BriefResponse } from '@saidso/contracts/brief';
import type { CoachRequest, CoachResponse } from '@saidso/contracts/coach';
import type { EmbedRequest, EmbedResponse } from '@saidso/contracts/embed';
import type { ExtractResponse } from '@saidso/contracts/extract';
import type { HealthResponse } from '@saidso/contracts/health';
import type { TranscribeQuery, TranscribeResponse } from '@saidso/contracts/transcribe';

import type { AudioPayload } from '../audio/audio-splitter';
import type { ByteSource, ByteStream } from '../files/byte-source';
import type { EncryptedFile } from '../files/file-store';
import type { MeetingCalls } from '../meetings/meeting-calls';

export interface CallOptions {
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
  onText?: (delta: string) => void;
}

export interface TranscribeRequest extends Partial<TranscribeQuery> {
  audio: AudioPayload;
  speakerState?: string;
  vocabulary?: string[];
}

export interface ConvertRequest {
  audio: ByteSource;
  /** Consumes the converted audio as it arrives. */
  saveAudio: (convertedAudio: ByteStream) => Promise<EncryptedFile>;
}

interface DocumentPayload {
  bytes: Uint8Array;
  mimeType: string;
}

/** The processing that cannot run on the device. Results are validated; failures are `AppError`s. */
export interface AgentService extends MeetingCalls {
  getHealth(options?: CallOptions): Promise<HealthResponse>;
  transcribeAudio(request: TranscribeRequest, options?: CallOptions): Promise<TranscribeResponse>;
  convertAudio(request: ConvertRequest, options?: CallOptions): Promise<EncryptedFile>;
  analyseTranscript(request: AnalyseRequest, options?: CallOptions): Promise<AnalyseResponse>;
  writeNotes(request: NotesRequest, options?: CallOptions): Promise<NotesResponse>;
  answerQuestion(request: AskRequest, options?: CallOptions): Promise<AskResponse>;
  embedTexts(request: EmbedRequest, options?: CallOptions): Promise<EmbedResponse>;
  extractText(file: DocumentPayload, options?: CallOptions): Promise<ExtractResponse>;
  writeBrief(request: BriefRequest, options?: CallOptions): Promise<BriefResponse>;
  coachAnswer(request: CoachRequest, options?: CallOptions): Promise<CoachResponse>;
}
