import { isDarkColor } from './colorContrast';

describe('isDarkColor', () => {
  it.each(['#1E1C1B', '#0E2F7A', '#A31F5E'])('returns true for %s', hex => {
    expect(isDarkColor(hex)).toBe(true);
  });

  it.each(['#F7F7F2', '#22B2AC', '#00C800', '#FF00FF'])('returns false for %s', hex => {
    expect(isDarkColor(hex)).toBe(false);
  });
});
