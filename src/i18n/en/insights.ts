export const insights = {
  loadError: 'We couldn’t load your insights',
  locked: {
    title_one: 'Log {{count}} more pour to unlock',
    title_other: 'Log {{count}} more pours to unlock',
    message: 'See your average rating and which techniques work best for you.',
  },
  totals: { pours: 'Total pours', rating: 'Average rating', techniques: 'Techniques tried' },
  ratingSummary_one: '{{name}}, {{rating}} stars from {{count, number}} pour',
  ratingSummary_other: '{{name}}, {{rating}} stars from {{count, number}} pours',
  techniques: {
    title: 'Top techniques',
    subtitle: 'By average rating',
    truncatedSubtitle: 'Your best {{topCount}} of {{techniqueCount, number}}, by average rating',
    singleHint: 'Try another technique to see how they compare.',
  },
  paints: {
    title: 'Paints in your best pours',
    empty: 'Use a paint in {{minCount}} pours and it will be ranked here.',
  },
  months: {
    title: 'Pours per month',
    subtitle_zero: 'No pours in the last {{monthCount}} months',
    subtitle_one: '{{count, number}} pour in the last {{monthCount}} months',
    subtitle_other: '{{count, number}} pours in the last {{monthCount}} months',
  },
  sales: {
    title: 'Sales',
    empty: 'Nothing sold yet. Mark a pour as sold and your totals will appear here.',
    total: '{{saleCount, number}} sold in {{currency}}',
    average: 'Average price',
  },
} as const;
