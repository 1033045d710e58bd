import { loadLemmatizer } from './loadLemmatizer';
import { splitWordList } from './splitWordList';

/** These look like inflections of other words (`specie`, `even`, `grind`) and seldom are. */
const BASE_FORMS = new Set(
  splitWordList(`
    alas clothes corps crossroads data economics electronics ethics genetics goods headquarters jeans
    mechanics media outskirts physics politics premises species stairs statistics surroundings
    graffiti pants trivia trousers
    according advertising amazing boring charming clothing engineering evening exciting fascinating
    interesting marketing outgoing outstanding shopping wedding willing
    complicated crowded detailed disabled interested sophisticated tired
    bit dive feed ground rent stove wound
    broker buffer butcher dryer flatter flyer further gamer gardener hinder later outer stranger
  `),
);

/** Plurals that the lemmatiser would resolve to a verb. */
const LEMMAS_BY_WORD = new Map([
  ['halves', 'half'],
  ['programmes', 'programme'],
  ['shelves', 'shelf'],
  ['thieves', 'thief'],
  ['wives', 'wife'],
]);

/** The word after one of these is not a verb: "the building", "their lives". */
const DETERMINERS = new Set(splitWordList('a an the my your his its our their every many'));

/** Such a verb doubles its last letter (`hopping`), so `hoping` is not one of its forms. */
const SHORT_VERB_PATTERN = /^[^aeiou]+[aeiou][^aeiouwxy]$/;
const TAKES_ES_PATTERN = /([osxz]|ch|sh)$/;

/** Returns the base form of a normalised word. `previousWord` helps to tell a noun from a verb. */
export function getLemma(word: string, previousWord = ''): string {
  if (BASE_FORMS.has(word) || word.endsWith('ss')) {
    return word;
  }
  const { noun, adjective } = loadLemmatizer();
  // The verb rules also handle regular plurals best: the noun rules turn `masses` into `masse`.
  const isRegularPlural = word.endsWith('s') && !word.endsWith('ves');
  const skipsVerbRules = DETERMINERS.has(previousWord) && !isRegularPlural;
  const lemmas = [skipsVerbRules ? word : getVerbLemma(word), noun(word), adjective(word)];
  return LEMMAS_BY_WORD.get(word) ?? lemmas.find((lemma) => lemma !== word) ?? word;
}

/** Restores the final `e` that the lemmatiser drops when the rest is a verb too: `hate`, `hat`. */
function getVerbLemma(word: string): string {
  const lemma = loadLemmatizer().verb(word);
  const hasLostFinalE =
    (SHORT_VERB_PATTERN.test(lemma) && [`${lemma}ed`, `${lemma}ing`].includes(word)) ||
    (!TAKES_ES_PATTERN.test(lemma) && word === `${lemma}es`);
  return hasLostFinalE ? `${lemma}e` : lemma;
}
