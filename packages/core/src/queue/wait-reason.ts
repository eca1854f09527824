/** Error codes that leave a conversation pending, because they resolve without changing it. */
const WAIT_REASONS = [
  'offline',
  'relay_not_configured',
  'relay_unreachable',
  'relay_busy',
  'engine_loading',
] as const;

const INITIAL_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

export type WaitReason = (typeof WAIT_REASONS)[number];

export function getWaitReason(errorCode: string): WaitReason | undefined {
  return WAIT_REASONS.find((reason) => reason === errorCode);
}

export function getBackoffDelayMs(attemptIndex: number): number {
  return Math.min(INITIAL_RETRY_DELAY_MS * 2 ** attemptIndex, MAX_RETRY_DELAY_MS);
}
