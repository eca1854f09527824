import type { NotesRequest } from '@saidso/contracts/analyse';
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
import { composeFollowUpMessage } from './follow-up-message';
import { formatTitle } from './format-title';
import { scoreKeyPhrases } from './key-phrases';
import { pickInsights } from './pick-insights';
import { pickSummary, rankImportantSentences } from './pick-summary';
import { createClaim, type ScoredSentence, scoreSentences } from './scored-sentence';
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
    const { summary, keyPoints } = pickSummary(this.sentences);
    return {
      title: formatTitle(scoreKeyPhrases(this.sentences, this.wordVectors).values()),
      summary: summary.map((sentence) => sentence.cleanText).join(' '),
      keyPoints: keyPoints.map(createClaim),
      insights: pickInsights(this.sentences),
    };
  }

  async draftHeadings(): Promise<NoteHeadings> {
    return ENGLISH_HEADINGS;
  }

  async draftStudyNotes(): Promise<StudyNotes> {
    return composeStudyNotes(splitTopics(this.sentences, this.wordVectors));
  }

  async draftChapters(): Promise<Chapter[]> {
    return splitTopics(this.sentences, this.wordVectors).flatMap(({ title, sentences }) =>
      rankImportantSentences(sentences, 1).map(({ cleanText }) => ({
        segmentIndex: sentences[0]?.segmentIndex ?? 0,
        title,
        summary: cleanText,
      })),
    );
  }

  async draftFollowUpMessage(analysis: NotesRequest): Promise<FollowUpMessage> {
    return composeFollowUpMessage(analysis);
  }
}
