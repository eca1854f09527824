import type { AskRequest, AskTask } from '@saidso/contracts/ask';
import {
  extractTopicWords,
  mentionsName,
  refersToSpeech,
  removeNames,
} from '@saidso/contracts/question-terms';

import { joinBlocks } from '../../analysis/notes/markdown';
import { getSharedWordVectors } from '../../engines/glove/shared-word-vectors';
import { TextEmbedder } from '../../engines/glove/text-embedder';
import { type AnswerDraft, type Answerer, compareLatestFirst } from '../answerer';
import { type CandidateSentence, listCandidateSentences } from './candidate-sentence';
import { ParaphraseMatcher } from './paraphrase-matcher';
import { MIN_RELEVANCE, pickOverviewSentences, pickRelevantSentences } from './pick-sentences';
import { renderQuotations, renderTasks } from './render-answer';
import { scoreSentences, type SentenceQuery } from './score-sentences';
import { TopicMatcher } from './topic-matcher';
import { VerbFinder } from './verb-finder';

const MAX_RELEVANT_TASK_COUNT = 5;

interface Selection {
  sentences: CandidateSentence[];
  tasks: AskTask[];
  /** Tasks that only share a topic with the question follow what was said about it. */
  areTasksFirst: boolean;
}

function sortChronologically(sentences: CandidateSentence[]): CandidateSentence[] {
  return sentences.toSorted(
    (first, second) =>
      compareLatestFirst(second.segment, first.segment) || first.index - second.index,
  );
}

/** Puts the latest conversation first, and keeps the order of each one's sentences. */
function groupByConversation(sentences: CandidateSentence[]): CandidateSentence[] {
  const conversationIds = new Set(
    sortChronologically(sentences).map(({ segment }) => segment.conversationId),
  );
  return [...conversationIds]
    .reverse()
    .flatMap((id) => sentences.filter(({ segment }) => segment.conversationId === id));
}

function selectByTopic({ segments, tasks = [] }: AskRequest, query: SentenceQuery): Selection {
  const { matcher } = query;
  const relevantTasks = tasks.filter(({ title, owner }) => {
    const words = extractTopicWords(`${title} ${owner ?? ''}`);
    return matcher.computeCoverage(matcher.matchTerms(words)) >= MIN_RELEVANCE;
  });
  const sentences = scoreSentences(listCandidateSentences(segments), query);
  return {
    sentences: pickRelevantSentences(sentences),
    tasks: relevantTasks.slice(0, MAX_RELEVANT_TASK_COUNT),
    areTasksFirst: false,
  };
}

/** The caller selected the sources of a question that has no topic, so none is irrelevant. */
function selectOverview({ segments, tasks = [] }: AskRequest, question: string): Selection {
  const otherSegments = segments.filter(({ id }) => !tasks.some((task) => task.segmentId === id));
  const candidates = refersToSpeech(question) ? listCandidateSentences(otherSegments) : [];
  return {
    sentences: sortChronologically(pickOverviewSentences(candidates, question)),
    tasks,
    areTasksFirst: true,
  };
}

async function selectSources(request: AskRequest, verbFinder: VerbFinder): Promise<Selection> {
  const question = request.resolvedQuestion ?? request.question;
  const speakers = [...new Set(request.segments.flatMap(({ speaker }) => speaker ?? []))].filter(
    (name) => mentionsName(question, name),
  );
  const topic = removeNames(question, speakers);
  const wordVectors = await getSharedWordVectors();
  const matcher = new TopicMatcher(topic, verbFinder.findVerbs(topic, wordVectors), wordVectors);
  if (matcher.terms.length === 0) return selectOverview(request, question);
  const paraphraseMatcher = new ParaphraseMatcher(matcher.terms, new TextEmbedder(wordVectors));
  return selectByTopic(request, {
    question: request.question,
    matcher,
    paraphraseMatcher,
    speakers,
  });
}

function renderSelection(
  { sentences: pickedSentences, tasks, areTasksFirst }: Selection,
  request: AskRequest,
): AnswerDraft | null {
  const { currentDate, omittedTaskCount = 0 } = request;
  const sentences = groupByConversation(pickedSentences);
  const quotationSection = {
    blocks: renderQuotations(sentences, currentDate),
    segments: sentences.map(({ segment }) => segment),
  };
  const taskSection = {
    blocks: renderTasks(tasks, omittedTaskCount, currentDate),
    segments: tasks.flatMap(({ segmentId }) =>
      request.segments.filter(({ id }) => id === segmentId),
    ),
  };
  const sections = areTasksFirst
    ? [taskSection, quotationSection]
    : [quotationSection, taskSection];
  const blocks = sections.flatMap((section) => section.blocks);
  if (blocks.length === 0) return null;
  return {
    markdown: joinBlocks(blocks),
    citedSegments: sections.flatMap((section) => section.segments),
  };
}

/** Answers by quoting sentences and listing tasks. It writes no claim of its own. */
export function createExtractiveAnswerer(): Answerer {
  const verbFinder = new VerbFinder();
  return {
    engine: { kind: 'extractive', model: 'sentence-picker' },

    async draftAnswer(request, { emitEvent }) {
      const draft = renderSelection(await selectSources(request, verbFinder), request);
      if (draft) emitEvent({ event: 'text', delta: draft.markdown });
      return draft;
    },
  };
}
