import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { type Annotation, applyAnnotation, readAnnotations } from './annotations';
import { type LabelledConversation, readConversations } from './labelled-conversation';
import { parseTranscript } from './parse-transcript';

const WRITTEN_DIRECTORY = join(import.meta.dirname, 'data', 'written');

/** The benchmark's podcasts come from the shows `afk` and `brainscience`, which are not listed. */
const PODCAST_PATH_PATTERN =
  /^transcripts\/(?:backstage|bigtent|founderstalk|gotime|jsparty|podcast|practicalai|rfc|shipit|spotlight)\/.+\.md$/;
const CALL_PATH_PATTERN = /^pm\/.+\/transcript\.vtt$/;

type Corpus = 'written' | 'ami' | 'talks' | 'podcasts' | 'calls';

export interface TrainingConversation extends LabelledConversation {
  corpus: Corpus;
  annotation?: Annotation;
}

function readWrittenCorpus(): TrainingConversation[] {
  return readdirSync(WRITTEN_DIRECTORY)
    .sort()
    .flatMap((name) => readConversations(join(WRITTEN_DIRECTORY, name)))
    .map((conversation) => ({ ...conversation, corpus: 'written' }));
}

/** The corpus's own labels mark what supports an item of the minutes, not what states one. */
function readMinutedCorpus(corpus: Corpus, dataDirectory: string): TrainingConversation[] {
  const conversations = readConversations(join(dataDirectory, 'training', `${corpus}.jsonl.gz`));
  return conversations.map(({ id, abstract, utterances }) => ({
    id,
    corpus,
    abstract: abstract.map(({ label, text }) => ({ label: `minuted_${label}`, text })),
    utterances: utterances.map((utterance) => ({
      ...utterance,
      labels: utterance.labels.map((label) => `minuted_${label}`),
    })),
  }));
}

/** `path` is the conversation's id. */
function readTranscript(repositoriesDirectory: string, path: string): TrainingConversation {
  const isCall = CALL_PATH_PATTERN.test(path);
  const source = readFileSync(join(repositoriesDirectory, path), 'utf8');
  const utterances = parseTranscript(source, isCall ? 'vtt' : 'md');
  return {
    id: path,
    corpus: isCall ? 'calls' : 'podcasts',
    abstract: [],
    utterances: utterances.map((utterance) => ({ ...utterance, labels: [], links: [] })),
  };
}

export function readCorpora(
  dataDirectory: string,
  repositoriesDirectory: string,
): TrainingConversation[] {
  const annotationById = readAnnotations();
  const paths = readdirSync(repositoriesDirectory, { recursive: true, encoding: 'utf8' })
    .filter((path) => PODCAST_PATH_PATTERN.test(path) || CALL_PATH_PATTERN.test(path))
    .sort();
  const conversations = [
    ...readWrittenCorpus(),
    ...(['ami', 'talks'] as const).flatMap((corpus) => readMinutedCorpus(corpus, dataDirectory)),
    ...paths.map((path) => readTranscript(repositoriesDirectory, path)),
  ];
  const ids = new Set(conversations.map(({ id }) => id));
  const missingId = [...annotationById.keys()].find((id) => !ids.has(id));
  if (missingId)
    throw new Error(`annotated conversation ${missingId} is in neither --data nor --repositories`);

  return conversations.map((conversation) => {
    const annotation = annotationById.get(conversation.id);
    if (!annotation) return conversation;
    const utterances = applyAnnotation(conversation.utterances, annotation);
    return { ...conversation, annotation, utterances };
  });
}

export function isLabelled({ corpus, annotation }: TrainingConversation): boolean {
  return corpus === 'written' || annotation !== undefined;
}
