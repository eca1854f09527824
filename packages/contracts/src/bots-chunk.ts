import { z } from 'zod';

/*
 * An encrypted chunk is the relay's ephemeral X25519 public key, then an AES-256-GCM nonce,
 * ciphertext and tag. The AES key is HKDF-SHA256 of the shared secret, with the ephemeral and the
 * bot's public keys as the salt.
 */
export const PUBLIC_KEY_BYTES = 32;
export const CHUNK_KEY_INFO = 'saidso recording chunk';

const LENGTH_PREFIX_BYTES = 4;

const speakerTurnSchema = z.object({ name: z.string(), startMs: z.number(), endMs: z.number() });

const chunkMetadataSchema = z.object({
  durationMs: z.number(),
  /** Times are relative to the start of the chunk. */
  speakerTurns: z.array(speakerTurnSchema),
  /** Lets the app detect a truncated recording. */
  isFinal: z.boolean(),
});

export type SpeakerTurn = z.infer<typeof speakerTurnSchema>;

/** The `audio` of all chunks, concatenated, is one audio file. */
export type RecordingChunk = z.infer<typeof chunkMetadataSchema> & { audio: Uint8Array };

/** Binds a chunk to its bot and index. */
export function createChunkAdditionalData(botId: string, index: number): Uint8Array {
  return new TextEncoder().encode(`${botId}:${index}`);
}

export function serializeChunk({ audio, ...metadata }: RecordingChunk): Uint8Array {
  const json = new TextEncoder().encode(JSON.stringify(metadata));
  const bytes = new Uint8Array(LENGTH_PREFIX_BYTES + json.length + audio.length);
  new DataView(bytes.buffer).setUint32(0, json.length);
  bytes.set(json, LENGTH_PREFIX_BYTES);
  bytes.set(audio, LENGTH_PREFIX_BYTES + json.length);
  return bytes;
}

export function parseChunk(bytes: Uint8Array): RecordingChunk {
  const audioOffset =
    LENGTH_PREFIX_BYTES + new DataView(bytes.buffer, bytes.byteOffset).getUint32(0);
  const json = new TextDecoder().decode(bytes.subarray(LENGTH_PREFIX_BYTES, audioOffset));
  return { ...chunkMetadataSchema.parse(JSON.parse(json)), audio: bytes.subarray(audioOffset) };
}
