import { parse } from 'papaparse';
import {
  buildNonPaintLine,
  buildPaint,
  buildPaintLine,
  buildPour,
  buildPourWithPaints,
  buildSale,
  buildTag,
} from '../../../dev/testing/builders';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { createI18n } from '../../i18n/i18n';
import { writeSpreadsheet } from '../../workflows/backup/writeSpreadsheet';
import { getSpreadsheetRows } from './spreadsheetRows';

const { t } = createI18n();

async function exportRecords(name, pours) {
  const services = await createTestServices({ pours });
  const path = await writeSpreadsheet(services, name, logbook => getSpreadsheetRows(t, name, logbook));
  return parse(await services.fileSystem.readTextFile(path), { header: true }).data;
}

it('exports the values of a pour', async () => {
  const pour = buildPourWithPaints([buildPaint({ colorName: 'Teal' }), buildPaint({ colorName: 'Gold' })], {
    id: 'reef',
    title: 'Été',
    notes: 'Two\nlines',
    tags: [buildTag({ name: 'sea' }), buildTag({ name: 'cells' })],
  });

  expect(await exportRecords('pours', [pour])).toEqual([
    {
      Title: 'Été',
      'Pour date': '2027-01-09',
      Stars: '4',
      Technique: 'Dutch pour',
      Paints: 'Teal, Gold',
      Surface: 'Canvas',
      Shape: 'Rectangle',
      Width: '8',
      Height: '10',
      Diameter: '',
      Depth: '',
      Unit: 'in',
      Tags: 'sea, cells',
      Notes: 'Two\nlines',
      Status: 'Available',
      'Pour ID': 'reef',
    },
  ]);
});

it('orders pours from the newest date', async () => {
  const pours = ['2026-05-01', '2027-01-01', '2025-01-01'].map(pourDate => buildPour({ pourDate }));

  const records = await exportRecords('pours', pours);

  expect(records.map(record => record['Pour date'])).toEqual(['2027-01-01', '2026-05-01', '2025-01-01']);
});

it('exports one row for each recipe line', async () => {
  const lines = [
    buildPaintLine({ paint: buildPaint({ brand: 'Pébéo', colorName: 'Teal' }), amount: 2.5, mixId: 'mix' }),
    buildNonPaintLine({ label: 'Floetrol', amount: null, isPerCup: true }),
  ];
  const pour = buildPour({ recipe: { lines, mixes: [{ id: 'mix', name: 'Deep sea' }] } });

  expect(await exportRecords('recipes', [pour])).toMatchObject([
    { Line: '1', Mix: 'Deep sea', Kind: 'Paint', Name: 'Teal', Brand: 'Pébéo', Amount: '2.5', Unit: 'g' },
    { Line: '2', Mix: '', Kind: 'Medium', Name: 'Floetrol', Amount: 'As needed', 'In each cup': 'Yes' },
  ]);
});

it('exports the price of each sold pour in major units', async () => {
  const pours = [buildSale({ priceMinor: 5000, currency: 'JPY' }), null, buildSale({ priceMinor: 1999 })].map(
    sale => buildPour({ sale }),
  );

  expect(await exportRecords('sales', pours)).toMatchObject([
    { Price: '19.99', Currency: 'USD' },
    { Price: '5000', Currency: 'JPY' },
  ]);
});

it('exports a formula title and a phone number as text', async () => {
  const pour = buildPour({ title: '=1+1', sale: buildSale({ buyerContact: '+1 555 0100' }) });

  expect(await exportRecords('sales', [pour])).toMatchObject([{ Title: "'=1+1", Contact: "'+1 555 0100" }]);
});
