export interface HunspellDictionary {
  aff: string;
  dic: string;
}

/** American and British English. Both packages are ES modules with top-level await. */
export async function readHunspellDictionaries(): Promise<
  [HunspellDictionary, HunspellDictionary]
> {
  const american = await import('dictionary-en');
  const british = await import('dictionary-en-gb');
  return [decodeDictionary(american.default), decodeDictionary(british.default)];
}

function decodeDictionary({ aff, dic }: { aff: Uint8Array; dic: Uint8Array }): HunspellDictionary {
  const decoder = new TextDecoder();
  return { aff: decoder.decode(aff), dic: decoder.decode(dic) };
}
