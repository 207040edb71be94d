import { defaultScoringRules } from '@pilas/core/scoring';
import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { buildProduct } from '../../../test/fixtures/build-product';
import { createJsonResponse } from '../../test/fakeApi';
import { openProduct } from '../../test/openProduct';
import { pressButton } from '../../test/renderApp';

it("shows the server's thresholds", async () => {
  const { fakeApi } = await openProduct(buildProduct());
  const sealThresholds = { ...defaultScoringRules.sealThresholds, solidSodiumMg: 250 };
  fakeApi.addRoute('GET', /^\/scoring-rules$/, () =>
    createJsonResponse({ ...defaultScoringRules, sealThresholds }),
  );

  await pressButton(/^100 out of 100/);

  expect(await screen.findByText(/from 250 mg in 100 g/)).toBeOnTheScreen();
});

it('shows the default thresholds when offline', async () => {
  const { fakeApi } = await openProduct(buildProduct());
  fakeApi.isOffline = true;

  await pressButton('How we calculate');

  expect(await screen.findByText(/from 300 mg in 100 g/)).toBeOnTheScreen();
});

it('scrolls to the seals when opened from the seal sheet', async () => {
  await openProduct(buildProduct());
  await pressButton('Why?');
  fireEvent.press(screen.getAllByRole('button', { name: 'How we calculate' })[0]);

  fireEvent(await screen.findByText('The warning seals'), 'layout', { nativeEvent: { layout: { y: 1200 } } });

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 1200, animated: false });
});
