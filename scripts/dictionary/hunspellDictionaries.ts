export interface HunspellDictionary {
  aff: string;
  dic: string;
}

/** American and British English. Both packages are ES modules with top-level await. */
export async function readHunspellDictionaries(): Promise<HunspellDictionary[]> {
  const modules = await Promise.all([import('dictionary-en'), import('dictionary-en-gb')]);
  const decoder = new TextDecoder();
  return modules.map(({ default: { aff, dic } }) => ({
    aff: decoder.decode(aff),
    dic: decoder.decode(dic),
  }));
}
