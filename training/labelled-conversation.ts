import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import { z } from 'zod';

const labelledConversationSchema = z.object({
  id: z.string(),
  abstract: z.array(z.object({ label: z.string(), text: z.string() })),
  utterances: z.array(
    z.object({
      speaker: z.string().nullable(),
      text: z.string(),
      labels: z.array(z.string()),
      /** Indices of the `abstract` entries that the utterance supports. */
      links: z.array(z.int()),
    }),
  ),
});

export type LabelledConversation = z.infer<typeof labelledConversationSchema>;
export type LabelledUtterance = LabelledConversation['utterances'][number];

/** Reads a `.jsonl` or `.jsonl.gz` file with one conversation on each line. */
export function readConversations(path: string): LabelledConversation[] {
  const bytes = readFileSync(path);
  const text = (path.endsWith('.gz') ? gunzipSync(bytes) : bytes).toString();
  return text
    .trim()
    .split('\n')
    .map((line) => labelledConversationSchema.parse(JSON.parse(line)));
}
