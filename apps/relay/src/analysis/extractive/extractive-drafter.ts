import type { InsightKind, NotesRequest } from '@saidso/contracts/analyse';
import type { EngineInfo } from '@saidso/contracts/engine-info';

import { CLASSIFIER_NAME } from '../../engines/classifier/classifier-name';
import type { ExtractiveModels } from '../../engines/classifier/load-models';
import type { AnalysisDraft, Drafter, Segment } from '../drafter';
import {
  type Chapter,
  ENGLISH_HEADINGS,
  type FollowUpMessage,
  type NoteHeadings,
  type StudyNotes,
} from '../notes/note-schemas';
import { findAnnouncedTopic } from './announced-topic';
import { composeChapters } from './chapters';
import { excludeEvidence } from './exclude-evidence';
import { composeFollowUpMessage } from './follow-up-message';
import { listNoteLines, type NoteLine } from './note-lines';
import { formatTitle } from './phrases/format-title';
import { rankKeyPhrases } from './phrases/key-phrases';
import { PhraseCandidateFinder } from './phrases/phrase-candidates';
import { pickHighlights } from './pick-highlights';
import { pickInsights } from './pick-insights';
import { pickSummary } from './pick-summary';
import { createClaim, type ScoredSentence, scoreSentences } from './scored-sentence';
import { splitTopics } from './split-topics';
import { composeStudyNotes } from './study-notes';

/** Fills the analysis and every note style with the transcript's own sentences. */
class ExtractiveDrafter implements Drafter {
  readonly engine: EngineInfo = { kind: 'extractive', model: CLASSIFIER_NAME };

  constructor(
    private readonly sentences: readonly ScoredSentence[],
    private readonly lines: readonly NoteLine[],
    private readonly phraseFinder: PhraseCandidateFinder,
  ) {}

  async draftAnalysis(): Promise<AnalysisDraft> {
    const outcomes = pickInsights(this.sentences);
    const otherLines = excludeEvidence(this.lines, outcomes);
    const insights = [...outcomes, ...pickHighlights(otherLines, this.sentences.length)];
    const keyPhrases = rankKeyPhrases(this.phraseFinder.listCandidates());
    const overview = pickSummary(this.sentences, this.lines, insights, keyPhrases);
    // In a short conversation nothing recurs, so only the summary shows which phrases matter.
    const summaryText = overview.summary.toLowerCase();
    const summaryPhrases = keyPhrases.filter(({ text }) =>
      summaryText.includes(text.toLowerCase()),
    );
    const title =
      findAnnouncedTopic(this.sentences) ??
      formatTitle(summaryPhrases.length > 0 ? summaryPhrases : keyPhrases);
    return { title, ...overview, insights };
  }

  async draftHeadings(): Promise<NoteHeadings> {
    return ENGLISH_HEADINGS;
  }

  async draftStudyNotes(analysis: NotesRequest): Promise<StudyNotes> {
    const topics = splitTopics(this.sentences, this.phraseFinder);
    return composeStudyNotes(topics, this.lines, this.listUnusedLines(analysis, 'followup'));
  }

  async draftChapters(analysis: NotesRequest): Promise<Chapter[]> {
    const topics = splitTopics(this.sentences, this.phraseFinder);
    return composeChapters(topics, this.listUnusedLines(analysis, 'quote'));
  }

  async draftFollowUpMessage(analysis: NotesRequest): Promise<FollowUpMessage> {
    return composeFollowUpMessage(analysis, this.sentences, this.lines);
  }

  /** Returns the lines whose sentences are neither in the summary nor an insight of `listedKind`. */
  private listUnusedLines(
    { segments, summary, insights }: NotesRequest,
    listedKind: InsightKind,
  ): NoteLine[] {
    const indexById = new Map(segments.map(({ id }, index) => [id, index]));
    const claims = insights.flatMap(({ kind, segmentId, evidence }) =>
      kind === listedKind && segmentId && evidence
        ? { evidence, segmentIndex: indexById.get(segmentId) ?? -1 }
        : [],
    );
    const summaryClaims = this.lines
      .filter(({ text }) => summary.includes(text))
      .map(({ sentence }) => createClaim(sentence));
    return excludeEvidence(this.lines, [...claims, ...summaryClaims]);
  }
}

export async function createExtractiveDrafter(
  segments: readonly Segment[],
  { classifier, grader, wordVectors }: ExtractiveModels,
): Promise<Drafter> {
  const sentences = await scoreSentences(segments, classifier);
  return new ExtractiveDrafter(
    sentences,
    await listNoteLines(sentences, grader),
    new PhraseCandidateFinder(sentences, wordVectors),
  );
}
