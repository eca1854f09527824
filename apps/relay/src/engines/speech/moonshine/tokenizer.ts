export const START_TOKEN = 1;
export const END_TOKEN = 2;

/** Tokens from this index on are unused placeholders. */
export const TEXT_TOKEN_LIMIT = 32_000;

const WORD_BOUNDARY = '▁';

export type DecodeTokens = (tokens: number[]) => string;

/** `file` is `tokenizer.bin`: each token's UTF-8 bytes, after a length of one or two bytes. */
export function createTokenDecoder(file: Buffer): DecodeTokens {
  const pieces: Buffer[] = [];
  let offset = 0;
  while (offset < file.length) {
    let length = file.readUInt8(offset++);
    if (length >= 128) length = file.readUInt8(offset++) * 128 + length - 128;
    pieces.push(file.subarray(offset, offset + length));
    offset += length;
  }

  return (tokens) => {
    const bytes = Buffer.concat(tokens.flatMap((token) => pieces[token] ?? []));
    return bytes.toString().replaceAll(WORD_BOUNDARY, ' ');
  };
}
