import { fireEvent, screen, within } from '@testing-library/react-native';
import { buildPhoto, buildPour, buildSale, buildTag } from '../../../dev/testing/builders';
import {
  enterText,
  flushUpdates,
  PHONE_SIZE,
  pressButton,
  pressButtons,
  pressControl,
  pressTab,
  renderApp,
  resizeWindow,
  selectDate,
  TABLET_SIZE,
} from '../../../dev/testing/renderApp';
import { POUR_PAGE_SIZE } from '../../database/galleryRepository';
import { createRange } from '../../utils/arrays';

const POURS = [
  buildPour({ title: 'Reef', pourDate: '2027-01-03', rating: 5, photos: [buildPhoto()] }),
  buildPour({ title: 'Peony', pourDate: '2026-12-02', rating: 3, sale: buildSale() }),
  buildPour({ title: 'Agate', pourDate: '2026-11-01', rating: 4, tags: [buildTag({ name: 'stone' })] }),
];

function getCellIndex(element) {
  return element.props.index ?? getCellIndex(element.parent);
}

/** Returns the titles in display order, which differs from tree order once FlashList recycles cells. */
function getCardTitles() {
  return within(screen.getByTestId('pour-grid'))
    .getAllByLabelText(/, \d stars?/)
    .sort((first, second) => getCellIndex(first) - getCellIndex(second))
    .map(card => card.props.accessibilityLabel.split(',')[0]);
}

async function applyFilter(role, name) {
  await pressButton(/^Filter/);
  await pressControl(role, name);
  await pressButton('Apply');
}

async function selectSortOrder(label) {
  await pressButton('Sort');
  await pressControl('radio', label);
}

describe('grid', () => {
  it('applies the selected sort order', async () => {
    await renderApp({ pours: POURS });

    await selectSortOrder('Highest rated');

    expect(getCardTitles()).toEqual(['Reef', 'Agate', 'Peony']);
  });

  it('appends a failed page after Retry', async () => {
    const pours = createRange(2 * POUR_PAGE_SIZE + 1).map(index => buildPour({ title: `Study ${index}` }));
    const { faults } = await renderApp({ pours });
    faults.rejectReads();
    fireEvent.scroll(screen.getByTestId('pour-grid'), { nativeEvent: { contentOffset: { y: 2100 } } });
    await flushUpdates();
    faults.clearFaults();

    await pressButton('Retry');

    expect(getCardTitles()).toContain('Study 0');
  });
});

describe('search', () => {
  it('ignores a result that arrives after a newer one', async () => {
    const { faults } = await renderApp({ pours: POURS });
    const resumeReads = faults.suspendReads();
    await enterText('Search pours', 'reef');
    faults.clearFaults();
    await enterText('Search pours', 'peony');

    resumeReads();
    await flushUpdates();

    expect(getCardTitles()).toEqual(['Peony']);
  });

  it('does not re-render a card that the new query also returns', async () => {
    const { photoStorage } = await renderApp({ pours: POURS });
    const getPhotoUri = jest.spyOn(photoStorage, 'getPhotoUri');

    await enterText('Search pours', 'reef');

    expect(getCardTitles()).toEqual(['Reef']);
    expect(getPhotoUri).not.toHaveBeenCalled();
  });

  it('loads the results and their count when a failed search is retried', async () => {
    const { faults } = await renderApp({ pours: POURS });
    faults.rejectReads();
    await enterText('Search pours', 'peony');
    faults.clearFaults();

    await pressButton('Retry');

    expect(getCardTitles()).toEqual(['Peony']);
    expect(screen.getByText('1 of 3')).toBeOnTheScreen();
  });
});

describe('filters', () => {
  it('clears both the filters and the search text with "Clear filters"', async () => {
    await renderApp({ pours: POURS });
    await applyFilter('radio', 'Sold');
    await enterText('Search pours', 'reef');

    await pressButton('Clear filters');

    expect(getCardTitles()).toEqual(['Reef', 'Peony', 'Agate']);
  });

  it('removes only the filter of the pressed chip', async () => {
    await renderApp({ pours: POURS });
    await applyFilter('radio', 'Sold');
    await applyFilter('button', 'stone');

    await pressButton('Remove stone');

    expect(getCardTitles()).toEqual(['Peony']);
  });

  it('clears the applied filters on Reset, without Apply', async () => {
    await renderApp({ pours: POURS });
    await applyFilter('button', '5 stars');
    await pressButton('Filter (1)');

    await pressButton('Reset');
    await pressButton('Close');

    expect(getCardTitles()).toEqual(['Reef', 'Peony', 'Agate']);
  });

  it('applies a range whose end was prefilled', async () => {
    await renderApp({ pours: POURS });
    await pressButton('Filter');
    await selectDate('From', '2026-12-02');

    await pressButton('Apply');

    expect(screen.getByText('Dec 2, 2026 – Jan 9, 2027')).toBeOnTheScreen();
    expect(getCardTitles()).toEqual(['Reef', 'Peony']);
  });

  it('disables Apply until a reversed range is cleared', async () => {
    await renderApp({ pours: POURS });
    await pressButton('Filter');
    await selectDate('From', '2026-12-02');
    await selectDate('To', '2026-12-01');
    expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();

    await pressButton('Clear dates');

    expect(screen.getByRole('button', { name: 'Apply' })).toBeEnabled();
  });
});

describe('filter sheet with 200 tags', () => {
  beforeEach(async () => {
    const tags = createRange(200).map(index => buildTag({ name: `series ${index}` }));
    const pours = createRange(8).map(index =>
      buildPour({ title: `Study ${index}`, tags: tags.slice(index * 25, (index + 1) * 25) }),
    );
    await renderApp({ pours });
    await pressButton('Filter');
  });

  it('renders one more page of tags on request', async () => {
    await pressButton('188 more');

    expect(screen.getAllByText(/^series/)).toHaveLength(52);
  });

  it('filters by a tag that was found by name', async () => {
    await enterText('Find a tag', 'series 199');
    await pressButton('series 199');
    await pressButton('Apply');

    expect(getCardTitles()).toEqual(['Study 7']);
  });
});

describe('split view', () => {
  async function renderTabletApp(pours = POURS) {
    await renderApp({ pours });
    await resizeWindow(TABLET_SIZE);
  }

  it('marks the first pour when nothing is selected', async () => {
    await renderTabletApp();

    expect(screen.getByLabelText(/^Reef, 5 stars/)).toBeSelected();
  });

  it('retains the displayed pour when re-rating moves it down the grid', async () => {
    await renderTabletApp();
    await selectSortOrder('Highest rated');

    await pressButton('1 star');

    expect(screen.getByLabelText('Reef, 1 star')).toBeSelected();
  });

  it('displays the first result of a new search', async () => {
    await renderTabletApp();

    await enterText('Search pours', 'agate');

    expect(screen.getByRole('heading', { name: 'Agate' })).toBeOnTheScreen();
  });

  it('displays the next pour after the first is deleted', async () => {
    await renderTabletApp();

    await pressButtons(['More', 'Delete', 'Delete']);

    expect(screen.getByRole('heading', { name: 'Peony' })).toBeOnTheScreen();
  });

  it('removes the pane after the only pour is deleted', async () => {
    await renderTabletApp([buildPour()]);

    await pressButtons(['More', 'Delete', 'Delete']);

    const headings = screen.getAllByRole('heading').map(heading => heading.props.children);
    expect(headings).toEqual(['Gallery', 'Log your first pour']);
  });

  it('opens no route on collapse without an explicit selection', async () => {
    await renderTabletApp();

    await resizeWindow(PHONE_SIZE);

    expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
  });

  it('opens no route on collapse while another tab is focused', async () => {
    await renderTabletApp();
    await pressButton(/^Peony/);
    await pressTab('Insights');

    await resizeWindow(PHONE_SIZE);

    expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
  });
});
