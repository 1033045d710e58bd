export function VocabularyScreen(): null {
  return null;
}
