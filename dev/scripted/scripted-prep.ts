import type { BriefPoint, BriefRequest, BriefResponse } from '@saidso/contracts/brief';
import type { CoachRequest, CoachResponse } from '@saidso/contracts/coach';
import type { EngineInfo } from '@saidso/contracts/engine-info';
import type { ExtractResponse } from '@saidso/contracts/extract';

const ENGINE: EngineInfo = { kind: 'extractive', model: 'scripted' };

const DOCUMENT_LINES = [
  'The renewal price is $96,000 a year for 240 seats.',
  'A two-year term earns an 8% discount.',
];

export async function extractScriptedText(): Promise<ExtractResponse> {
  return { text: DOCUMENT_LINES.join('\n') };
}

/** Repeats its input as points. Any instruction keeps only the first point of each section. */
export async function writeScriptedBrief(request: BriefRequest): Promise<BriefResponse> {
  const goalPoints: BriefPoint[] = [{ text: request.goal, source: { kind: 'goal' } }];
  const conversationPoints = request.conversations.flatMap(({ id, items }) =>
    items.map(({ text, segmentId }): BriefPoint => ({
      text,
      source: { kind: 'conversation', conversationId: id, segmentId },
    })),
  );
  const documentPoints = request.documents.flatMap(({ name, text }) =>
    text.split('\n').map((line): BriefPoint => ({
      text: line,
      source: { kind: 'document', name, pageNumber: 1 },
    })),
  );
  const sections = [
    { heading: 'Your goal', question: 'What do you want from this meeting?', points: goalPoints },
    { heading: 'Last time', question: 'Where did we leave things?', points: conversationPoints },
    { heading: 'From your files', question: 'What will it cost?', points: documentPoints },
  ];
  return {
    sections: sections.map(({ heading, points }) => ({
      heading,
      points: request.refinement ? points.slice(0, 1) : points,
    })),
    questions: sections.flatMap(({ question, points: [point] }) =>
      point ? [{ text: question, source: point.source, expectedPoints: [point] }] : [],
    ),
    engine: ENGINE,
  };
}

export async function coachScripted({ expectedPoints }: CoachRequest): Promise<CoachResponse> {
  return {
    score: 4,
    ratings: { coverage: 1, specifics: 0, length: 1, pace: 1, fillers: 0.5 },
    coveredPointIndexes: [...expectedPoints.keys()],
    strengths: 'You made the point that your brief has on this.',
    suggestion: 'Add a figure or a date that they can hold you to.',
    fillerCount: 2,
    fillerWords: ['um'],
    wordsPerMinute: 140,
    engine: ENGINE,
  };
}
