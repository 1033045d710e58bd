type Lemmatizer = Record<'noun' | 'verb' | 'adjective', (word: string) => string>;

export function getLemma(word: string): string {
  // The lemmatiser's WordNet tables are large, so they are evaluated on first use.
  const lemmatizer: Lemmatizer = require('wink-lemmatizer');
  return [lemmatizer.verb(word), lemmatizer.noun(word)].find((lemma) => lemma !== word) ?? word;
}
