import { isEquivalentText } from '../utils/textNormalization';
import { TEXT_RULES } from './fields';
import type { Pour } from './pour';

type Attempt = Pick<Pour, 'title'>;
type Source = Pick<Pour, 'id' | 'title' | 'attemptGroupId'>;

const NUMBER_SUFFIX_PATTERN = / [1-9]\d{0,3}$/;

/** A title without a number suffix has the number 1. */
function splitTitle(title: string): { prefix: string; number: number } {
  const suffix = NUMBER_SUFFIX_PATTERN.exec(title)?.[0];
  return { prefix: title.replace(NUMBER_SUFFIX_PATTERN, ''), number: Number(suffix ?? 1) };
}

/** Truncates `baseTitle` so that the result is a valid title. */
function appendNumber(baseTitle: string, number: number): string {
  const suffix = ` ${number}`;
  const codePoints = Array.from(baseTitle).slice(0, TEXT_RULES.title.maxLength - suffix.length);
  return codePoints.join('').trimEnd() + suffix;
}

/** Removes a number suffix only if `attempts` show it to be an attempt number, unlike that of "Studio 54". */
function getBaseTitle(source: Source, attempts: Attempt[]): string {
  const { prefix, number } = splitTitle(source.title);
  const isPrefixShared = attempts.some(
    ({ title }) =>
      title !== source.title &&
      (isEquivalentText(title, prefix) || isEquivalentText(splitTitle(title).prefix, prefix)),
  );
  // Applies when the original has been renamed or deleted.
  const isNumberedRepeat = source.id !== source.attemptGroupId && number <= attempts.length + 1;
  return isPrefixShared || isNumberedRepeat ? prefix : source.title;
}

/** Returns the title of `source` with the next unused number. `attempts` includes `source`. */
export function getRepeatTitle(source: Source, attempts: Attempt[]): string {
  const baseTitle = getBaseTitle(source, attempts);
  const usedNumbers = attempts.flatMap(({ title }) => {
    const { number } = splitTitle(title);
    return isEquivalentText(title, appendNumber(baseTitle, number)) ? number : [];
  });
  return appendNumber(baseTitle, Math.max(1, ...usedNumbers) + 1);
}
