import { emptyHealthProfile } from '@pilas/core/alerts';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { buildProduct } from '../../../test/fixtures/build-product';
import { createErrorResponse, createJsonResponse, waitForAbort } from '../../test/fakeApi';
import { openTab, pressButton, renderApp, setAppState } from '../../test/renderApp';

const yogurt = buildProduct({
  barcode: '9520003000032',
  name: 'Yogur natural',
  ingredientsText: 'Leche entera.',
});
const kumis = buildProduct({ barcode: '9520003000056', name: 'Kumis tradicional' });

// The list and the tab view update in timers, which would otherwise fire outside act().
beforeEach(() => jest.useFakeTimers());

function createPage(items, nextCursor = null) {
  return createJsonResponse({ items, nextCursor });
}

function readParameters({ path }) {
  return Object.fromEntries(new URLSearchParams(path.split('?')[1]));
}

/** `handleSearch(parameters, request)` answers each search request. */
async function renderSearch(handleSearch = () => createPage([yogurt]), options = {}) {
  const context = await renderApp({ isSubscriber: true, products: [yogurt], ...options });
  context.fakeApi.addRoute('GET', /^\/products\?/, (request) =>
    handleSearch(readParameters(request), request),
  );
  await openTab('Search');
  return { ...context, listParameters: () => context.fakeApi.requests.map(readParameters) };
}

function typeQuery(text) {
  fireEvent.changeText(screen.getByLabelText('Product or brand'), text);
}

async function searchAndWaitFor(query, expectedText) {
  typeQuery(query);
  await screen.findByText(expectedText);
}

function scrollToEnd() {
  return act(async () => fireEvent(screen.getByTestId('search-results'), 'endReached'));
}

describe('typing', () => {
  it('sends one request for consecutive keystrokes', async () => {
    const { listParameters } = await renderSearch();

    typeQuery('y');
    typeQuery('yo');
    await searchAndWaitFor('yogur ', yogurt.name);

    expect(listParameters().map(({ q }) => q)).toEqual(['yogur']);
  });

  it('aborts the request of a replaced query', async () => {
    const { fakeApi } = await renderSearch(({ q }, request) =>
      q === 'yogur' ? waitForAbort(request) : createPage([kumis]),
    );
    typeQuery('yogur');
    await waitFor(() => expect(fakeApi.requests).toHaveLength(1));

    await searchAndWaitFor('kumis', kumis.name);

    expect(fakeApi.requests[0].signal.aborted).toBe(true);
  });

  it('sends reserved characters as text', async () => {
    const { listParameters } = await renderSearch();

    await searchAndWaitFor(`m&m's 70% "a_b" #1+`, yogurt.name);

    expect(listParameters()[0].q).toBe(`m&m's 70% "a_b" #1+`);
  });

  it('returns to the categories when the text is cleared', async () => {
    await renderSearch();
    await searchAndWaitFor('yogur', yogurt.name);

    await pressButton('Clear text');

    expect(screen.getByText('Browse by category')).toBeOnTheScreen();
  });
});

describe('categories', () => {
  it('browses a parent category and then one of its leaves', async () => {
    const { listParameters } = await renderSearch();

    await pressButton('Dairy and eggs');
    await pressButton('Kumis and kefir', 'radio');

    expect(listParameters().map(({ categoryId }) => categoryId)).toEqual(['dairy', 'kumis']);
  });

  if (Platform.OS === 'android') {
    it('returns to the categories on the Android back button', async () => {
      const addListener = jest.spyOn(BackHandler, 'addEventListener');
      await renderSearch();
      await pressButton('Beverages');

      await act(async () => addListener.mock.lastCall[1]());

      expect(screen.getByText('Browse by category')).toBeOnTheScreen();
    });
  }

  it('offers every category when the selected one has no match', async () => {
    await renderSearch(({ categoryId }) => createPage(categoryId ? [] : [yogurt]));
    await pressButton('Beverages');
    await searchAndWaitFor('yogur', 'No results for “yogur”');

    await pressButton('Search all categories');

    expect(await screen.findByText(yogurt.name)).toBeOnTheScreen();
  });
});

describe('results', () => {
  it('marks a product that triggers an alert', async () => {
    const healthProfile = { ...emptyHealthProfile, allergens: ['milk'] };
    await renderSearch(undefined, { settings: { healthProfile } });

    typeQuery('yogur');

    expect(await screen.findByText('Alert: Milk')).toBeOnTheScreen();
  });

  it('appends the next page without repeating a product', async () => {
    await renderSearch(({ cursor }) =>
      cursor ? createPage([yogurt, kumis]) : createPage([yogurt], 'second'),
    );
    await searchAndWaitFor('sabana', yogurt.name);

    await scrollToEnd();
    await screen.findByText(kumis.name);

    expect(screen.getAllByText(yogurt.name)).toHaveLength(1);
  });

  it('keeps the first page and retries a failed second page', async () => {
    const responses = [
      createPage([yogurt], 'second'),
      createErrorResponse(503, 'serviceUnavailable'),
      createPage([kumis]),
    ];
    await renderSearch(() => responses.shift());
    await searchAndWaitFor('sabana', yogurt.name);
    await scrollToEnd();

    await pressButton('Try again');

    expect(await screen.findByText(kumis.name)).toBeOnTheScreen();
    expect(screen.getByText(yogurt.name)).toBeOnTheScreen();
  });

  it('searches again on a retry after being offline', async () => {
    const { fakeApi } = await renderSearch();
    fakeApi.isOffline = true;
    await searchAndWaitFor('yogur', 'No connection, try again');

    fakeApi.isOffline = false;
    await pressButton('Try again');

    expect(await screen.findByText(yogurt.name)).toBeOnTheScreen();
  });

  it('replaces earlier results with the error of a failed query', async () => {
    await renderSearch(({ q }) =>
      q === 'yogur' ? createPage([yogurt]) : createErrorResponse(500, 'internalError'),
    );
    await searchAndWaitFor('yogur', yogurt.name);

    await searchAndWaitFor('kumis', 'We could not search');

    expect(screen.queryByText(yogurt.name)).toBeNull();
  });
});

describe('without a subscription', () => {
  it('is locked and sends no request', async () => {
    const { fakeApi } = await renderSearch(undefined, { isSubscriber: false });

    expect(screen.getByRole('button', { name: 'Upgrade to search' })).toBeOnTheScreen();
    expect(fakeApi.requests).toEqual([]);
  });

  it('removes the results when the subscription expires', async () => {
    const { services } = await renderSearch();
    await searchAndWaitFor('yogur', yogurt.name);

    services.billing.updateState({ isSubscribed: false });
    await setAppState('background');
    await setAppState('active');
    await screen.findByText('Search without scanning');

    expect(screen.queryByText(yogurt.name)).toBeNull();
  });
});
