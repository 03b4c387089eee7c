import { collapseWhitespace, isEquivalentText, normalizeText } from '../utils/textNormalization';
import type { PourDraft } from './draft';
import { TEXT_RULES, validateText } from './fields';
import { MAX_TAG_COUNT, type Tag, type TagSummary } from './tag';

// The Latin, full-width, ideographic and Arabic commas and semicolons, and a pasted line break.
const TAG_SEPARATOR = /[,，、،;；؛\n]/;
// Excludes a number sign before a digit, as in "study #2".
const HASHTAG_PREFIX = /(?:^|\s)#(?=[^\d\s])/;
const MAX_SUGGESTION_COUNT = 8;

export type TagInput = Pick<PourDraft, 'tags' | 'tagText'>;
export type TagErrorCode = 'tooLong' | 'tooMany';

/** Text that starts with a hashtag is a list of hashtags, in which "#2026" is also one. */
function splitHashtags(text: string): string[] {
  const isHashtagList = text.trimStart().search(HASHTAG_PREFIX) === 0;
  return text.split(isHashtagList ? '#' : HASHTAG_PREFIX);
}

/** Returns the distinct names in `tagText` that are not in `tags`, each in its first spelling. */
function getNewTagNames({ tags, tagText }: TagInput): string[] {
  const usedKeys = new Set(tags.map(tag => normalizeText(tag.name)));
  const names: string[] = [];
  for (const name of tagText.split(TAG_SEPARATOR).flatMap(splitHashtags).map(collapseWhitespace)) {
    const key = normalizeText(name);
    if (key !== '' && !usedKeys.has(key)) names.push(name);
    usedKeys.add(key);
  }
  return names;
}

export function validateTagText(input: TagInput): TagErrorCode | null {
  const names = getNewTagNames(input);
  if (names.some(name => validateText(name, TEXT_RULES.tagName) === 'tooLong')) return 'tooLong';
  return input.tags.length + names.length > MAX_TAG_COUNT ? 'tooMany' : null;
}

/** Moves the names in `tagText` to `tags`, reusing `storedTags`. Invalid text is returned unchanged. */
export function confirmTagText(
  { tags, tagText }: TagInput,
  storedTags: Tag[],
  createId: () => string,
): TagInput {
  if (validateTagText({ tags, tagText })) return { tags, tagText };
  const newTags = getNewTagNames({ tags, tagText }).map(name => {
    const storedTag = storedTags.find(tag => isEquivalentText(tag.name, name));
    return { id: storedTag?.id ?? createId(), name: storedTag?.name ?? name };
  });
  return { tags: [...tags, ...newTags], tagText: '' };
}

/** Like confirmTagText, but the text after the last separator remains unconfirmed. */
export function confirmSeparatedTags(input: TagInput, storedTags: Tag[], createId: () => string): TagInput {
  const segments = input.tagText.split(TAG_SEPARATOR);
  const lastSegment = segments.pop() ?? '';
  const separatedInput = { tags: input.tags, tagText: segments.join(',') };
  if (segments.length === 0 || validateTagText(separatedInput)) return input;
  return { ...confirmTagText(separatedInput, storedTags, createId), tagText: lastSegment.trimStart() };
}

/** Returns the `storedTags` that contain `tagText` and are not in `tags`, most used first. */
export function getTagSuggestions({ tags, tagText }: TagInput, storedTags: TagSummary[]): TagSummary[] {
  const searchKey = normalizeText(tagText).replace(/^#/, '');
  const usedKeys = tags.map(tag => normalizeText(tag.name));
  return storedTags
    .filter(tag => {
      const key = normalizeText(tag.name);
      return key.includes(searchKey) && !usedKeys.includes(key);
    })
    .sort((first, second) => second.pourCount - first.pourCount)
    .slice(0, MAX_SUGGESTION_COUNT);
}
