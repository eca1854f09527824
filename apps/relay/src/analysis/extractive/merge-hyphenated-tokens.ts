import type { Token } from '../../text/tag-tokens';

/** The tagger splits "low-level" into three tokens, none of which means the word. */
export function mergeHyphenatedTokens(tokens: readonly Token[], text: string): Token[] {
  const mergedTokens: Token[] = [];
  for (const token of tokens) {
    const [first, hyphen] = mergedTokens.slice(-2);
    if (first && hyphen?.text === '-' && text.includes(`${first.text}-${token.text}`)) {
      mergedTokens.splice(-2, 2, {
        text: `${first.text}-${token.text}`,
        normal: `${first.normal}-${token.normal}`,
        lemma: `${first.normal}-${token.lemma}`,
        tag: token.tag === 'NOUN' || token.tag === 'PROPN' ? token.tag : 'ADJ',
      });
    } else {
      mergedTokens.push(token);
    }
  }
  return mergedTokens;
}
