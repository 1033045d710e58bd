export function isCapitalized(word: string): boolean {
  const firstCharacter = word.charAt(0);
  return firstCharacter !== firstCharacter.toLowerCase();
}
