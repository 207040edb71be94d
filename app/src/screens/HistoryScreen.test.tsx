import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { buildProduct } from '../../../test/fixtures/build-product';
import { createTestContext } from '../../test/createTestContext';
import { launchApp, openTab, pressButton, renderApp } from '../../test/renderApp';
import { getDayStart } from '../services/localDays';
import { historyPageSize } from '../storage/historyList';

const arepa = buildProduct({ barcode: '9520000000011', name: 'Arepa', imageUrl: '/images/arepa' });
const peanuts = buildProduct({ barcode: '9520000000028', name: 'Maní', nutrients: { sugarsG: 30 } });
const broth = buildProduct({ barcode: '9520000000035', name: 'Caldo', nutrients: { sodiumMg: null } });
const history = [arepa, peanuts, broth].map((product, index) => ({
  product,
  scannedAt: Date.now() - index * 1000,
}));

// The list and the tab view update in timers, which would otherwise fire outside act().
beforeEach(() => jest.useFakeTimers());

async function openHistory(options = {}) {
  const context = await renderApp({ history, ...options });
  await openTab('History');
  await screen.findByText('Last 30 days');
  return context;
}

async function openHistoryWithUnreadableRow() {
  const context = await createTestContext({ history, products: [peanuts] });
  await context.database.runStatement("UPDATE scan_records SET product_snapshot = '{' WHERE name = 'Maní'");
  await launchApp(context.services);
  await openTab('History');
  return context;
}

function expectRowNames(expectedNames) {
  return waitFor(() => {
    const menuButtons = screen.queryAllByLabelText(/^Options for /);
    const names = menuButtons.map(({ props }) => props.accessibilityLabel.replace('Options for ', ''));
    expect(names).toEqual(expectedNames);
  });
}

async function chooseMenuItem(productName, item) {
  await pressButton(`Options for ${productName}`);
  await pressButton(item);
}

async function selectRows(...namePatterns) {
  await pressButton('Compare');
  for (const namePattern of namePatterns) await pressButton(namePattern, 'checkbox');
}

describe('the list', () => {
  it('leads from the empty state to the Scanner', async () => {
    await renderApp();
    await openTab('History');
    await screen.findByText('Scan your first product');

    await pressButton('Scan a product');

    expect(screen.getByRole('tab', { name: 'Scan' })).toBeSelected();
  });

  it('groups rows by local day, newest first', async () => {
    const todayStart = getDayStart(Date.now());
    await openHistory({
      history: [
        { product: broth, scannedAt: new Date(2025, 2, 4, 12).getTime() },
        { product: arepa, scannedAt: todayStart },
        { product: peanuts, scannedAt: todayStart - 1 },
      ],
    });

    const texts = screen.getAllByText(/^(Today|Yesterday|March 4, 2025|Arepa|Maní|Caldo)$/);

    expect(texts.map(({ children }) => children[0])).toEqual([
      'Today',
      'Arepa',
      'Yesterday',
      'Maní',
      'March 4, 2025',
      'Caldo',
    ]);
  });

  it('loads the next page at the end of the list', async () => {
    const rowCount = historyPageSize + 3;
    await openHistory({
      history: Array.from({ length: rowCount }, (_, index) => ({
        product: { ...arepa, barcode: String(index) },
      })),
    });

    await act(async () => fireEvent(screen.getByTestId('historyList'), 'endReached'));

    await waitFor(() =>
      expect(screen.getByTestId('historyList').props.data.flatMap(({ data }) => data)).toHaveLength(rowCount),
    );
  });

  it('sends no request for opening History and a row', async () => {
    const { fakeApi } = await openHistory();

    await pressButton(/^Arepa/);
    await screen.findByRole('button', { name: 'Back' });

    expect(fakeApi.requests).toEqual([]);
  });

  it('keeps the order and scannedAt when the third row is opened', async () => {
    const { database } = await openHistory();
    const readRows = () =>
      database.selectRows('SELECT name, scanned_at FROM scan_records ORDER BY scanned_at DESC');
    const originalRows = await readRows();

    await pressButton(/^Caldo/);
    await pressButton('Back');

    expect(await readRows()).toEqual(originalRows);
  });
});

describe('an unreadable snapshot', () => {
  it('leaves the other rows able to open', async () => {
    await openHistoryWithUnreadableRow();

    await pressButton(/^Arepa/);

    expect(await screen.findByText(arepa.ingredientsText)).toBeOnTheScreen();
  });

  it('is repaired by the refresh that its row offers', async () => {
    await openHistoryWithUnreadableRow();

    await pressButton('Refresh Maní');

    expect(await screen.findByRole('button', { name: /^Maní.*70 out of 100/ })).toBeOnTheScreen();
  });

  it('reports a refresh without a connection', async () => {
    const { fakeApi } = await openHistoryWithUnreadableRow();
    fakeApi.isOffline = true;

    await pressButton('Refresh Maní');

    expect(await screen.findByText('No connection, try again')).toBeOnTheScreen();
  });
});

describe('filters', () => {
  it.each([
    ['Good', ['Maní']],
    ['No score', ['Caldo']],
  ])('shows only the rows of the "%s" chip', async (chip, expectedNames) => {
    await openHistory();

    await pressButton(chip, 'radio');

    await expectRowNames(expectedNames);
  });

  it('shows a row under Favorites once its menu has added it', async () => {
    await openHistory();
    await chooseMenuItem('Caldo', 'Add to favorites');

    await pressButton('Favorites', 'radio');

    await expectRowNames(['Caldo']);
  });

  it('searches without accents', async () => {
    await openHistory();

    fireEvent.changeText(screen.getByLabelText('Name or brand'), 'MANI');

    await expectRowNames(['Maní']);
  });

  it('leads from the no-match state back to every row', async () => {
    await openHistory();
    fireEvent.changeText(screen.getByLabelText('Name or brand'), 'tamal');

    await pressButton('Show all history');

    await expectRowNames(['Arepa', 'Maní', 'Caldo']);
  });
});

describe('deletion', () => {
  it('deletes a row by its accessibility action', async () => {
    await openHistory();

    fireEvent(screen.getByRole('button', { name: /^Maní/ }), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });

    await expectRowNames(['Arepa', 'Caldo']);
  });

  it('restores a deleted row in its position on undo', async () => {
    await openHistory();
    await chooseMenuItem('Maní', 'Delete');
    await expectRowNames(['Arepa', 'Caldo']);

    await pressButton('Undo');

    await expectRowNames(['Arepa', 'Maní', 'Caldo']);
  });

  it('withdraws undo on leaving History', async () => {
    await openHistory();
    await chooseMenuItem('Maní', 'Delete');
    await screen.findByText('Undo');

    await openTab('Settings');

    expect(screen.queryByText('Undo')).toBeNull();
  });

  it('deletes the selected rows', async () => {
    await openHistory();
    await selectRows(/^Arepa/, /^Caldo/);

    await pressButton('Delete selected');

    await expectRowNames(['Maní']);
  });

  it('clears History once confirmed', async () => {
    await openHistory();
    await pressButton('Clear all');

    await pressButton('Clear history');

    expect(await screen.findByText('Scan your first product')).toBeOnTheScreen();
  });

  it('keeps History when the confirmation is cancelled', async () => {
    const { database } = await openHistory();
    await pressButton('Clear all');

    await pressButton('Cancel');

    expect(await database.selectRows('SELECT id FROM scan_records')).toHaveLength(3);
  });
});

describe('selection', () => {
  it.each([
    ['one product', [/^Arepa/]],
    ['four products', [/^Arepa/, /^Maní/, /^Caldo/, /^Kumis/]],
  ])('cannot compare %s', async (_, namePatterns) => {
    await openHistory({
      history: [...history, { product: buildProduct({ barcode: '9520000000042', name: 'Kumis' }) }],
    });

    await selectRows(...namePatterns);

    expect(screen.getByRole('button', { name: 'Select 2 or 3' })).toBeDisabled();
  });

  it('starts with the row whose menu asked for a comparison', async () => {
    await openHistory();

    await chooseMenuItem('Maní', 'Compare with another');

    expect(screen.getByRole('checkbox', { name: /^Maní/ })).toBeChecked();
  });

  if (Platform.OS === 'android') {
    it('ends on the Android back button', async () => {
      const addListener = jest.spyOn(BackHandler, 'addEventListener');
      await openHistory();
      await selectRows(/^Arepa/);

      await act(async () => addListener.mock.lastCall[1]());

      expect(screen.queryAllByRole('checkbox')).toEqual([]);
    });
  }
});

it('shares a row as text with its score and seals', async () => {
  const { services } = await openHistory();

  await chooseMenuItem('Maní', 'Share');

  expect(services.shareText).toHaveBeenCalledWith(
    expect.stringMatching(/Maní.*70 out of 100.*Excess sugars/s),
  );
});
