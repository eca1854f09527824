/** Yields each non-empty line of a UTF-8 stream as soon as it is complete. */
export async function* readLines(
  stream: ReadableStream<Uint8Array>,
  onBytes: () => void,
): AsyncGenerator<string> {
  const reader = stream.getReader();
  const decoder = new TextDecoder();
  let currentLine = '';
  for (let result = await reader.read(); !result.done; result = await reader.read()) {
    onBytes();
    const [continuation = '', ...laterLines] = decoder
      .decode(result.value, { stream: true })
      .split('\n');
    currentLine += continuation;
    for (const line of laterLines) {
      if (currentLine) yield currentLine;
      currentLine = line;
    }
  }
  if (currentLine) yield currentLine;
}
