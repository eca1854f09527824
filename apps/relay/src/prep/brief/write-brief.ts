import {
  type BriefQuestion,
  type BriefRequest,
  type BriefResponse,
  getCitedConversationId,
} from '@saidso/contracts/brief';

import { deduplicateByText } from '../../text/deduplicate-by-text';
import type { PrepEngines } from '../prep-engines';
import { assembleBrief } from './assemble-brief';
import { enforceShorterBrief } from './brief-length';
import { generateBrief } from './generate-brief';
import { hasOperation, parseInstruction } from './parse-instruction';

/** The app deletes a question with the conversation that it cites, so it must cite only one. */
function restrictToOneConversation(question: BriefQuestion): BriefQuestion {
  const conversationId = getCitedConversationId([question, ...question.expectedPoints]);
  const expectedPoints = deduplicateByText(question.expectedPoints).filter(
    ({ source }) => source.kind !== 'conversation' || source.conversationId === conversationId,
  );
  return { ...question, expectedPoints };
}

export async function writeBrief(
  engines: PrepEngines,
  request: BriefRequest,
  signal: AbortSignal,
): Promise<BriefResponse> {
  const { embedding, language } = engines;
  const { refinement } = request;
  const draft = language
    ? await generateBrief({ ...engines, language }, request, signal)
    : await assembleBrief(engines, request, signal);
  const { sections, questions } =
    refinement && hasOperation(parseInstruction(refinement.instruction), 'shorten')
      ? enforceShorterBrief(draft, refinement.previousVersion)
      : draft;
  return {
    sections: sections
      .map(({ heading, points }) => ({ heading, points: deduplicateByText(points) }))
      .filter(({ points }) => points.length > 0),
    questions: deduplicateByText(questions)
      .filter(({ text }) => text !== '')
      .map(restrictToOneConversation),
    engine: language
      ? { kind: 'generative', model: language.name }
      : { kind: 'extractive', model: embedding.name },
  };
}
