export type Operation =
  | { kind: 'shorten' | 'lengthen' }
  | { kind: 'focus' | 'exclude'; topic: string };

const COURTESY_PATTERN =
  /\b(?:please|(?:can|could|would) you|(?:make|keep) (?:it|this|the brief)|a (?:little )?bit|a little|a lot|even|slightly|much(?= \w)|now|also|thanks)\b/g;

const OBJECT = '(?: (?:it|this|the brief))?';
const SHORTEN_PATTERN = new RegExp(
  `^(?:short(?:er)?|brief(?:er)?|tighter|(?:be )?(?:more )?(?:concise|succinct)|less(?: details?| text)?|fewer (?:points|words)|(?:it's |it is )?too long|(?:shorten|trim|condense|tighten|summari[sz]e|cut)${OBJECT}(?: down| up)?)$`,
);
const LENGTHEN_PATTERN = new RegExp(
  `^(?:longer|(?:add |give me |in )?more(?: details?| detailed| points| context)?|(?:it's |it is )?too short|(?:lengthen|expand|elaborate)${OBJECT}|go deeper)$`,
);
const FOCUS_PATTERN =
  /^(?:(?:focus|concentrate)(?: more| only| it)? on|(?:add |tell me |say )?more(?: details?)? (?:on|about)|expand on|emphasi[sz]e|prioriti[sz]e) (.+)$/;
const EXCLUDE_PATTERN =
  /^(?:(?:leave|take|cut) out|remove|drop|omit|skip|exclude|without|nothing (?:on|about)|(?:don't|do not) (?:mention|include)) (.+)$|^(?:leave|take) (.+) out$/;
const TOPIC_PATTERN = /^(?:the )?\S+(?: (?!it$)\S+)?$/;
const TOPIC_FRAME_PATTERN =
  /^(?:(?:the (?:part|bit|stuff|points?)|anything|everything) (?:about|on) )|(?: (?:section|part|stuff|details|points))$/g;

function parseClause(clause: string): Operation | undefined {
  if (SHORTEN_PATTERN.test(clause)) return { kind: 'shorten' };
  if (LENGTHEN_PATTERN.test(clause)) return { kind: 'lengthen' };
  const focusMatch = FOCUS_PATTERN.exec(clause);
  const match = focusMatch ?? EXCLUDE_PATTERN.exec(clause);
  const topic = (match?.[1] ?? match?.[2])?.replace(TOPIC_FRAME_PATTERN, '');
  return topic ? { kind: focusMatch ? 'focus' : 'exclude', topic } : undefined;
}

/** In "focus on pricing and data security", the second clause is a further topic. */
function parseFurtherTopic(clause: string, previous: Operation | undefined): Operation | undefined {
  const isTopic = TOPIC_PATTERN.test(clause) && !clause.match(COURTESY_PATTERN);
  return isTopic && previous && 'topic' in previous ? { ...previous, topic: clause } : undefined;
}

/**
 * Parses the English instructions that the built-in engine can carry out. Returns `undefined` if
 * any clause is something else, so that an instruction is never followed in part.
 */
export function parseInstruction(instruction: string): Operation[] | undefined {
  const operations: Operation[] = [];
  const rawClauses = instruction
    .toLowerCase()
    .replaceAll('’', "'")
    .split(/,(?!\d{3})|[;!?]|\.(?!\S)|\b(?:and|but|then|or)\b/);
  for (const rawClause of rawClauses) {
    const clause = rawClause.replace(COURTESY_PATTERN, '').replace(/\s+/g, ' ').trim();
    if (clause === '') continue;
    const operation = parseClause(clause) ?? parseFurtherTopic(rawClause.trim(), operations.at(-1));
    if (!operation) return undefined;
    operations.push(operation);
  }
  return operations.length > 0 ? operations : undefined;
}

export function hasOperation(
  operations: Operation[] | undefined,
  kind: Operation['kind'],
): boolean {
  return operations?.some((operation) => operation.kind === kind) ?? false;
}

export function listTopics(operations: Operation[], kind: 'focus' | 'exclude'): string[] {
  return operations.flatMap((operation) => (operation.kind === kind ? [operation.topic] : []));
}
