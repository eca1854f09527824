import { readFileSync } from 'node:fs';

import { z } from 'zod';

import type { LabelledUtterance } from './labelled-conversation';

const ANNOTATIONS_URL = new URL('data/annotations.jsonl', import.meta.url);

/** A language model's labels for one conversation. Indices count its utterances. */
const annotationSchema = z.object({
  id: z.string(),
  utteranceCount: z.int(),
  indicesByLabel: z.record(z.string(), z.array(z.int())),
  /** Each phrase would be a good title for the conversation. The best is first. */
  phrases: z.array(z.string()),
  topics: z.array(z.object({ startIndex: z.int(), phrases: z.array(z.string()) })),
});

export type Annotation = z.infer<typeof annotationSchema>;

export function readAnnotations(): Map<string, Annotation> {
  const lines = readFileSync(ANNOTATIONS_URL, 'utf8').trim().split('\n');
  const annotations = lines.map((line) => annotationSchema.parse(JSON.parse(line)));
  return new Map(annotations.map((annotation) => [annotation.id, annotation]));
}

export function applyAnnotation(
  utterances: readonly LabelledUtterance[],
  { id, utteranceCount, indicesByLabel, topics }: Annotation,
): LabelledUtterance[] {
  if (utterances.length !== utteranceCount)
    throw new Error(`${id} has ${utterances.length} utterances; expected ${utteranceCount}`);
  const entries = Object.entries({
    ...indicesByLabel,
    topic_start: topics.map(({ startIndex }) => startIndex),
  });
  return utterances.map((utterance, index) => ({
    ...utterance,
    labels: [
      ...utterance.labels,
      ...entries.filter(([, indices]) => indices.includes(index)).map(([label]) => label),
    ],
  }));
}
