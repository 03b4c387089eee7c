import { unparse } from 'papaparse';
import { createRange } from './arrays';
import { formatNumberInput, type NumberLocale } from './numberParsing';

/** A string is user text. `verbatim` is a generated date or id, which is written without escaping. */
export type CsvCell = string | number | null | { verbatim: string };

/** Without it, Excel decodes the file with the system code page. */
const BYTE_ORDER_MARK = '\ufeff';

/** Matches the start of a formula or an error value, and the text marker itself. */
const SPECIAL_PREFIX = /^\s*[=+\-@#'＝＋－＠]|^[\t\r]/;
const BOOLEAN_VALUE =
  /^\s*(true|false|wahr|falsch|vrai|faux|verdadero|verdadeiro|vero|falso|waar|onwaar)\s*$/i;
const NUMERIC_CHARACTERS = /[\s\d.,:/()%$€£¥+-]+/;

/** Words of this length occur in numbers and times, as in "1e3", "5 pm" and "20 kr". */
const MAX_AFFIX_LENGTH = 2;

function getMonthNames(languageTag: string): string[] {
  const monthFormat = new Intl.DateTimeFormat(languageTag, { month: 'long' });
  return createRange(12).map(monthIndex => monthFormat.format(new Date(2000, monthIndex, 15)).toLowerCase());
}

function resemblesNumberOrDate(text: string, monthNames: string[]): boolean {
  if (!/\d/.test(text)) return false;
  const words = text.toLowerCase().split(NUMERIC_CHARACTERS);
  return words.every(
    word => word.length <= MAX_AFFIX_LENGTH || monthNames.some(name => name.startsWith(word)),
  );
}

/** Prefixes an apostrophe to text that a spreadsheet would evaluate or convert. Quoting does not prevent that. */
function escapeText(text: string, monthNames: string[]): string {
  const isConvertible =
    SPECIAL_PREFIX.test(text) || BOOLEAN_VALUE.test(text) || resemblesNumberOrDate(text, monthNames);
  return isConvertible ? `'${text}` : text;
}

/** Returns CSV in the dialect that Excel reads in the given locale. */
export function formatCsv(rows: CsvCell[][], { languageTag, decimalSeparator }: NumberLocale): string {
  const monthNames = ['en-US', languageTag].flatMap(getMonthNames);

  function formatCell(cell: CsvCell): string {
    if (typeof cell === 'string') return escapeText(cell, monthNames);
    if (typeof cell === 'number') return formatNumberInput(cell, decimalSeparator);
    return cell?.verbatim ?? '';
  }

  const formattedRows = rows.map(row => row.map(formatCell));
  return (
    BYTE_ORDER_MARK +
    unparse(formattedRows, { delimiter: decimalSeparator === ',' ? ';' : ',', quotes: true })
  );
}
