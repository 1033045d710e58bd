/** Splits a word list that is written as one whitespace-separated string. */
export function splitWordList(wordList: string): string[] {
  return wordList.trim().split(/\s+/);
}
