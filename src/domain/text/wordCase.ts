import upperFirst from 'lodash/upperFirst';

export function isCapitalized(word: string): boolean {
  const firstCharacter = word.charAt(0);
  return firstCharacter !== firstCharacter.toLowerCase();
}

/** True for acronyms and brand names such as `UNESCO`, `NGOs` and `iPhone`. */
export function hasInnerCapital(word: string): boolean {
  const tail = word.slice(1);
  return tail !== tail.toLowerCase();
}

/** Gives `replacement` the capitalisation of `typedWord`, keeping any capitals of its own. */
export function matchCase(replacement: string, typedWord: string): string {
  if (hasInnerCapital(typedWord) && typedWord === typedWord.toUpperCase()) {
    return replacement.toUpperCase();
  }
  return isCapitalized(typedWord) ? upperFirst(replacement) : replacement;
}
