import { getRepeatTitle } from './repeatTitle';

/** The first of `titles` is the original pour. */
function getTitle(titles, sourceIndex) {
  const attempts = titles.map((title, index) => ({ id: `pour-${index}`, attemptGroupId: 'pour-0', title }));
  return getRepeatTitle(attempts[sourceIndex], attempts);
}

it.each([
  ['numbers the first repeat 2', ['Blue Bloom'], 0, 'Blue Bloom 2'],
  ['numbers the second repeat 3', ['Blue Bloom', 'Blue Bloom 2'], 0, 'Blue Bloom 3'],
  ['replaces the number of a repeat', ['Blue Bloom', 'Blue Bloom 2'], 1, 'Blue Bloom 3'],
  ['follows the highest number', ['Blue Bloom', 'blue bloom 7'], 0, 'Blue Bloom 8'],
  ['retains a number that is part of the title', ['Studio 54'], 0, 'Studio 54 2'],
  ['retains that number when repeats exist', ['Studio 54', 'Studio 54 2'], 0, 'Studio 54 3'],
  ['replaces only the last number', ['Studio 54', 'Studio 54 2'], 1, 'Studio 54 3'],
  ['retains the number in the title of a renamed repeat', ['Glacier', 'Studio 54'], 1, 'Studio 54 2'],
  ['continues after the original is renamed', ['Glacier', 'Blue Bloom 2'], 1, 'Blue Bloom 3'],
  ['continues a series that the user numbered', ['Study 1', 'Study 2'], 0, 'Study 3'],
])('%s', (_behavior, titles, sourceIndex, expectedTitle) => {
  expect(getTitle(titles, sourceIndex)).toBe(expectedTitle);
});

it('truncates to 80 code points', () => {
  expect(getTitle(['🌊'.repeat(80)], 0)).toBe(`${'🌊'.repeat(78)} 2`);
});

it.each([0, 1])('counts a truncated repeat when repeating attempt %d', sourceIndex => {
  expect(getTitle(['a'.repeat(80), `${'a'.repeat(78)} 2`], sourceIndex)).toBe(`${'a'.repeat(78)} 3`);
});
