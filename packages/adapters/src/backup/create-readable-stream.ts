/** `ReadableStream.from` is missing from the DOM types and from Chromium. */
export function createReadableStream(
  chunks: AsyncIterator<Uint8Array>,
): ReadableStream<Uint8Array> {
  return new ReadableStream({
    async pull(controller) {
      const result = await chunks.next();
      if (result.done) controller.close();
      else controller.enqueue(result.value);
    },
    async cancel() {
      await chunks.return?.();
    },
  });
}
