import type { TFunction } from 'i18next';
import type { Logbook } from '../../models/logbook';
import type { Pour } from '../../models/pour';
import { getPaintLines, isPerCupLine, type RecipeLine } from '../../models/recipe';
import type { Sale } from '../../models/sale';
import type { CsvCell } from '../../utils/csv';
import { toMajorUnits } from '../../utils/currencies';

export const SPREADSHEET_NAMES = ['pours', 'recipes', 'sales'] as const;
export type SpreadsheetName = (typeof SPREADSHEET_NAMES)[number];

type Column<Item> = [header: string, getCell: (item: Item) => CsvCell];

/** Every spreadsheet starts with the pour's title and date, and ends with the id that joins the three. */
function createRows<Item extends { pour: Pour }>(
  t: TFunction,
  items: Item[],
  itemColumns: Column<Item>[],
): CsvCell[][] {
  const columns: Column<Item>[] = [
    [t('backup.columns.title'), ({ pour }) => pour.title],
    [t('backup.columns.pourDate'), ({ pour }) => ({ verbatim: pour.pourDate })],
    ...itemColumns,
    [t('backup.columns.pourId'), ({ pour }) => ({ verbatim: pour.id })],
  ];
  return [
    columns.map(([header]) => header),
    ...items.map(item => columns.map(([, getCell]) => getCell(item))),
  ];
}

function getPourRows(t: TFunction, { pours, techniques }: Logbook): CsvCell[][] {
  const techniqueNames = new Map(techniques.map(({ id, name }) => [id, name]));
  const getColorNames = (pour: Pour) =>
    new Set(getPaintLines(pour.recipe.lines).map(line => line.paint.colorName));
  const items = pours.map(pour => ({ pour, surface: pour.surface }));
  return createRows(t, items, [
    [t('backup.columns.rating'), ({ pour }) => pour.rating],
    [t('backup.columns.technique'), ({ pour }) => techniqueNames.get(pour.techniqueId) ?? null],
    [t('backup.columns.paints'), ({ pour }) => [...getColorNames(pour)].join(', ')],
    [t('backup.columns.surface'), ({ surface }) => t(`terms.surfaceTypes.${surface.type}`)],
    [t('backup.columns.shape'), ({ surface }) => t(`terms.surfaceShapes.${surface.shape}`)],
    [t('backup.columns.width'), ({ surface }) => surface.width],
    [t('backup.columns.height'), ({ surface }) => surface.height],
    [t('backup.columns.diameter'), ({ surface }) => surface.diameter],
    [t('backup.columns.depth'), ({ surface }) => surface.depth],
    [t('backup.columns.unit'), ({ surface }) => t(`terms.lengthUnits.${surface.unit}`)],
    [t('backup.columns.tags'), ({ pour }) => pour.tags.map(tag => tag.name).join(', ')],
    [t('backup.columns.notes'), ({ pour }) => pour.notes],
    [t('backup.columns.status'), ({ pour }) => t(pour.sale ? 'common.sold' : 'backup.cells.available')],
  ]);
}

function getRecipeRows(t: TFunction, { pours }: Logbook): CsvCell[][] {
  const getPaint = (line: RecipeLine) => (line.kind === 'paint' ? line.paint : null);
  const items = pours.flatMap(pour => pour.recipe.lines.map((line, index) => ({ pour, line, index })));
  return createRows(t, items, [
    [t('backup.columns.line'), ({ index }) => index + 1],
    [
      t('backup.columns.mix'),
      ({ pour, line }) => pour.recipe.mixes.find(mix => mix.id === line.mixId)?.name ?? null,
    ],
    [t('backup.columns.kind'), ({ line }) => t(`terms.lineKinds.${line.kind}`)],
    [t('common.name'), ({ line }) => (line.kind === 'paint' ? line.paint.colorName : line.label)],
    [t('backup.columns.brand'), ({ line }) => getPaint(line)?.brand ?? null],
    [t('backup.columns.amount'), ({ line }) => line.amount ?? t('terms.asNeeded')],
    [
      t('backup.columns.unit'),
      ({ line }) => (line.amount === null ? null : t(`terms.amountUnits.${line.amountUnit}`)),
    ],
    [t('backup.columns.ratioParts'), ({ line }) => line.ratioParts],
    [t('terms.inEachCup'), ({ line }) => (isPerCupLine(line) ? t('backup.cells.yes') : null)],
    [t('backup.columns.notes'), ({ line }) => line.notes],
  ]);
}

function getSaleRows(t: TFunction, { pours }: Logbook): CsvCell[][] {
  const items = pours.flatMap<{ pour: Pour; sale: Sale }>(pour =>
    pour.sale ? { pour, sale: pour.sale } : [],
  );
  return createRows(t, items, [
    [t('backup.columns.saleDate'), ({ sale }) => ({ verbatim: sale.soldOn })],
    [t('backup.columns.buyer'), ({ sale }) => sale.buyerName],
    [t('backup.columns.contact'), ({ sale }) => sale.buyerContact],
    [t('backup.columns.price'), ({ sale }) => toMajorUnits(sale.priceMinor, sale.currency)],
    [t('common.currency'), ({ sale }) => sale.currency],
  ]);
}

const ROW_GETTERS = { pours: getPourRows, recipes: getRecipeRows, sales: getSaleRows };

/** Returns the header and the data rows, newest pour first. */
export function getSpreadsheetRows(t: TFunction, name: SpreadsheetName, logbook: Logbook): CsvCell[][] {
  const pours = [...logbook.pours].sort(
    (first, second) =>
      Date.parse(second.pourDate) - Date.parse(first.pourDate) || second.createdAt - first.createdAt,
  );
  return ROW_GETTERS[name](t, { ...logbook, pours });
}
