export const FUNCTION_WORDS =
  `a about after again all also am an and any are as at be because been before
being both but by can cannot could did do does doing each even for from get got had has have having
he her here hers him his how i if in into is it its just let me might more most much must my no nor
not now of off on one only or other our ours out over own same shall she should so some something
such than that the their theirs them then there these they thing things this those through to too up
us very was we were what when where which while who whom whose why will with would you your yours`.split(
    /\s+/,
  );

export const NEGATED_AUXILIARIES =
  `ain't aren't can't couldn't didn't doesn't don't hadn't hasn't haven't
isn't shouldn't wasn't weren't won't wouldn't`.split(/\s+/);

export const SPOKEN_FILLERS =
  `actually ah alright basically eh er erm gonna gotta guess hm hmm huh kay kind
kinda know like maybe mean mhm mm nope oh ok okay really right sort think uh um wanna well yeah yep
yes yup`.split(/\s+/);

/** Turns "we'll" into "we", and "Ana's" into "Ana". Negations stay whole. */
export function removeClitics(text: string): string {
  return text.replace(/['’](?:d|ll|m|re|s|ve)\b/g, '');
}
