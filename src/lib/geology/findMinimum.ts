/** Returns the first item with the lowest score, or undefined when `items` is empty. */
export function findMinimum<Item>(
  items: Item[],
  computeScore: (item: Item) => number,
): Item | undefined {
  let minimum: { item: Item; score: number } | undefined;
  for (const item of items) {
    const score = computeScore(item);
    if (!minimum || score < minimum.score) minimum = { item, score };
  }
  return minimum?.item;
}
