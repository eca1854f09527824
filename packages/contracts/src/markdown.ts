/** Returns Markdown that displays `text` literally. */
export function escapeMarkdownSyntax(text: string): string {
  return text
    .replace(/[\\`*_[\]<>|~#]|&(?=#?\w+;)/g, '\\$&')
    .replace(/^( *)([-+=])/gm, '$1\\$2')
    .replace(/^( *\d+)([.)])(?=\s|$)/gm, '$1\\$2');
}
