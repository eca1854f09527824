import type { AnalyseRequest, NotesRequest } from '@saidso/contracts/analyse';
import type { EngineInfo } from '@saidso/contracts/engine-info';

import type { LanguageModel } from '../../engines/language-model';
import type { JobContext } from '../../job-context';
import type { AnalysisDraft, Drafter } from '../drafter';
import { isEnglish } from '../is-english';
import { listConfidentInsights } from '../notes/list-confident-insights';
import {
  type Chapter,
  ENGLISH_HEADINGS,
  type FollowUpMessage,
  type NoteHeadings,
  type StudyNotes,
} from '../notes/note-schemas';
import { generateAnalysis } from './generate-analysis';
import { generateStudyNotes } from './generate-study-notes';
import { PromptRunner } from './prompt-runner';
import { CHAPTERS_PROMPT, FOLLOW_UP_PROMPT, HEADINGS_PROMPT } from './prompts';
import { formatTranscriptLines, includesSegment } from './split-input';

const LANGUAGE_SAMPLE_LINE_COUNT = 4;
const MESSAGE_INSIGHT_KINDS = ['decision', 'question', 'followup'] as const;

/** Has a language model write the analysis and the notes. */
export class GenerativeDrafter implements Drafter {
  readonly engine: EngineInfo;
  private readonly runner: PromptRunner;

  constructor(
    private readonly request: AnalyseRequest,
    model: LanguageModel,
    private readonly job: JobContext,
  ) {
    this.engine = { kind: 'generative', model: model.name };
    this.runner = new PromptRunner(model, request.language, job.signal);
  }

  draftAnalysis(): Promise<AnalysisDraft> {
    return generateAnalysis(this.runner, this.request.segments, (fraction) =>
      this.job.emitEvent({ event: 'progress', fraction }),
    );
  }

  async draftHeadings(): Promise<NoteHeadings> {
    if (isEnglish(this.request)) return ENGLISH_HEADINGS;
    const lines = formatTranscriptLines(this.request.segments);
    return this.runner.runPrompt(HEADINGS_PROMPT, lines.slice(0, LANGUAGE_SAMPLE_LINE_COUNT));
  }

  draftStudyNotes(): Promise<StudyNotes> {
    return generateStudyNotes(this.runner, this.request.segments);
  }

  /** Drops a chapter that starts outside the part that the model read, since its time is invented. */
  async draftChapters(): Promise<Chapter[]> {
    const lines = formatTranscriptLines(this.request.segments);
    const chapters: Chapter[] = [];
    for (const part of await this.runner.splitInput(CHAPTERS_PROMPT, lines)) {
      const reply = await this.runner.runPrompt(CHAPTERS_PROMPT, part);
      chapters.push(
        ...reply.chapters.filter(({ segmentIndex }) => includesSegment(part, segmentIndex)),
      );
    }
    return chapters;
  }

  /** Writes from the analysis instead of the transcript, so that the user's edits apply. */
  async draftFollowUpMessage(analysis: NotesRequest): Promise<FollowUpMessage> {
    const insights = MESSAGE_INSIGHT_KINDS.flatMap((kind) => listConfidentInsights(analysis, kind));
    const lines = [
      `summary: ${analysis.summary}`,
      ...insights.map(({ kind, text }) => `${kind}: ${text}`),
    ];
    const parts = await this.runner.runPromptInParts(FOLLOW_UP_PROMPT, lines);
    return {
      greeting: parts.at(0)?.greeting ?? '',
      paragraphs: parts.flatMap((part) => part.paragraphs),
      closing: parts.at(-1)?.closing ?? '',
    };
  }
}
