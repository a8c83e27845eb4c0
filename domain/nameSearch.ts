const MINIMUM_PREFIX_LENGTH = 2;
const MAXIMUM_PREFIX_LENGTH = 15;

/** The words of a name or of a search, in the form that `getNameKeys` stores. */
export function getNameWords(text: string): string[] {
  return text
    .toLowerCase()
    .replaceAll('ё', 'е')
    .split(/[^a-zà-öø-ÿа-яѐ-ӿ]+/)
    .filter((word) => word.length >= MINIMUM_PREFIX_LENGTH)
    .map((word) => word.slice(0, MAXIMUM_PREFIX_LENGTH));
}

/** Every prefix of every word of `name`, so that an `array-contains` query finds a partly typed name. */
export function getNameKeys(name: string): string[] {
  const prefixes = getNameWords(name).flatMap((word) =>
    Array.from({ length: word.length - MINIMUM_PREFIX_LENGTH + 1 }, (_, index) =>
      word.slice(0, MINIMUM_PREFIX_LENGTH + index),
    ),
  );
  return [...new Set(prefixes)];
}
