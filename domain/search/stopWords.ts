/** English function words, which are neither indexed nor searched. */
export const STOP_WORDS: ReadonlySet<string> = new Set(
  'a an and are as at be by for from in is it of on or our that the this to we with your'.split(
    ' ',
  ),
);
