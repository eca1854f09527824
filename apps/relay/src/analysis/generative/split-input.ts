import { collapseWhitespace } from '@saidso/contracts/plain-text';

import { estimateTokenCount } from '../../engines/language-model';
import type { Segment } from '../drafter';

/** Up to 400 characters, ending at a space where there is one. */
const LINE_TEXT_PATTERN = /\S.{0,399}(?= |$)|.{1,400}/gu;
const MAX_SPEAKER_LENGTH = 80;

/** Formats segments as `[index] speaker: text`. A long segment gives several lines with one index. */
export function formatTranscriptLines(segments: readonly Segment[]): string[] {
  return segments.flatMap(({ speaker, text }, index) => {
    // Without line breaks, spoken text cannot pose as another speaker's line.
    const label = speaker ? `${collapseWhitespace(speaker).slice(0, MAX_SPEAKER_LENGTH)}: ` : '';
    const lineTexts = collapseWhitespace(text).match(LINE_TEXT_PATTERN) ?? [];
    return lineTexts.map((lineText) => `[${index}] ${label}${lineText}`);
  });
}

export function includesSegment(lines: readonly string[], segmentIndex: number): boolean {
  return lines.some((line) => line.startsWith(`[${segmentIndex}] `));
}

export function countLineTokens(lines: readonly string[]): number {
  return lines.reduce((sum, line) => sum + estimateTokenCount(`${line}\n`), 0);
}

/**
 * Groups consecutive lines into parts of at most `maxTokens`. Each part starts with the last
 * `overlapLineCount` lines of the one before, if they take no more than half of it.
 */
export function splitIntoParts(
  lines: readonly string[],
  maxTokens: number,
  overlapLineCount: number,
): string[][] {
  const parts: string[][] = [];
  let part: string[] = [];
  for (const line of lines) {
    if (part.length > 0 && countLineTokens([...part, line]) > maxTokens) {
      parts.push(part);
      const overlap = part.slice(Math.max(0, part.length - overlapLineCount));
      part = countLineTokens([...overlap, line]) <= maxTokens / 2 ? overlap : [];
    }
    part.push(line);
  }
  return part.length > 0 ? [...parts, part] : parts;
}
