/** Whether at most one insertion, deletion, substitution or transposition makes the words equal. */
export function isWithinOneEdit(word: string, otherWord: string): boolean {
  let index = 0;
  while (index < word.length && word[index] === otherWord[index]) index += 1;
  const rest = word.slice(index);
  const otherRest = otherWord.slice(index);
  return (
    rest.slice(1) === otherRest.slice(1) ||
    rest.slice(1) === otherRest ||
    rest === otherRest.slice(1) ||
    rest.charAt(1) + rest.charAt(0) + rest.slice(2) === otherRest
  );
}
