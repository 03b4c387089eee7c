import { readLogbook } from '../../database/logbookRepository';
import type { Logbook } from '../../models/logbook';
import type { Services } from '../../services/services';
import { formatCsv, type CsvCell } from '../../utils/csv';
import { toDateString } from '../../utils/dates';

/** Writes the rows that `getRows` derives from the logbook to a CSV file in the cache. Returns its path. */
export async function writeSpreadsheet(
  { clock, database, fileSystem, locale }: Services,
  spreadsheetName: string,
  getRows: (logbook: Logbook) => CsvCell[][],
): Promise<string> {
  const csv = formatCsv(getRows(await readLogbook(database)), locale);
  const fileName = `Art-Pour-Logbook-${spreadsheetName}-${toDateString(clock.getTimestamp())}.csv`;
  const path = `${fileSystem.temporaryDirectory}/${fileName}`;
  await fileSystem.createDirectory(fileSystem.temporaryDirectory);
  await fileSystem.writeTextFile(path, csv);
  return path;
}
