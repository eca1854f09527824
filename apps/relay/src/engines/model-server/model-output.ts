import type { z } from 'zod';

import { RelayError } from '../../relay-error';
import type { ChatChunk } from './model-server-client';

/** Requires an explicit `stop`, because Ollama ends a repetition loop without any error. */
export async function readModelOutput(
  chunks: AsyncIterable<ChatChunk>,
  onDelta?: (delta: string) => void,
): Promise<string> {
  let output = '';
  let finishReason: string | undefined;
  for await (const chunk of chunks) {
    output += chunk.delta;
    finishReason ??= chunk.finishReason;
    if (chunk.delta !== '') onDelta?.(chunk.delta);
  }
  if (finishReason !== 'stop') {
    const cause = finishReason === 'length' ? 'it reached the token limit' : 'the stream ended';
    throw new RelayError(
      'model_output_truncated',
      `The model's output stopped after ${output.length} characters because ${cause}`,
    );
  }
  if (output.trim() === '') {
    throw new RelayError('invalid_model_output', "The model's output is empty");
  }
  return output;
}

/** Validates the output, because some servers and models ignore the grammar. */
export function parseModelOutput<Schema extends z.ZodType>(
  output: string,
  schema: Schema,
): z.output<Schema> {
  try {
    return schema.parse(JSON.parse(output));
  } catch (error) {
    // Both parsers' messages can quote the output.
    const cause = error instanceof SyntaxError ? 'is not valid JSON' : 'does not match the schema';
    throw new RelayError('invalid_model_output', `The model's output ${cause}`);
  }
}
