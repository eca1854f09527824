export const START_TOKEN = 1;
export const END_TOKEN = 2;

/** Tokens from this index on are unused placeholders. */
const TEXT_TOKEN_LIMIT = 32_000;

const WORD_BOUNDARY = '▁';

/** `file` is `tokenizer.bin`: each token's UTF-8 bytes, after a length of one or two bytes. */
export function parseTokenPieces(file: Buffer): Buffer[] {
  const pieces: Buffer[] = [];
  let offset = 0;
  while (offset < file.length) {
    let length = file.readUInt8(offset++);
    if (length >= 128) length = file.readUInt8(offset++) * 128 + length - 128;
    pieces.push(file.subarray(offset, offset + length));
    offset += length;
  }
  return pieces;
}

export function decodeTokens(pieces: Buffer[], tokens: number[]): string {
  const textTokens = tokens.filter((token) => token > END_TOKEN && token < TEXT_TOKEN_LIMIT);
  const bytes = Buffer.concat(textTokens.flatMap((token) => pieces[token] ?? []));
  return bytes.toString().replaceAll(WORD_BOUNDARY, ' ');
}
