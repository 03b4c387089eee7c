import { groupItems, moveItem, toggleItem } from './arrays';

describe('moveItem', () => {
  it('moves an item to toIndex', () => {
    expect(moveItem(['a', 'b', 'c'], 0, 2)).toEqual(['b', 'c', 'a']);
  });

  it('clamps a negative toIndex', () => {
    expect(moveItem(['a', 'b', 'c'], 0, -1)).toEqual(['a', 'b', 'c']);
  });
});

describe('toggleItem', () => {
  it('appends an absent item', () => {
    expect(toggleItem([1], 2)).toEqual([1, 2]);
  });

  it('removes a present item', () => {
    expect(toggleItem([1, 2], 1)).toEqual([2]);
  });
});

describe('groupItems', () => {
  it('retains item order within a group', () => {
    expect(groupItems([3, 2, 1], value => value % 2).get(1)).toEqual([3, 1]);
  });
});
