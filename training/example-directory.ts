import { execFileSync } from 'node:child_process';
import { appendFileSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { tagSentence } from '@saidso/relay/engines/classifier/tagged-sentence';
import { TokenEncoder } from '@saidso/relay/engines/classifier/token-encoder';
import type { WordVectors } from '@saidso/relay/engines/glove/word-vectors';

import type { TrainingConversation } from './corpora';

/** Equals `TRAINED_WORD_COUNT` in network/encoders.py. */
const TRAINED_WORD_COUNT = 1000;

/** Counts conversations instead of mentions, so that one corpus's jargon stays out. */
function listCommonWords(conversations: readonly TrainingConversation[]): string[] {
  const countByWord = new Map<string, number>();
  for (const { utterances } of conversations) {
    const tokens = utterances.flatMap((utterance) => tagSentence(utterance).tokens);
    for (const word of new Set(tokens.map(({ normal }) => normal)))
      countByWord.set(word, (countByWord.get(word) ?? 0) + 1);
  }
  return [...countByWord]
    .sort(([, first], [, second]) => second - first)
    .slice(0, TRAINED_WORD_COUNT)
    .map(([word]) => word);
}

/** Hands examples to a PyTorch script. The relay's own code encodes them, as it does in a request. */
export class ExampleDirectory {
  readonly tokenEncoder: TokenEncoder;
  private readonly trainedWords: string[];
  private readonly path = mkdtempSync(join(tmpdir(), 'saidso-examples-'));

  constructor(conversations: readonly TrainingConversation[], wordVectors: WordVectors) {
    this.trainedWords = listCommonWords(conversations);
    this.tokenEncoder = new TokenEncoder(wordVectors, this.trainedWords);
    writeFileSync(join(this.path, 'glove.f32'), wordVectors.matrix);
  }

  appendRow(name: string, row: object): void {
    appendFileSync(join(this.path, `${name}.jsonl`), `${JSON.stringify(row)}\n`);
  }

  /** Writes the model's files to `outputDirectory`, and deletes the examples. */
  runTraining(scriptName: string, outputDirectory: string): void {
    try {
      mkdirSync(outputDirectory, { recursive: true });
      const scriptPath = join(import.meta.dirname, 'network', scriptName);
      execFileSync('python3', ['-B', scriptPath, this.path, outputDirectory], { stdio: 'inherit' });
      writeFileSync(join(outputDirectory, 'words.txt'), `${this.trainedWords.join('\n')}\n`);
    } finally {
      rmSync(this.path, { recursive: true });
    }
  }
}
