export function sumValues(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Returns a copy of `items` without `item`. */
export function removeItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.filter(candidate => candidate !== item);
}

/** Returns `items` without `item` if it is present, and with `item` appended otherwise. */
export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? removeItem(items, item) : [...items, item];
}

export type MoveOffset = -1 | 1;

/** Returns a copy of `items` with one item moved. `toIndex` is clamped to the array bounds. */
export function moveItem<Item>(items: readonly Item[], fromIndex: number, toIndex: number): Item[] {
  const reorderedItems = [...items];
  const movedItems = reorderedItems.splice(fromIndex, 1);
  reorderedItems.splice(Math.max(toIndex, 0), 0, ...movedItems);
  return reorderedItems;
}

/** Equivalent to Map.groupBy, which Hermes does not implement. */
export function groupItems<Item, Key>(items: readonly Item[], getKey: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}

/** Returns the integers from 0 to `length` - 1. */
export function createRange(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}
