import { groupItems } from './arrays';

/**
 * Maps items of `targets` to distinct items of `sources` with an equal key. Each function in `keySelectors`
 * is one pass over the items that are still unpaired, so the strictest key comes first.
 */
export function pairItems<Item>(
  sources: readonly Item[],
  targets: readonly Item[],
  keySelectors: ((item: Item) => string)[],
): Map<Item, Item> {
  const sourcesByTarget = new Map<Item, Item>();
  const unpairedSources = new Set(sources);
  for (const getKey of keySelectors) {
    const sourcesByKey = groupItems([...unpairedSources], getKey);
    for (const target of targets.filter(item => !sourcesByTarget.has(item))) {
      const source = sourcesByKey.get(getKey(target))?.shift();
      if (source === undefined) continue;
      sourcesByTarget.set(target, source);
      unpairedSources.delete(source);
    }
  }
  return sourcesByTarget;
}
