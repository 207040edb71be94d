import { screen } from '@testing-library/react-native';
import { barcode, createContributionContext, seedDraft } from '../../test/contributionFlow';
import { enterBarcode, launchApp, renderApp } from '../../test/renderApp';

it('shows the barcode and offers to add the product', async () => {
  await renderApp();

  await enterBarcode(barcode);

  expect(await screen.findByRole('button', { name: 'Add this product' })).toBeOnTheScreen();
  expect(screen.getByText(barcode)).toBeOnTheScreen();
});

it.each([
  ['2406024003177', "This is the store's own code"],
  ['9780306406157', 'This does not look like food'],
])('explains %s and offers no contribution', async (code, title) => {
  await renderApp();

  await enterBarcode(code);

  expect(await screen.findByText(title)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add this product' })).toBeNull();
});

it('shows the status of an existing draft', async () => {
  const context = await createContributionContext();
  await seedDraft(context, { failure: 'alreadySubmitted' });
  await launchApp(context.services);

  await enterBarcode(barcode);

  expect(await screen.findByText('Already submitted')).toBeOnTheScreen();
});
