/** Learned from model-labelled conversations, in which one sentence states each item. */
export const STATEMENT_LABELS = [
  'decision',
  'action',
  'open_question',
  'key_point',
  'definition',
  'quote',
] as const;

/** Learned from recorded meetings, whose annotators marked the sentences that support each item. */
export const MEETING_LABELS = ['meeting_action', 'meeting_extract'] as const;

/**
 * These find decisions in unscripted speech. `meeting_decision` is the annotators' label, and
 * `stated_decision` marks the wording of a decision, whether or not the annotators linked it.
 */
export const DECISION_LABELS = ['meeting_decision', 'stated_decision'] as const;

/** `spontaneous` tells recorded meetings and talks from the model-labelled conversations. */
export const LABELS = [
  ...STATEMENT_LABELS,
  ...MEETING_LABELS,
  ...DECISION_LABELS,
  'spontaneous',
] as const;

/** The network also learns `rejected`, which teaches it to read the reply to a proposal. */
export const NETWORK_LABELS = [...STATEMENT_LABELS, 'meeting_extract', 'rejected'] as const;

export type Label = (typeof LABELS)[number];
export type DecisionLabel = (typeof DECISION_LABELS)[number];
export type TrainingLabel = Label | (typeof NETWORK_LABELS)[number];
