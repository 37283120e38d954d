/** True if swapping two adjacent letters of `word` gives `candidate`. */
export function isTransposition(word: string, candidate: string): boolean {
  const index = [...word].findIndex((letter, position) => letter !== candidate[position]);
  const swappedLetters = word.charAt(index + 1) + word.charAt(index);
  return word.slice(0, index) + swappedLetters + word.slice(index + 2) === candidate;
}
