const MAX_SHARED_LENGTH = 9;

/**
 * Halves the size of a sorted list. Each word starts with one digit, the number of letters that it
 * shares with the word before: `teach`, `teacher` and `team` become `0teach,5er,3m`.
 */
export function encodeSortedWords(words: readonly string[]): string {
  return words
    .map((word, wordIndex) => {
      const previousWord = words[wordIndex - 1] ?? '';
      let sharedLength = Math.min(word.length, MAX_SHARED_LENGTH);
      while (!previousWord.startsWith(word.slice(0, sharedLength))) {
        sharedLength--;
      }
      return `${sharedLength}${word.slice(sharedLength)}`;
    })
    .join(',');
}

export function decodeSortedWords(encodedWords: string): string[] {
  let word = '';
  return encodedWords.split(',').map((encodedWord) => {
    word = word.slice(0, Number(encodedWord[0])) + encodedWord.slice(1);
    return word;
  });
}
