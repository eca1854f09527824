import { utf8ToBytes } from '@noble/hashes/utils.js';
import type { ByteSource } from '@saidso/core/files/byte-source';

import { hasBytesAt, readUpTo } from './byte-ranges';

// The page header of RFC 3533, section 6.
const CAPTURE_PATTERN = utf8ToBytes('OggS');
const FLAGS_OFFSET = 5;
const FIRST_PAGE_FLAG = 0x02;
const LAST_PAGE_FLAG = 0x04;
const SEGMENT_TABLE_OFFSET = 27;
const MAX_HEADER_BYTES = SEGMENT_TABLE_OFFSET + 255;

interface OggStructure {
  isSingleStream: boolean;
  isTruncated: boolean;
}

/** mediabunny stops without an error at a damaged page, and at the end of a chained stream. */
export async function scanOggPages(source: ByteSource): Promise<OggStructure> {
  let isSingleStream = true;
  let flags = 0;
  let offset = 0;
  while (offset < source.sizeBytes) {
    const header = await readUpTo(source, offset, MAX_HEADER_BYTES);
    if (!hasBytesAt(header, 0, CAPTURE_PATTERN.subarray(0, header.length))) {
      return { isSingleStream: false, isTruncated: false };
    }
    flags = header[FLAGS_OFFSET] ?? 0;
    if (offset > 0 && flags & FIRST_PAGE_FLAG) isSingleStream = false;
    const headerBytes = SEGMENT_TABLE_OFFSET + (header[SEGMENT_TABLE_OFFSET - 1] ?? 0);
    const segmentSizes = header.subarray(SEGMENT_TABLE_OFFSET, headerBytes);
    offset += segmentSizes.reduce((sum, size) => sum + size, headerBytes);
  }
  return { isSingleStream, isTruncated: offset > source.sizeBytes || !(flags & LAST_PAGE_FLAG) };
}
