/** Returns the fraction of `items` that satisfy `predicate`, or 0 if there are none. */
export function getFraction<Item>(items: readonly Item[], predicate: (item: Item) => boolean): number {
  return items.length === 0 ? 0 : items.filter(predicate).length / items.length;
}

/** Returns the first item of the key with the highest total weight, or undefined if `items` is empty. */
export function findMode<Item>(
  items: readonly Item[],
  getKey: (item: Item) => unknown,
  getWeight: (item: Item) => number = () => 1,
): Item | undefined {
  const totals = new Map<unknown, { item: Item; weight: number }>();
  let mode: { item: Item; weight: number } | undefined;
  for (const item of items) {
    const key = getKey(item);
    const total = totals.get(key) ?? { item, weight: 0 };
    total.weight += getWeight(item);
    totals.set(key, total);
    if (!mode || total.weight > mode.weight) mode = total;
  }
  return mode?.item;
}

/** Returns the value below which `fraction` of `values` lie, or 0 if there are none. */
export function getQuantile(values: readonly number[], fraction: number): number {
  return [...values].sort((first, second) => first - second)[Math.floor(values.length * fraction)] ?? 0;
}
