import { rankFilterOptions } from './filterOptions';

const RARE = { id: 'rare', name: 'Été', pourCount: 1 };
const UNUSED = { id: 'unused', name: 'gift', pourCount: 0 };
const COMMON = { id: 'common', name: 'ocean', pourCount: 5 };

describe('rankFilterOptions', () => {
  it('orders options by descending pour count', () => {
    expect(rankFilterOptions([RARE, COMMON], [])).toEqual([COMMON, RARE]);
  });

  it('omits an unused option', () => {
    expect(rankFilterOptions([UNUSED, COMMON], [])).toEqual([COMMON]);
  });

  it('retains an unused option that is selected', () => {
    expect(rankFilterOptions([UNUSED], [UNUSED.id])).toEqual([UNUSED]);
  });
});
