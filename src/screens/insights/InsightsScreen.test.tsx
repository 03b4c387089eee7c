import { fireEvent, screen } from '@testing-library/react-native';
import { BarChart } from 'react-native-gifted-charts';
import {
  buildPaint,
  buildPour,
  buildPourWithPaints,
  buildSale,
  buildTechnique,
} from '../../../dev/testing/builders';
import { enterText, pressButton, pressButtons, pressTab, renderApp } from '../../../dev/testing/renderApp';
import { createRange } from '../../utils/arrays';
import { ChartBars } from './ChartBars';

const POURS = [
  buildPour({ title: 'Reef', rating: 5, techniqueId: 'bloom' }),
  buildPour({ title: 'Peony', rating: 3 }),
  buildPour({ title: 'Agate', rating: 4, pourDate: '2026-11-01' }),
];

async function renderInsights(records) {
  await renderApp(records);
  await pressTab('Insights');
}

it('locks again when a deletion leaves two pours', async () => {
  await renderInsights({ pours: POURS });
  await pressTab('Gallery');
  await pressButtons([/^Reef/, 'More', 'Delete', 'Delete']);

  await pressTab('Insights');

  expect(screen.getByText('Log 1 more pour to unlock')).toBeOnTheScreen();
});

it('ignores the gallery query', async () => {
  await renderApp({ pours: POURS });
  await enterText('Search pours', 'reef');

  await pressTab('Insights');

  expect(screen.getByLabelText('Total pours: 3')).toBeOnTheScreen();
});

it('displays a mean of exactly 4.35 as 4.4', async () => {
  await renderInsights({ pours: createRange(20).map(index => buildPour({ rating: index < 7 ? 5 : 4 })) });

  expect(screen.getByLabelText('Average rating: 4.4')).toBeOnTheScreen();
});

it('draws a technique bar on a five-star scale that spans its track', async () => {
  await renderInsights({ pours: POURS });
  const track = screen
    .getByLabelText(/^Dutch pour/)
    .findByType(ChartBars)
    .findByType('View');

  fireEvent(track, 'layout', { nativeEvent: { layout: { width: 200, height: 14 } } });

  expect(screen.UNSAFE_getByType(BarChart).props).toMatchObject({
    data: [{ value: 3.5 }],
    maxValue: 5,
    height: 200,
  });
});

it('states the number of techniques when the chart omits some', async () => {
  const techniques = createRange(7).map(() => buildTechnique());

  await renderInsights({ techniques, pours: techniques.map(({ id }) => buildPour({ techniqueId: id })) });

  expect(screen.getByText('Your best 6 of 7, by average rating')).toBeOnTheScreen();
});

it('replaces the gallery search with the pressed technique', async () => {
  await renderApp({ pours: POURS });
  await enterText('Search pours', 'reef');
  await pressTab('Insights');

  await pressButton('Dutch pour, 3.5 stars from 2 pours');

  expect(screen.getByText('2 of 3')).toBeOnTheScreen();
});

it('opens the pours of the pressed paint', async () => {
  const paint = buildPaint({ colorName: 'Cobalt Teal' });
  await renderInsights({ pours: createRange(3).map(() => buildPourWithPaints([paint])) });

  await pressButton('Cobalt Teal, 4.0 stars from 3 pours');

  expect(screen.getByText('Used in 3 pours')).toBeOnTheScreen();
});

it('provides a text equivalent of the monthly chart', async () => {
  await renderInsights({ pours: POURS });

  expect(
    screen.getByLabelText(/November 2026: 1 pour, December 2026: 0 pours, January 2027: 2 pours$/),
  ).toBeOnTheScreen();
});

it('displays one sales total for each currency', async () => {
  const sales = [
    buildSale({ priceMinor: 12000, currency: 'USD' }),
    buildSale({ priceMinor: 4550, currency: 'USD' }),
    buildSale({ priceMinor: 5000, currency: 'JPY' }),
  ];

  await renderInsights({ pours: sales.map(sale => buildPour({ sale })) });

  expect(screen.getByLabelText('2 sold in USD: $165.50')).toBeOnTheScreen();
  expect(screen.getByLabelText('1 sold in JPY: ¥5,000')).toBeOnTheScreen();
});

it('loads the insights when a failed read is retried', async () => {
  const { faults } = await renderApp({ pours: POURS });
  faults.rejectReads();
  await pressTab('Insights');
  faults.clearFaults();

  await pressButton('Retry');

  expect(screen.getByLabelText('Techniques tried: 2')).toBeOnTheScreen();
});
