import * as z from 'zod';
import { countCodePoints } from '../utils/textNormalization';

export type TextRule = { isRequired: boolean; maxLength: number };
export type TextErrorCode = 'required' | 'tooLong';

/** Forms and stored-data schemas both apply these rules. */
export const TEXT_RULES = {
  title: { isRequired: true, maxLength: 80 },
  notes: { isRequired: false, maxLength: 5000 },
  techniqueName: { isRequired: true, maxLength: 40 },
  brand: { isRequired: true, maxLength: 60 },
  colorName: { isRequired: true, maxLength: 60 },
  purchaseUrl: { isRequired: false, maxLength: 2048 },
  lineLabel: { isRequired: false, maxLength: 60 },
  lineNotes: { isRequired: false, maxLength: 500 },
  mixName: { isRequired: true, maxLength: 40 },
  tagName: { isRequired: true, maxLength: 30 },
  buyerName: { isRequired: true, maxLength: 80 },
  buyerContact: { isRequired: false, maxLength: 120 },
} satisfies Record<string, TextRule>;

/** Returns null for valid text. Length is the code point count after trimming. */
export function validateText(text: string, rule: TextRule): TextErrorCode | null {
  const trimmedText = text.trim();
  if (trimmedText === '') return rule.isRequired ? 'required' : null;
  // The UTF-16 length is an upper bound of the code point count, and is cheaper to read.
  if (trimmedText.length <= rule.maxLength) return null;
  return countCodePoints(trimmedText) > rule.maxLength ? 'tooLong' : null;
}

export function createTextSchema(rule: TextRule) {
  return z.string().refine(text => validateText(text, rule) === null);
}

export const idSchema = z.string().regex(/^[a-z0-9][a-z0-9-]{0,63}$/);

/** A local calendar day, YYYY-MM-DD. */
export const dateSchema = z.iso.date();

/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.int().nonnegative();
