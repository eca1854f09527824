import { RelayError } from '../../../relay-error';
import { recognizeWindows } from '../recognize-windows';
import type { Recognition, RecognitionOptions, SpeechEngine } from '../speech-engine';

const DETECTION_WINDOW_COUNT = 3;

/** `language` is empty in the result if the model has one language or lacks the requested one. */
export type RecognizeWindow = (input: {
  samples: Float32Array;
  language?: string;
}) => Promise<{ text: string; language: string }>;

/** Returns the most frequent language of the longest windows. */
async function detectLanguage(
  recognizeWindow: RecognizeWindow,
  windows: Float32Array[],
): Promise<string> {
  const results = await Promise.all(
    windows
      .toSorted((first, second) => second.length - first.length)
      .slice(0, DETECTION_WINDOW_COUNT)
      .map((samples) => recognizeWindow({ samples })),
  );
  const languages = results.map(({ language }) => language).filter(Boolean);
  const language =
    languages.find((code, index) => languages.includes(code, index + 1)) ?? languages[0];
  if (language === undefined)
    throw new RelayError('engine_failed', 'SPEECH_MODEL detected no language');
  return language;
}

export async function recognizeMultilingual(
  recognizeWindow: RecognizeWindow,
  windows: Float32Array[],
  options: RecognitionOptions,
): Promise<Recognition> {
  const language = options.language ?? (await detectLanguage(recognizeWindow, windows));
  async function recognizeText(samples: Float32Array): Promise<string> {
    const result = await recognizeWindow({ samples, language });
    if (result.language === language) return result.text;
    throw new RelayError(
      'unsupported_language',
      `SPEECH_MODEL does not support language=${language}`,
    );
  }
  return {
    language,
    texts: await recognizeWindows(windows, recognizeText, options.reportProgress),
  };
}

/** An English-only model invents English too, so `englishDetector` first has to accept the audio. */
export async function recognizeEnglish(
  recognizeWindow: RecognizeWindow,
  windows: Float32Array[],
  options: RecognitionOptions,
  englishDetector: SpeechEngine,
): Promise<Recognition> {
  if (options.language === undefined && options.priority === 'file') {
    await englishDetector.recognizeSpeech(windows, { ...options, reportProgress: () => {} });
  }
  const results = await recognizeWindows(
    windows,
    (samples) => recognizeWindow({ samples }),
    options.reportProgress,
  );
  return { language: 'en', texts: results.map(({ text }) => text) };
}
