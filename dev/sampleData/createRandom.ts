import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';
import { createRange } from '../../src/utils/arrays';

export type Random = ReturnType<typeof createRandom>;

const UUID_GROUP_LENGTHS = [8, 4, 4, 4, 12];

function getItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) throw new Error(`Index out of range: index=${index}, length=${items.length}`);
  return item;
}

/** Equal seeds give equal sequences. */
export function createRandom(seed: number) {
  const generator = mersenne(seed);

  /** Both bounds are inclusive. */
  function generateInteger(min: number, max: number): number {
    return uniformInt(generator, min, max);
  }

  function generateBoolean(probability: number): boolean {
    return uniformFloat64(generator) < probability;
  }

  function generateId(): string {
    return UUID_GROUP_LENGTHS.map(length =>
      generateInteger(0, 16 ** length - 1)
        .toString(16)
        .padStart(length, '0'),
    ).join('-');
  }

  function selectItem<Item>(items: readonly Item[]): Item {
    return getItem(items, generateInteger(0, items.length - 1));
  }

  /** Half of the results come from the first eighth of `items`. */
  function selectSkewedItem<Item>(items: readonly Item[]): Item {
    return getItem(items, Math.floor(uniformFloat64(generator) ** 3 * items.length));
  }

  /** Returns at most `maxCount` distinct items. */
  function selectSkewedItems<Item>(items: readonly Item[], maxCount: number): Item[] {
    return [...new Set(createRange(maxCount).map(() => selectSkewedItem(items)))];
  }

  return { generateInteger, generateBoolean, generateId, selectItem, selectSkewedItem, selectSkewedItems };
}
