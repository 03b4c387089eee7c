import { buildNonPaintLine } from '../../dev/testing/builders';
import { getLabelSuggestions } from './labelSuggestions';

const RECIPE = {
  lines: [buildNonPaintLine({ mixId: 'base' }), buildNonPaintLine({ mixId: 'base' })],
  mixes: [{ id: 'base', name: 'Bloom base' }],
};

function getLabels(lineValues, recentLabels = []) {
  const recentLines = recentLabels.map(label => buildNonPaintLine({ label }));
  return getLabelSuggestions(buildNonPaintLine(lineValues), RECIPE, recentLines).map(({ label }) => label);
}

describe('getLabelSuggestions', () => {
  it('orders house mediums before earlier labels before starter labels', () => {
    expect(getLabels({ label: '' }, ['Owatrol']).slice(0, 3)).toEqual(['Bloom base', 'Owatrol', 'Floetrol']);
  });

  it('matches a substring in any case', () => {
    expect(getLabels({ label: 'FLOE' })).toEqual(['Floetrol', 'Australian Floetrol']);
  });

  it('omits a starter label that an earlier pour used', () => {
    expect(getLabels({ label: 'owa' }, ['owatrol'])).toEqual(['owatrol']);
  });

  it('omits the empty label', () => {
    expect(getLabels({ kind: 'water', label: '' }, [''])).toEqual([]);
  });

  it('suggests no house medium for an additive', () => {
    expect(getLabels({ kind: 'additive', label: 'Bloom' })).toEqual([]);
  });

  it('does not suggest a house medium for one of its own lines', () => {
    expect(getLabels({ label: 'Bloom', mixId: 'base' })).toEqual([]);
  });
});

describe('suggested amounts', () => {
  const CONTEXTS = {
    'in each cup': { isPerCup: true },
    'outside a mix': { isPerCup: false },
    'in a mix': { mixId: 'base' },
    'in another mix': { mixId: 'activator' },
  };

  function getFirstSuggestion(context, recentLines) {
    return getLabelSuggestions(
      buildNonPaintLine({ label: '', ...CONTEXTS[context] }),
      { lines: [], mixes: [] },
      recentLines,
    )[0];
  }

  it.each(['in each cup', 'outside a mix'])('suggests the latest amount %s for such a line', context => {
    const recentLines = Object.entries(CONTEXTS).map(([id, values]) => buildNonPaintLine({ id, ...values }));
    expect(getFirstSuggestion(context, recentLines.reverse()).recentLine.id).toBe(context);
  });

  it.each([
    ['in a mix', 'in each cup'],
    ['in a mix', 'outside a mix'],
    ['in a mix', 'in another mix'],
    ['outside a mix', 'in each cup'],
    ['outside a mix', 'in a mix'],
    ['in each cup', 'in a mix'],
  ])('suggests only the label of a line %s for a line %s', (recentContext, context) => {
    const recentLine = buildNonPaintLine({ label: 'Varnish', ...CONTEXTS[recentContext] });
    expect(getFirstSuggestion(context, [recentLine])).toEqual({ label: 'Varnish' });
  });
});
