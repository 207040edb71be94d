import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { launchApp, pressButton, renderApp } from '../../test/renderApp';

const firstLaunch = { settings: { disclaimerAccepted: false } };

function swipeToPage(index) {
  const contentOffset = { x: index * Dimensions.get('window').width, y: 0 };
  fireEvent.scroll(screen.getByTestId('onboarding-pager'), { nativeEvent: { contentOffset } });
}

it('offers "I understand" only on the disclaimer page', async () => {
  await renderApp(firstLaunch);

  swipeToPage(2);

  expect(screen.queryByRole('button', { name: 'I understand' })).toBeNull();
});

it('leads to the Scanner after the disclaimer is accepted', async () => {
  await renderApp(firstLaunch);
  swipeToPage(3);

  await pressButton('I understand');

  expect(await screen.findByText('Point at the barcode')).toBeOnTheScreen();
});

it('does not appear on the next launch', async () => {
  const { services } = await renderApp(firstLaunch);
  swipeToPage(3);
  await pressButton('I understand');

  await launchApp(services);

  expect(screen.getByText('Point at the barcode')).toBeOnTheScreen();
});
