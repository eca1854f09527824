import type { AnalyseRequest } from '@saidso/contracts/analyse';

const SEGMENT_DURATION_MS = 10_000;

/** A Wednesday. */
const RECORDING_DATE = '2027-03-03';

export function getSegmentId(index: number) {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

/** Each line becomes a ten-second segment. A line may start with its speaker: "Dana: Hello." */
export function createAnalyseRequest(
  lines: string[],
  overrides: Partial<AnalyseRequest> = {},
): AnalyseRequest {
  const segments = lines.map((line, index) => {
    const [, speaker = null, text = ''] = /^(?:([\p{L}\d ]+): )?(.*)$/su.exec(line) ?? [];
    const startMs = index * SEGMENT_DURATION_MS;
    return {
      id: getSegmentId(index),
      startMs,
      endMs: startMs + SEGMENT_DURATION_MS,
      speaker,
      text,
    };
  });
  return { segments, noteStyle: 'general', recordingDate: RECORDING_DATE, ...overrides };
}
