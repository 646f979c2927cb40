import { splitSearchTerms } from "../search/fold-text";

/** Returns a function that keeps the items whose text has a word starting with each query term. */
export function createPrefixFilter<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
): (query: string) => Item[] {
  const keys = items.map((item) => ` ${splitSearchTerms(getText(item)).join(" ")}`);
  return (query) => {
    const prefixes = splitSearchTerms(query).map((term) => ` ${term}`);
    return items.filter((_, index) => prefixes.every((prefix) => keys[index]!.includes(prefix)));
  };
}
