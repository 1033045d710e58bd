/** The licences of the word list require this notice. See dictionaryNotices.generated.txt. */
export const DICTIONARY_CREDIT =
  'The dictionary uses SCOWL, copyright 2000–2018 by Kevin Atkinson and its contributors, and WordNet, copyright 2006 by Princeton University. All rights reserved. Both are used under their licences and are provided “as is”, without warranty.';
