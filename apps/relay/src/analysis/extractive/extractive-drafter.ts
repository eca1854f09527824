import type { InsightKind, NotesRequest } from '@saidso/contracts/analyse';
import type { EngineInfo } from '@saidso/contracts/engine-info';

import { CLASSIFIER_NAME } from '../../engines/classifier/classifier-name';
import type { SentenceClassifier } from '../../engines/classifier/sentence-classifier';
import type { WordVectors } from '../../engines/glove/word-vectors';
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
import { formatTitle } from './format-title';
import { scoreKeyPhrases } from './key-phrases';
import { pickInsights } from './pick-insights';
import { pickSummary } from './pick-summary';
import { type ScoredSentence, scoreSentences } from './scored-sentence';
import { splitTopics } from './split-topics';
import { composeStudyNotes } from './study-notes';

/** Fills the analysis and every note style with the transcript's own sentences. */
export class ExtractiveDrafter implements Drafter {
  readonly engine: EngineInfo = { kind: 'extractive', model: CLASSIFIER_NAME };
  private readonly sentences: ScoredSentence[];
  private readonly wordVectors: WordVectors;

  constructor(segments: readonly Segment[], classifier: SentenceClassifier) {
    this.sentences = scoreSentences(segments, classifier);
    this.wordVectors = classifier.wordVectors;
  }

  async draftAnalysis(): Promise<AnalysisDraft> {
    const insights = pickInsights(this.sentences);
    const keyPhrases = [...scoreKeyPhrases(this.sentences, this.wordVectors).values()];
    return {
      title: findAnnouncedTopic(this.sentences) ?? formatTitle(keyPhrases),
      ...pickSummary(this.sentences, insights, keyPhrases),
      insights,
    };
  }

  async draftHeadings(): Promise<NoteHeadings> {
    return ENGLISH_HEADINGS;
  }

  async draftStudyNotes(analysis: NotesRequest): Promise<StudyNotes> {
    const topics = splitTopics(this.sentences, this.wordVectors);
    return composeStudyNotes(topics, this.findUnusedSentences(analysis, 'followup'));
  }

  async draftChapters(analysis: NotesRequest): Promise<Chapter[]> {
    const topics = splitTopics(this.sentences, this.wordVectors);
    return composeChapters(topics, this.findUnusedSentences(analysis, 'quote'));
  }

  async draftFollowUpMessage(analysis: NotesRequest): Promise<FollowUpMessage> {
    return composeFollowUpMessage(analysis, this.sentences);
  }

  /** Returns the sentences that are neither in the summary nor an insight of `listedKind`. */
  private findUnusedSentences(
    { segments, summary, insights }: NotesRequest,
    listedKind: InsightKind,
  ): Set<ScoredSentence> {
    const indexById = new Map(segments.map(({ id }, index) => [id, index]));
    const claims = insights.flatMap(({ kind, segmentId, evidence }) =>
      kind === listedKind && segmentId && evidence
        ? { evidence, segmentIndex: indexById.get(segmentId) ?? -1 }
        : [],
    );
    return new Set(
      excludeEvidence(this.sentences, claims).filter(
        ({ cleanText }) => !summary.includes(cleanText),
      ),
    );
  }
}
