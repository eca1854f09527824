export const MEETING = [
  'Ana: We decided to move the launch to March 14th.',
  "Ben: I'll send the budget by Friday.",
  'Ana: Should we also hire an agency?',
  "Ben: No, we can't afford that.",
];

export function createInsight(evidence: string, overrides = {}) {
  return {
    segmentIndex: 0,
    evidence,
    text: evidence,
    kind: 'decision',
    owner: null,
    deadline: null,
    isCertain: true,
    ...overrides,
  };
}

export function createPartReply(insights: object[]) {
  return { insights, keyPoints: [], summary: 'Part summary.', title: 'Part title' };
}
