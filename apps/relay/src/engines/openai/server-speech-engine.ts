import { UNDETERMINED_LANGUAGE } from '@saidso/contracts/transcribe';

import type { RelayConfig } from '../../config';
import { ModelServerEngine } from '../model-server/model-server-engine';
import type { Recognition, RecognitionOptions, SpeechEngine } from '../speech/speech-engine';
import { encodeWav } from './encode-wav';
import { OpenAiCompatibleClient } from './openai-compatible-client';
import { parseLanguageCode } from './parse-language-code';

/** Approximately the 224 tokens that Whisper's prompt holds. */
const MAX_PROMPT_BYTES = 400;

function buildVocabularyPrompt(vocabulary: string[]): string | undefined {
  const terms = [...vocabulary];
  while (Buffer.byteLength(terms.join(', ')) > MAX_PROMPT_BYTES) terms.pop();
  return terms.join(', ') || undefined;
}

class ServerSpeechEngine extends ModelServerEngine implements SpeechEngine {
  constructor(private readonly client: OpenAiCompatibleClient) {
    super(client.model, (signal) => client.describeModel(signal));
  }

  /** Sends one window at a time, so that an import never builds a backlog ahead of live chunks. */
  async recognizeSpeech(
    windows: Float32Array[],
    options: RecognitionOptions,
  ): Promise<Recognition> {
    const language = options.language ?? (await this.detectLanguage(windows, options.signal));
    const parameters = {
      language: language === UNDETERMINED_LANGUAGE ? undefined : language,
      prompt: buildVocabularyPrompt(options.vocabulary),
      response_format: 'json',
    } as const;
    const texts: string[] = [];
    for (const window of windows) {
      const file = encodeWav(window);
      const { text } = await this.client.transcribeAudio({ ...parameters, file }, options.signal);
      texts.push(text.trim());
      options.reportProgress(texts.length / windows.length);
    }
    return { language, texts };
  }

  /** Only `verbose_json` names the language, and vLLM rejects that format for most models. */
  private async detectLanguage(windows: Float32Array[], signal: AbortSignal): Promise<string> {
    const longestWindow = windows.reduce((longest, window) =>
      window.length > longest.length ? window : longest,
    );
    const transcription = await this.client
      .transcribeAudio({ file: encodeWav(longestWindow), response_format: 'verbose_json' }, signal)
      .catch(() => undefined);
    return parseLanguageCode(transcription?.language ?? '') ?? UNDETERMINED_LANGUAGE;
  }
}

/** Returns `undefined` if `SPEECH_SERVER_URL` is unset. */
export function createServerSpeechEngine(config: RelayConfig): SpeechEngine | undefined {
  const { SPEECH_MODEL: model, SPEECH_SERVER_URL: url, SPEECH_SERVER_KEY: key } = config;
  if (model === undefined || url === undefined) return undefined;
  const client = new OpenAiCompatibleClient({ model, url, key, urlVariable: 'SPEECH_SERVER_URL' });
  return new ServerSpeechEngine(client);
}
