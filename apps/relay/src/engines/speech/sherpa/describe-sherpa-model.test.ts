import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { createTestDirectory } from '../../../../../../test/support/test-directory';
import { describeSherpaModel } from './describe-sherpa-model';
import { SHERPA_ARCHIVES } from './sherpa-archives';

const [PARAKEET, WHISPER_SMALL, WHISPER_TURBO] = SHERPA_ARCHIVES;

async function describeFiles(fileNames) {
  const directory = await createTestDirectory();
  await Promise.all(fileNames.map((fileName) => writeFile(join(directory, fileName), '')));
  return describeSherpaModel(directory);
}

test('identifies Parakeet as an English transducer', async () => {
  expect(await describeFiles(PARAKEET.fileNames)).toMatchObject({
    isMultilingual: false,
    files: { transducer: { joiner: expect.stringContaining('joiner.int8.onnx') } },
  });
});

test.each([WHISPER_SMALL, WHISPER_TURBO])(
  'identifies $name as multilingual',
  async ({ fileNames }) => {
    expect(await describeFiles(fileNames)).toMatchObject({
      isMultilingual: true,
      files: { whisper: { task: 'transcribe' } },
    });
  },
);

test('identifies an English-only Whisper model', async () => {
  const model = await describeFiles([
    'base.en-encoder.onnx',
    'base.en-decoder.onnx',
    'base.en-tokens.txt',
  ]);

  expect(model.isMultilingual).toBe(false);
});

test('prefers quantized files', async () => {
  const { files } = await describeFiles(['small-encoder.onnx', ...WHISPER_SMALL.fileNames]);

  expect(files.whisper.encoder).toContain('small-encoder.int8.onnx');
});

test('names the file that a directory lacks', async () => {
  await expect(describeFiles(['encoder.onnx', 'decoder.onnx'])).rejects.toThrow('tokens');
});
