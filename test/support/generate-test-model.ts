import { createHash } from 'node:crypto';

import { encodeGguf, type GgufTensor, ggufValue } from './gguf-encoding';

const TEST_MODEL_CONTEXT_TOKENS = 32_768;
export const TEST_MODEL_DIMENSIONS = 32;

const TOKEN_TYPES = { normal: 1, unknown: 2, control: 3, byte: 6 };
const MEAN_POOLING = 1;
const SUPPRESSED_BIAS = -10;

/** Favours the characters that close a JSON value, so that constrained output terminates. */
function getByteBias(byte: number): number {
  const character = String.fromCodePoint(byte);
  if (character === '"') return 1;
  if (character === ']' || character === '}') return 0.5;
  return /[ -~]/.test(character) ? 0 : SUPPRESSED_BIAS;
}

const TOKENS = [
  { text: '<unk>', type: TOKEN_TYPES.unknown, bias: SUPPRESSED_BIAS },
  { text: '<s>', type: TOKEN_TYPES.control, bias: SUPPRESSED_BIAS },
  { text: '</s>', type: TOKEN_TYPES.control, bias: 0.5 },
  ...Array.from({ length: 256 }, (_, byte) => ({
    text: `<0x${byte.toString(16).toUpperCase().padStart(2, '0')}>`,
    type: TOKEN_TYPES.byte,
    bias: getByteBias(byte),
  })),
  { text: '▁', type: TOKEN_TYPES.normal, bias: SUPPRESSED_BIAS },
];

/** Returns values that are uniform in ±0.1, seeded by `name`. */
function createRandomMatrix(name: string, rowCount: number): GgufTensor {
  const outputLength = TEST_MODEL_DIMENSIONS * rowCount;
  const bytes = createHash('shake128', { outputLength }).update(name).digest();
  const values = Float32Array.from(bytes, (byte) => (byte / 255 - 0.5) * 0.2);
  return { name: `${name}.weight`, shape: [TEST_MODEL_DIMENSIONS, rowCount], values };
}

function createNormTensor(name: string): GgufTensor {
  const values = new Float32Array(TEST_MODEL_DIMENSIONS).fill(1);
  return { name: `${name}.weight`, shape: [TEST_MODEL_DIMENSIONS], values };
}

function createTensors(): GgufTensor[] {
  const input = createRandomMatrix('token_embd', TOKENS.length);
  const output = createRandomMatrix('output', TOKENS.length);
  // Dimension 0 is constant in the input, so it acts as a logit bias in the output.
  for (const [index, token] of TOKENS.entries()) {
    input.values[index * TEST_MODEL_DIMENSIONS] = 1;
    output.values[index * TEST_MODEL_DIMENSIONS] = token.bias;
  }
  return [
    input,
    output,
    ...['output_norm', 'blk.0.attn_norm', 'blk.0.ffn_norm'].map(createNormTensor),
    ...['attn_q', 'attn_k', 'attn_v', 'attn_output', 'ffn_gate', 'ffn_up', 'ffn_down'].map((name) =>
      createRandomMatrix(`blk.0.${name}`, TEST_MODEL_DIMENSIONS),
    ),
  ];
}

/**
 * Returns a 100 KB GGUF model with random weights and one token for each byte. It exercises a model
 * server's protocol and grammar, and says nothing about the quality of a prompt.
 */
export function generateTestModel(kind: 'language' | 'embedding'): Buffer {
  const { array, bool, float32, int32, string, uint32 } = ggufValue;
  const metadata = {
    'general.architecture': string('llama'),
    'llama.context_length': uint32(TEST_MODEL_CONTEXT_TOKENS),
    'llama.embedding_length': uint32(TEST_MODEL_DIMENSIONS),
    'llama.feed_forward_length': uint32(TEST_MODEL_DIMENSIONS),
    'llama.block_count': uint32(1),
    'llama.attention.head_count': uint32(1),
    'llama.attention.head_count_kv': uint32(1),
    'llama.attention.layer_norm_rms_epsilon': float32(1e-5),
    ...(kind === 'embedding' && { 'llama.pooling_type': uint32(MEAN_POOLING) }),
    'tokenizer.ggml.model': string('llama'),
    'tokenizer.ggml.tokens': array(TOKENS.map((token) => string(token.text))),
    'tokenizer.ggml.scores': array(TOKENS.map(() => float32(0))),
    'tokenizer.ggml.token_type': array(TOKENS.map((token) => int32(token.type))),
    'tokenizer.ggml.bos_token_id': uint32(1),
    'tokenizer.ggml.eos_token_id': uint32(2),
    'tokenizer.ggml.add_space_prefix': bool(false),
  };
  return encodeGguf(metadata, createTensors());
}
