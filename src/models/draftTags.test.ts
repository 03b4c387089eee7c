import { buildTag } from '../../dev/testing/builders';
import { createRange } from '../utils/arrays';
import { confirmSeparatedTags, confirmTagText, getTagSuggestions, validateTagText } from './draftTags';

const createId = () => 'new';
const getNames = tags => tags.map(tag => tag.name);
const buildTags = tagCount => createRange(tagCount).map(() => buildTag());

describe('validateTagText', () => {
  it.each([
    [30, null],
    [31, 'tooLong'],
  ])('validates a name of %i code points as %s', (length, expectedCode) => {
    expect(validateTagText({ tags: [], tagText: '🌊'.repeat(length) })).toBe(expectedCode);
  });

  it.each([
    [29, null],
    [30, 'tooMany'],
  ])('validates a new name after %i tags as %s', (tagCount, expectedCode) => {
    expect(validateTagText({ tags: buildTags(tagCount), tagText: 'ocean' })).toBe(expectedCode);
  });
});

describe('confirmTagText', () => {
  it('retains the first spelling of a repeated name', () => {
    expect(getNames(confirmTagText({ tags: [], tagText: 'Ocean, ocean' }, [], createId).tags)).toEqual([
      'Ocean',
    ]);
  });

  it('does not add a tag that the pour already has', () => {
    const tags = [buildTag({ name: 'Ocean' })];
    expect(confirmTagText({ tags, tagText: 'ocean' }, [], createId)).toEqual({ tags, tagText: '' });
  });

  it('uses the id and spelling of a stored tag', () => {
    const storedTag = buildTag({ name: 'Été' });
    expect(confirmTagText({ tags: [], tagText: ' ete ' }, [storedTag], createId).tags).toEqual([storedTag]);
  });

  it.each([
    ['#ocean #blue, Ocean, #ocean, ocean; gift', ['ocean', 'blue', 'gift']],
    ['#ocean#blue #2026', ['ocean', 'blue', '2026']],
    ['study #2 #blue', ['study #2', 'blue']],
  ])('splits %j', (tagText, expectedNames) => {
    expect(getNames(confirmTagText({ tags: [], tagText }, [], createId).tags)).toEqual(expectedNames);
  });

  it.each(['study #2', 'study # 2', '#1 seller', 'C# minor'])('retains %j as one name', tagText => {
    expect(getNames(confirmTagText({ tags: [], tagText }, [], createId).tags)).toEqual([tagText]);
  });

  it('ignores blank names', () => {
    expect(confirmTagText({ tags: [], tagText: ' , ' }, [], createId)).toEqual({ tags: [], tagText: '' });
  });

  it('does not truncate a name that is too long', () => {
    const input = { tags: [], tagText: 'a'.repeat(31) };
    expect(confirmTagText(input, [], createId)).toEqual(input);
  });
});

describe('confirmSeparatedTags', () => {
  it.each(['ocean, gold, met', 'ocean\ngold\nmet', 'ocean，gold、met', 'ocean; gold；met'])(
    'confirms all but the last name in %j',
    tagText => {
      expect(confirmSeparatedTags({ tags: [], tagText }, [], createId)).toMatchObject({
        tags: [{ name: 'ocean' }, { name: 'gold' }],
        tagText: 'met',
      });
    },
  );

  it.each([
    ['has no separator', 'deep '],
    ['contains a name that is too long', `${'a'.repeat(31)}, gold`],
  ])('retains text that %s', (_description, tagText) => {
    expect(confirmSeparatedTags({ tags: [], tagText }, [], createId)).toEqual({ tags: [], tagText });
  });
});

describe('getTagSuggestions', () => {
  const storedTags = ['Métallic', 'ocean', 'comet'].map((name, pourCount) => ({
    ...buildTag({ name }),
    pourCount,
  }));

  it('returns the matching tags, most used first', () => {
    expect(getNames(getTagSuggestions({ tags: [], tagText: 'MET' }, storedTags))).toEqual([
      'comet',
      'Métallic',
    ]);
  });

  it('matches a hashtag by its name', () => {
    expect(getNames(getTagSuggestions({ tags: [], tagText: '#oce' }, storedTags))).toEqual(['ocean']);
  });

  it('omits the tags of the pour', () => {
    expect(getTagSuggestions({ tags: [buildTag({ name: 'Ocean' })], tagText: 'oce' }, storedTags)).toEqual(
      [],
    );
  });
});
