/** Fits the 512 tokens of llama.cpp's default batch and of most embedding models. */
export const MAX_EMBEDDING_INPUT_BYTES = 500;

const encoder = new TextEncoder();
const scratchBuffer = new Uint8Array(MAX_EMBEDDING_INPUT_BYTES);

/** Splits `text` into one or more non-empty inputs within the limit, at spaces where possible. */
export function splitEmbeddingInput(text: string): string[] {
  const inputs: string[] = [];
  // vLLM rejects an empty input.
  let remainingText = text.trim() || '.';
  while (remainingText !== '') {
    const fittingLength = encoder.encodeInto(remainingText, scratchBuffer).read;
    const spaceIndex = remainingText.lastIndexOf(' ', fittingLength);
    const canSplitAtSpace = fittingLength < remainingText.length && spaceIndex > 0;
    const endIndex = canSplitAtSpace ? spaceIndex : fittingLength;
    inputs.push(remainingText.slice(0, endIndex));
    remainingText = remainingText.slice(endIndex).trimStart();
  }
  return inputs;
}
