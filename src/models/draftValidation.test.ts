import { buildSurface, TEST_DATE } from '../../dev/testing/builders';
import { buildDraftSession } from '../../dev/testing/draftBuilders';
import { getInvalidSteps, parseDraft, validateDraft } from './draftValidation';
import { createSurfaceInput } from './surfaceInput';

const validateChanges = (changes, overrides) =>
  validateDraft(buildDraftSession(changes, overrides), TEST_DATE, '.');
const parseChanges = changes => parseDraft(buildDraftSession(changes).draft, '.', () => 'new');

describe('validateDraft', () => {
  it.each([
    ['only spaces', 'required', '   '],
    ['80 code points between spaces', null, ` ${'🌊'.repeat(80)} `],
    ['81 characters', 'tooLong', 'a'.repeat(81)],
  ])('validates a title of %s as %s', (_description, expectedCode, title) => {
    expect(validateChanges({ title }).title).toBe(expectedCode);
  });

  it('rejects a pour date changed to tomorrow', () => {
    expect(validateChanges({ pourDate: '2027-01-10' }).pourDate).toBe('future');
  });

  it('accepts a pour date changed to today', () => {
    expect(
      validateDraft(buildDraftSession({ pourDate: '2027-01-10' }), '2027-01-10', '.').pourDate,
    ).toBeNull();
  });

  it('accepts an unchanged pour date that is later than the current date', () => {
    expect(validateDraft(buildDraftSession(), '2027-01-08', '.').pourDate).toBeNull();
  });

  it.each([
    ['2027-01-05', null],
    ['2027-01-06', 'afterSale'],
  ])('validates pour date %s with a sale on 2027-01-05 as %s', (pourDate, expectedCode) => {
    expect(validateChanges({ pourDate }, { soldOn: '2027-01-05' }).pourDate).toBe(expectedCode);
  });
});

describe('getInvalidSteps', () => {
  it('requires no photos, recipe, size, notes or tags', () => {
    const surface = createSurfaceInput(buildSurface({ width: null, height: null }), '.');
    expect(getInvalidSteps(validateChanges({ surface }))).toEqual([]);
  });

  it.each([
    ['basics', 'a missing rating', { rating: null }],
    ['technique', 'a missing technique', { techniqueId: null }],
    ['surface', 'a width of 501 in', { surface: createSurfaceInput(buildSurface({ width: 501 }), '.') }],
    ['notes', 'notes of 5,001 characters', { notes: 'a'.repeat(5001) }],
    ['notes', 'tag text of 31 characters', { tagText: 'a'.repeat(31) }],
  ])('returns %s for %s', (expectedStep, _description, changes) => {
    expect(getInvalidSteps(validateChanges(changes))).toEqual([expectedStep]);
  });
});

describe('parseDraft', () => {
  it('trims the title and notes', () => {
    expect(parseChanges({ title: ' Reef ', notes: 'Thin\n\npillow\n' })).toMatchObject({
      title: 'Reef',
      notes: 'Thin\n\npillow',
    });
  });

  it('includes unconfirmed tag text', () => {
    expect(parseChanges({ tagText: 'ocean' }).tags).toEqual([{ id: 'new', name: 'ocean' }]);
  });

  it('clears the lengths that the shape hides', () => {
    const surface = createSurfaceInput(buildSurface({ shape: 'circle', width: 8, diameter: 12 }), '.');
    expect(parseChanges({ surface }).surface).toMatchObject({ width: null, diameter: 12 });
  });
});
