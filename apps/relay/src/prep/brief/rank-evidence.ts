import type { BriefRequest } from '@saidso/contracts/brief';

import { parseNumbers } from '../../text/parse-numbers';
import type { PrepEngines } from '../prep-engines';
import { extractTerms } from '../terms';
import {
  type Evidence,
  type EvidenceKind,
  isOverdue,
  listConversationEvidence,
  type RankedEvidence,
} from './evidence';
import { measureSimilarities } from './measure-similarities';
import type { WeightByTerm } from './shortlist-evidence';

const KEYWORD_SHARE = 0.65;
const FIGURE_BONUS = 0.15;
const OVERDUE_BONUS = 0.15;
const FRAGMENT_PENALTY = 0.2;
const SHORT_DOCUMENT_BONUS = 0.2;

/** The user linked each conversation on purpose, so its open items matter whatever their words. */
const BONUS_BY_KIND: Partial<Record<EvidenceKind, number>> = {
  task: 0.55,
  question: 0.5,
  decision: 0.45,
  insight: 0.15,
};

/** They describe any meeting, so they would match arbitrary passages. */
const MEETING_TERMS = extractTerms('meeting call discuss prepare want need make sure talk go');

/** A name of several words, such as the client's, would match more terms than the goal's subject. */
const LONG_NAME_PATTERN = /(?<=\p{Ll} )\p{Lu}\p{Ll}+(?: \p{Lu}\p{Ll}+)+/gu;

/** A term takes the weight of its last entry. */
function buildQuery(request: BriefRequest, items: Evidence[], focusText: string): WeightByTerm {
  const weightedTexts = [
    [items.map((item) => item.text).join('\n'), 0.45],
    [request.attendeesNote ?? '', 0.6],
    [request.meetingTitle, 0.7],
    [request.goal, 1],
    [request.goal.match(LONG_NAME_PATTERN)?.join(' ') ?? '', 0.25],
    [focusText, 2],
  ] as const;
  return new Map(
    weightedTexts.flatMap(([text, weight]) =>
      [...extractTerms(text)]
        .filter((term) => !MEETING_TERMS.has(term))
        .map((term) => [term, weight] as const),
    ),
  );
}

function getBonus(evidence: Evidence, currentDate: string): number {
  return (
    (BONUS_BY_KIND[evidence.kind] ?? 0) +
    (parseNumbers(evidence.text).length > 0 ? FIGURE_BONUS : 0) +
    (evidence.item && isOverdue(evidence.item, currentDate) ? OVERDUE_BONUS : 0) +
    (evidence.isFromShortDocument ? SHORT_DOCUMENT_BONUS : 0) -
    (evidence.isFragment ? FRAGMENT_PENALTY : 0)
  );
}

/** Returns the conversations' items and the documents' best passages, the highest score first. */
export async function rankEvidence(
  { embedding, textWorker }: PrepEngines,
  request: BriefRequest,
  focusText: string,
  signal: AbortSignal,
): Promise<RankedEvidence[]> {
  const items = listConversationEvidence(request);
  const query = buildQuery(request, items, focusText);
  const shortlist = await textWorker.runTask(
    'shortlistEvidence',
    { documents: request.documents, items, query },
    { priority: 'file', signal },
  );
  const similarities = await measureSimilarities(
    embedding,
    `${focusText}\n${request.goal.replace(LONG_NAME_PATTERN, '')}`,
    shortlist.map(({ evidence }) => evidence.text),
    signal,
  );
  const maxKeywordScore = Math.max(...shortlist.map((match) => match.keywordScore)) || 1;
  const maxSimilarity = Math.max(...similarities) || 1;
  return shortlist
    .map(({ evidence, terms, keywordScore }, index) => {
      const relevance =
        (KEYWORD_SHARE * keywordScore) / maxKeywordScore +
        ((1 - KEYWORD_SHARE) * (similarities[index] ?? 0)) / maxSimilarity;
      const score = relevance + getBonus(evidence, request.currentDate);
      return { ...evidence, terms, score };
    })
    .sort((first, second) => second.score - first.score);
}
