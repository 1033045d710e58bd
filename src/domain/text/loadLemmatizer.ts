/** Each function returns its argument when it finds no other base form. */
type Lemmatizer = Record<'noun' | 'verb' | 'adjective', (word: string) => string>;

/** The package's WordNet tables are large, so they are evaluated at the first call. */
export function loadLemmatizer(): Lemmatizer {
  return require('wink-lemmatizer');
}
