import { z } from 'zod';

export type GrammarSchema = Record<string, unknown>;

/** llama.cpp, which Ollama also runs, rejects a grammar with this many repetitions. */
const GRAMMAR_REPETITION_LIMIT = 2000;

function removeUnsupportedKeywords(node: z.core.JSONSchema.BaseSchema): void {
  // A pattern such as that of `z.iso.date()` crashes Ollama 0.24.
  delete node.pattern;
  delete node.format;
  if ((node.maxLength ?? 0) >= GRAMMAR_REPETITION_LIMIT) delete node.maxLength;
  if ((node.maxItems ?? 0) >= GRAMMAR_REPETITION_LIMIT) delete node.maxItems;
  if (node.type === 'object') node.additionalProperties ??= false;
}

/** Returns the JSON Schema that a model server compiles into a sampling grammar. */
export function createGrammarSchema(schema: z.ZodType): GrammarSchema {
  const { $schema: _dialect, ...grammarSchema } = z.toJSONSchema(schema, {
    io: 'input',
    override: ({ jsonSchema }) => removeUnsupportedKeywords(jsonSchema),
  });
  return grammarSchema;
}
