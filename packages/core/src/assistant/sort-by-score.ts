/** Sorts by descending score, computing each score once. Equal scores keep their order. */
export function sortByScore<Item>(
  items: readonly Item[],
  getScore: (item: Item, index: number) => number,
): Item[] {
  return items
    .map((item, index) => ({ item, index, score: getScore(item, index) }))
    .sort((left, right) => right.score - left.score || left.index - right.index)
    .map(({ item }) => item);
}
