import { tagTokens, type Token } from '../../text/tag-tokens';

const CLAUSE_SEPARATOR_PATTERN =
  /[,;] | (?=(?:so|but|because|since|which|when|once|if|and (?:I|we|you|they|he|she|it))\b)/i;
const TASK_MARKER_PATTERN =
  /'ll\b|\b(?:will|shall|should|must|can|could|would|please|needs?|let|when|forget|(?:going|got|ha(?:ve|s)|is|are|'m) to)\b(?!')/i;
const STATE_PATTERN =
  /n't\b|\b(?:was|were)\b|(?:'m|'re|'s|\b(?:am|is|are)) (?:not|off|away|out|closed|shut|busy)\b/i;
const SUBJECT_PRONOUNS = new Set(['i', 'we', 'they', 'he', 'she']);

function isPastVerb({ tag, lemma, normal }: Token): boolean {
  return tag === 'VERB' && lemma !== normal && !/(?:ing|s|^got)$/.test(normal);
}

/** Reads the last subject, since a relative clause has no separator: "send the file we discussed". */
function endsInPastTense(clause: string): boolean {
  const tokens = tagTokens(clause);
  const subjectIndex = tokens.findLastIndex(({ normal }) => SUBJECT_PRONOUNS.has(normal));
  const verb = subjectIndex === -1 ? undefined : tokens[subjectIndex + 1];
  return verb !== undefined && isPastVerb(verb);
}

/** Whether the last clause of English `text` is no task but its background: "we met", "I'm away". */
export function endsInCircumstance(text: string): boolean {
  const clause = text.split(CLAUSE_SEPARATOR_PATTERN).at(-1) ?? '';
  return (
    endsInPastTense(clause) || (STATE_PATTERN.test(clause) && !TASK_MARKER_PATTERN.test(clause))
  );
}
