export async function* readChunks(
  stream: ReadableStream<Uint8Array>,
  onBytes: () => void,
): AsyncGenerator<Uint8Array> {
  const reader = stream.getReader();
  for (let result = await reader.read(); !result.done; result = await reader.read()) {
    onBytes();
    yield result.value;
  }
}

/** Yields each non-empty line of a UTF-8 stream as soon as it is complete. */
export async function* readLines(
  stream: ReadableStream<Uint8Array>,
  onBytes: () => void,
): AsyncGenerator<string> {
  const decoder = new TextDecoder();
  let currentLine = '';
  for await (const chunk of readChunks(stream, onBytes)) {
    const [continuation = '', ...laterLines] = decoder.decode(chunk, { stream: true }).split('\n');
    currentLine += continuation;
    for (const line of laterLines) {
      if (currentLine) yield currentLine;
      currentLine = line;
    }
  }
  if (currentLine) yield currentLine;
}
