import {
  formatNumberInput,
  MAX_QUANTITY_DECIMAL_COUNT,
  parseOptionalQuantity,
  parseQuantity,
  type DecimalSeparator,
} from '../utils/numberParsing';
import { roundDecimal } from '../utils/rounding';
import { collapseWhitespace } from '../utils/textNormalization';
import { TEXT_RULES, validateText } from './fields';
import { isPerCupLine, MAX_AMOUNT, type AmountUnit, type RecipeLine } from './recipe';

const METRIC_STEP = 5;

/** A recipe line while it is being edited: text is as typed. */
export type LineInput = {
  label: string;
  amount: string;
  amountUnit: AmountUnit;
  ratioParts: string;
  notes: string;
  isPerCup: boolean;
  isAsNeeded: boolean;
};

export function createLineInput(line: RecipeLine, decimalSeparator: DecimalSeparator): LineInput {
  return {
    label: line.kind === 'paint' ? '' : line.label,
    amount: formatNumberInput(line.amount ?? 1, decimalSeparator),
    amountUnit: line.amountUnit,
    ratioParts: formatNumberInput(line.ratioParts, decimalSeparator),
    notes: line.notes,
    isPerCup: isPerCupLine(line),
    isAsNeeded: line.amount === null,
  };
}

export function hasRatioField(input: LineInput): boolean {
  return input.amountUnit !== 'parts' && !input.isAsNeeded;
}

/** Returns `line` with the values of `input`, or null if a visible field is invalid. */
export function parseLineInput(
  line: RecipeLine,
  input: LineInput,
  decimalSeparator: DecimalSeparator,
): RecipeLine | null {
  const amount = parseQuantity(input.amount, decimalSeparator, MAX_AMOUNT);
  const ratioText = hasRatioField(input) ? input.ratioParts : '';
  const ratioParts = parseOptionalQuantity(ratioText, decimalSeparator, MAX_AMOUNT);
  const textErrorCode =
    validateText(input.label, TEXT_RULES.lineLabel) ?? validateText(input.notes, TEXT_RULES.lineNotes);
  if (textErrorCode || !ratioParts.isValid) return null;

  const values = { amountUnit: input.amountUnit, ratioParts: ratioParts.value, notes: input.notes.trim() };
  if (line.kind === 'paint') return amount.isValid ? { ...line, ...values, amount: amount.value } : null;

  const labeledLine = {
    ...line,
    ...values,
    label: collapseWhitespace(input.label),
    isPerCup: input.isPerCup && line.mixId === null,
  };
  if (input.isAsNeeded) return { ...labeledLine, amount: null };
  return amount.isValid ? { ...labeledLine, amount: amount.value } : null;
}

/** Steps g and ml to the next multiple of METRIC_STEP, and other units by 1. Returns null if out of range. */
export function stepAmount(amount: number, amountUnit: AmountUnit, direction: -1 | 1): number | null {
  const roundStepCount = direction === 1 ? Math.floor : Math.ceil;
  const steppedAmount =
    amountUnit === 'g' || amountUnit === 'ml'
      ? (roundStepCount(amount / METRIC_STEP) + direction) * METRIC_STEP
      : roundDecimal(amount + direction, MAX_QUANTITY_DECIMAL_COUNT);
  return steppedAmount > 0 && steppedAmount <= MAX_AMOUNT ? steppedAmount : null;
}
