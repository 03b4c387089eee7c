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
