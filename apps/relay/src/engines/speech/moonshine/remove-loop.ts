/** Removes the periodic tail of a sequence that the decoder looped on, keeping one period. */
export function removeLoop(tokens: number[]): number[] {
  let end = tokens.length;
  for (let period = 1; period <= tokens.length / 2; period++) {
    let repeatStart = tokens.length;
    while (repeatStart > period && tokens[repeatStart - 1] === tokens[repeatStart - 1 - period]) {
      repeatStart--;
    }
    if (tokens.length - repeatStart >= period) end = Math.min(end, repeatStart);
  }
  return tokens.slice(0, end);
}
