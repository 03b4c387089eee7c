import { parse } from 'papaparse';
import { formatCsv } from './csv';

const US_LOCALE = { languageTag: 'en-US', decimalSeparator: '.' };
const GERMAN_LOCALE = { languageTag: 'de-DE', decimalSeparator: ',' };

function formatCell(cell, locale = US_LOCALE) {
  return parse(formatCsv([[cell]], locale), { delimiter: ',' }).data[0][0];
}

it('starts with a byte order mark', () => {
  expect(formatCsv([['Été']], US_LOCALE)).toBe('\ufeff"Été"');
});

it('uses commas and decimal points in a decimal-point locale', () => {
  expect(formatCsv([[2.5, null, 'v1.5 blue']], US_LOCALE)).toBe('\ufeff"2.5","","v1.5 blue"');
});

it('uses semicolons and decimal commas in a decimal-comma locale', () => {
  expect(formatCsv([[2.5, null, 'v1.5 blue']], GERMAN_LOCALE)).toBe('\ufeff"2,5";"";"v1.5 blue"');
});

it.each([
  '=1+1',
  '=A1\nsecond line',
  ' =SUM(A:A)',
  '@studio',
  '-thin',
  '\tcell',
  '＝SUM(A:A)',
  '#N/A',
  "'quoted",
])('escapes the special prefix of %j', text => {
  expect(formatCell(text)).toBe(`'${text}`);
});

it.each(['+1 555 0100', '(555) 0100', '007', '1e3', '50%', '$20', '20 €', 'TRUE'])(
  'escapes the value-like text %j',
  text => {
    expect(formatCell(text)).toBe(`'${text}`);
  },
);

it.each(['3/4', '1-2', '2027-01-09', 'March 3', 'SEPT2', '3 May 2026', '5:30 pm'])(
  'escapes the date-like text %j',
  text => {
    expect(formatCell(text)).toBe(`'${text}`);
  },
);

it('escapes a date in the language of the locale', () => {
  expect(formatCell('3. März', GERMAN_LOCALE)).toBe("'3. März");
});

it.each(['Reef 2', 'Marble 3', 'May', '3 Sisters', 'j@example.com', 'Синий 🎨', 'a "b", c;\nd'])(
  'does not change the text %j',
  text => {
    expect(formatCell(text)).toBe(text);
  },
);

it('does not escape a verbatim cell', () => {
  expect(formatCell({ verbatim: '2027-01-09' })).toBe('2027-01-09');
});
