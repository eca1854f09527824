import type { AskRequest, AskTask } from '@saidso/contracts/ask';
import {
  extractTopicWords,
  mentionsName,
  refersToSpeech,
  removeNames,
} from '@saidso/contracts/question-terms';

import { joinBlocks } from '../../analysis/notes/markdown';
import { getSharedWordVectors } from '../../engines/glove/shared-word-vectors';
import { type Answerer, compareLatestFirst } from '../answerer';
import { type CandidateSentence, listCandidateSentences } from './candidate-sentence';
import { MIN_RELEVANCE, pickOverviewSentences, pickRelevantSentences } from './pick-sentences';
import { renderQuotations, renderTasks } from './render-answer';
import { scoreSentences } from './score-sentences';
import { TopicMatcher } from './topic-matcher';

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

function selectByTopic(request: AskRequest, matcher: TopicMatcher, speakers: string[]): Selection {
  const { question, segments, tasks = [] } = request;
  const relevantTasks = tasks.filter(({ title, owner }) => {
    const words = extractTopicWords(`${title} ${owner ?? ''}`);
    return matcher.computeCoverage(matcher.matchTerms(words)) >= MIN_RELEVANCE;
  });
  const sentences = scoreSentences(listCandidateSentences(segments), {
    question,
    matcher,
    speakers,
  });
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

async function selectSources(request: AskRequest): Promise<Selection> {
  const question = request.resolvedQuestion ?? request.question;
  const speakers = [...new Set(request.segments.flatMap(({ speaker }) => speaker ?? []))].filter(
    (name) => mentionsName(question, name),
  );
  const matcher = new TopicMatcher(removeNames(question, speakers), await getSharedWordVectors());
  return matcher.terms.length > 0
    ? selectByTopic(request, matcher, speakers)
    : selectOverview(request, question);
}

/** Answers by quoting sentences and listing tasks. It writes no claim of its own. */
export const extractiveAnswerer: Answerer = {
  engine: { kind: 'extractive', model: 'sentence-picker' },

  async draftAnswer(request, { emitEvent }) {
    const { currentDate, omittedTaskCount = 0 } = request;
    const { sentences: pickedSentences, tasks, areTasksFirst } = await selectSources(request);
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
    const markdown = joinBlocks(blocks);
    emitEvent({ event: 'text', delta: markdown });
    return { markdown, citedSegments: sections.flatMap((section) => section.segments) };
  },
};
