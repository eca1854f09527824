import type { ByteStream } from '@saidso/core/files/byte-source';

/** Yields each non-empty line of a UTF-8 stream as soon as it is complete. */
export async function* readLines(stream: ByteStream): AsyncGenerator<string> {
  const decoder = new TextDecoder();
  let currentLine = '';
  for await (const chunk of stream) {
    const [continuation = '', ...laterLines] = decoder.decode(chunk, { stream: true }).split('\n');
    currentLine += continuation;
    for (const line of laterLines) {
      if (currentLine) yield currentLine;
      currentLine = line;
    }
  }
  if (currentLine) yield currentLine;
}
