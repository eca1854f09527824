import { expect, test } from 'vitest';

import { recognizeMultilingual } from './recognize-with-sherpa';

const DETECTED_LANGUAGE_BY_LENGTH = { 1: 'en', 2: 'de', 3: 'de', 4: 'nl' };
const WINDOWS = [1, 2, 3, 4].map((length) => new Float32Array(length));

/** Like Whisper in sherpa-onnx, this returns an empty result for a code that it lacks. */
async function recognizeFakeWindow({
  samples,
  language = DETECTED_LANGUAGE_BY_LENGTH[samples.length],
}) {
  return language === 'xx'
    ? { text: '', language: '' }
    : { text: `${language} ${samples.length}`, language };
}

function recognizeInLanguage(language) {
  return recognizeMultilingual(recognizeFakeWindow, WINDOWS, {
    language,
    reportProgress: () => {},
  });
}

test('transcribes every window in the most frequently detected language', async () => {
  expect(await recognizeInLanguage(undefined)).toEqual({
    language: 'de',
    texts: ['de 1', 'de 2', 'de 3', 'de 4'],
  });
});

test('uses the requested language instead of detecting one', async () => {
  expect((await recognizeInLanguage('es')).texts).toEqual(['es 1', 'es 2', 'es 3', 'es 4']);
});

test('rejects a language that the model lacks', async () => {
  await expect(recognizeInLanguage('xx')).rejects.toMatchObject({ code: 'unsupported_language' });
});
