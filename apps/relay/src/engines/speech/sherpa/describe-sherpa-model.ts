import { readdir } from 'node:fs/promises';
import { join } from 'node:path';

import type { OfflineModelFiles } from 'sherpa-onnx-node';

interface SherpaModel {
  files: OfflineModelFiles;
  isMultilingual: boolean;
}

/** Identifies a transducer, Moonshine or Whisper model by the file names that sherpa-onnx exports. */
export async function describeSherpaModel(directory: string): Promise<SherpaModel> {
  // Sorting puts `encoder.int8.onnx` before `encoder.onnx`.
  const fileNames = (await readdir(directory)).sort();
  const hasFile = (pattern: RegExp): boolean => fileNames.some((name) => pattern.test(name));
  function findFile(pattern: RegExp): string {
    const fileName = fileNames.find((name) => pattern.test(name));
    if (fileName === undefined) throw new Error(`${directory} has no file that matches ${pattern}`);
    return join(directory, fileName);
  }

  const tokens = findFile(/tokens\.txt$/);
  const encoder = findFile(/encoder.*\.(onnx|ort)$/);
  const decoder = findFile(/decoder.*\.(onnx|ort)$/);
  if (hasFile(/joiner/)) {
    const transducer = { encoder, decoder, joiner: findFile(/joiner.*\.onnx$/) };
    return { files: { tokens, transducer }, isMultilingual: false };
  }
  if (hasFile(/decoder_model_merged/)) {
    const moonshine = { encoder, mergedDecoder: decoder };
    return { files: { tokens, moonshine }, isMultilingual: false };
  }
  return {
    files: { tokens, whisper: { encoder, decoder, task: 'transcribe' } },
    isMultilingual: !hasFile(/\.en-encoder/),
  };
}
