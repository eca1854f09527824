/** The order of the network's outputs. */
export const LABELS = [
  'decision',
  /** A decision, or a firm proposal whatever became of it. */
  'proposal',
  /** An auxiliary target, which depends on the reply to a proposal. */
  'rejected',
  'action',
  'open_question',
  'key_point',
  'definition',
  'quote',
  'topic_start',
  // People linked the sentence to that section of a meeting's minutes.
  'minuted_decision',
  'minuted_action',
  'minuted_extract',
] as const;

export type Label = (typeof LABELS)[number];

/** A statement's worth as a line of notes, from the worst. A reader keeps a `good` one unedited. */
export const GRADES = ['unusable', 'weak', 'good', 'highlight', 'quotable'] as const;

export type Grade = (typeof GRADES)[number];
