import { fireEvent, screen } from '@testing-library/react-native';
import { buildProduct } from '../../../../test/fixtures/build-product';
import { createJsonResponse } from '../../../test/fakeApi';
import { enterBarcode, pressButton, renderApp } from '../../../test/renderApp';

const product = buildProduct();

async function openSheet() {
  const { fakeApi, services } = await renderApp({ products: [product] });
  fakeApi.addRoute('POST', /^\/reports$/, () => createJsonResponse({ id: services.createId() }, 201));
  await enterBarcode(product.barcode);
  await pressButton('Report wrong data');
  return fakeApi;
}

async function sendReport(note) {
  await pressButton('Nutrition table', 'radio');
  fireEvent.changeText(screen.getByLabelText('Note (optional)'), note);
  await pressButton('Send report');
}

it('requires a reason', async () => {
  await openSheet();

  expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
});

it('sends the reason and the note', async () => {
  const fakeApi = await openSheet();

  await sendReport('El sodio es 90 mg');
  await screen.findByText('Thanks for telling us');

  expect(fakeApi.requests.find(({ path }) => path === '/reports').body).toEqual({
    kind: 'product',
    barcode: product.barcode,
    reason: 'nutrients',
    note: 'El sodio es 90 mg',
  });
});

it('keeps the note after a failure', async () => {
  const fakeApi = await openSheet();
  fakeApi.isOffline = true;

  await sendReport('El sodio es 90 mg');
  await screen.findByText(/We could not send the report/);

  expect(screen.getByDisplayValue('El sodio es 90 mg')).toBeOnTheScreen();
});
