import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildProduct } from '../../../test/fixtures/build-product';
import { fakeCamera } from '../../test/fakeCamera';
import { enterBarcode, openTab, pressButton, renderApp, setAppState } from '../../test/renderApp';
import { readSettings } from '../storage/settings';

const product = buildProduct({ barcode: '4260122390014', name: 'Arepa de maíz' });

/** Delivers every read in one tick, as expo-camera does. */
async function readFrames(type, ...frames) {
  const { onBarcodeScanned } = screen.getByTestId('camera').props;
  await act(async () => frames.forEach((data) => onBarcodeScanned({ type, data })));
}

function listLookupPaths(fakeApi) {
  return fakeApi.requests.map(({ path }) => path).filter((path) => /^\/products\/\d+$/.test(path));
}

function queryCamera() {
  return screen.queryByTestId('camera', { includeHiddenElements: true });
}

describe('camera reads', () => {
  it('looks up only the code that was read twice', async () => {
    const { fakeApi } = await renderApp({ products: [product] });

    await readFrames('ean8', '18151535');
    await readFrames('ean13', product.barcode, product.barcode);
    await screen.findByText(product.name);

    expect(listLookupPaths(fakeApi)).toEqual(['/products/4260122390014']);
  });

  it('treats five callbacks in one tick as one scan', async () => {
    const { fakeApi, services, database } = await renderApp({ products: [product] });

    await readFrames('ean13', ...Array(5).fill(product.barcode));
    await screen.findByText(product.name);

    expect({
      beepCount: services.playBeep.mock.calls.length,
      lookupCount: listLookupPaths(fakeApi).length,
      rowCount: (await database.selectRows('SELECT id FROM scan_records')).length,
      freeScansUsed: (await readSettings(database)).freeScansUsed,
    }).toEqual({ beepCount: 1, lookupCount: 1, rowCount: 1, freeScansUsed: 1 });
  });

  it('expands a UPC-E read by its reported symbology', async () => {
    const { fakeApi } = await renderApp();

    await readFrames('upc_e', '04963406', '04963406');

    expect(listLookupPaths(fakeApi)).toEqual(['/products/0049000006346']);
  });

  it('does not rescan a barcode that is still in view after going back', async () => {
    const { services } = await renderApp({ products: [product] });
    await readFrames('ean13', product.barcode, product.barcode);
    await screen.findByText(product.name);
    await pressButton('Back');

    await readFrames('ean13', product.barcode, product.barcode, product.barcode);

    expect(services.playBeep).toHaveBeenCalledTimes(1);
  });

  it('vibrates without a beep when the sound is off', async () => {
    const { services } = await renderApp({ products: [product], settings: { soundOn: false } });

    await readFrames('ean13', product.barcode, product.barcode);
    await screen.findByText(product.name);

    expect(services.vibrate).toHaveBeenCalledWith('success');
    expect(services.playBeep).not.toHaveBeenCalled();
  });

  it('shows a hint after 5 s without a read', async () => {
    jest.useFakeTimers();
    await renderApp();

    await act(() => jest.advanceTimersByTimeAsync(5000));

    expect(screen.getByText(/Move back a little, turn on the torch or type the code/)).toBeOnTheScreen();
  });
});

describe('camera lifecycle', () => {
  it('unmounts the camera on another tab', async () => {
    await renderApp();

    await openTab('History');

    expect(queryCamera()).toBeNull();
  });

  it('unmounts the camera behind another screen', async () => {
    await renderApp({ products: [product] });

    await enterBarcode(product.barcode);
    await screen.findByText(product.name);

    expect(queryCamera()).toBeNull();
  });

  it('unmounts the camera in the background', async () => {
    await renderApp();

    await setAppState('background');

    expect(queryCamera()).toBeNull();
  });

  it('turns the torch on', async () => {
    await renderApp();

    await pressButton('Turn on the torch');

    expect(queryCamera()).toHaveProp('enableTorch', true);
  });

  it('resumes with the torch off after the background', async () => {
    await renderApp();
    await pressButton('Turn on the torch');

    await setAppState('background');
    await setAppState('active');

    expect(queryCamera()).toHaveProp('enableTorch', false);
  });

  it('explains a camera that fails to start', async () => {
    await renderApp();

    fireEvent(queryCamera(), 'mountError');

    expect(screen.getByText('We could not open the camera')).toBeOnTheScreen();
  });
});

describe('camera permission', () => {
  it('asks for an undecided permission only after the explanation', async () => {
    fakeCamera.permission = 'undetermined';
    await renderApp();
    expect(queryCamera()).toBeNull();

    await pressButton('Continue');

    expect(queryCamera()).toBeOnTheScreen();
  });

  it('offers the system settings when the permission is denied', async () => {
    fakeCamera.permission = 'denied';
    const { services } = await renderApp();

    await pressButton('Open Settings');

    expect(services.openSystemSettings).toHaveBeenCalled();
  });

  it('starts the camera after the permission is granted in the system settings', async () => {
    fakeCamera.permission = 'denied';
    await renderApp();

    await setAppState('background');
    fakeCamera.permission = 'granted';
    await setAppState('active');

    expect(queryCamera()).toBeOnTheScreen();
  });
});

describe('manual entry', () => {
  it('shows a check digit message and sends no request', async () => {
    const { fakeApi } = await renderApp();

    await enterBarcode('4311501062448');

    expect(screen.getByText(/does not match the check digit/)).toBeOnTheScreen();
    expect(fakeApi.requests).toEqual([]);
  });

  it('tries 8 digits as EAN-8 and then as UPC-E', async () => {
    const upcProduct = buildProduct({ barcode: '0012345000065', name: 'Gaseosa importada' });
    await renderApp({ products: [upcProduct] });

    await enterBarcode('01234565');

    expect(await screen.findByText(upcProduct.name)).toBeOnTheScreen();
  });

  it.each(['2406024003177', '9780306406157'])(
    'sends no request for the non-product code %s',
    async (barcode) => {
      const { fakeApi } = await renderApp();

      await enterBarcode(barcode);

      expect(fakeApi.requests).toEqual([]);
    },
  );
});

describe('free scan indicator', () => {
  it('shows that one free scan is left', async () => {
    await renderApp();

    expect(screen.getByText('1 free scan')).toBeOnTheScreen();
  });

  it('is absent for a subscriber', async () => {
    await renderApp({ isSubscriber: true });

    expect(screen.queryByText('1 free scan')).toBeNull();
  });
});
