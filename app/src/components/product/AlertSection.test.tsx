import { screen } from '@testing-library/react-native';
import { buildProduct } from '../../../../test/fixtures/build-product';
import { openProduct } from '../../../test/openProduct';
import { pressButton } from '../../../test/renderApp';

const cookies = buildProduct({
  nutrients: { sodiumMg: 360 },
  ingredientsText: 'Harina de trigo, suero de leche, sal. Puede contener trazas de maní.',
});

function openAsSubscriber(product, profile) {
  return openProduct(product, { isSubscriber: true, profile });
}

it.each([
  ['an allergen', { allergens: ['milk'] }, /Contains milk.*Because of “suero de leche”/],
  ['a trace', { allergens: ['peanut'] }, /May contain traces of peanut.*Because of “maní”/],
  ['a condition', { conditions: ['hypertension'] }, /Alert: hypertension.*seals: excess sodium/],
  ['a diet', { diets: ['lowSodium'] }, /Alert: low-sodium.*360 mg per 100 g.*is 120 mg/],
  ['an avoided ingredient', { avoidedIngredients: ['sal'] }, /Contains sal.*Because of “sal”/],
])('lists %s with its evidence', async (_, profile, expectedText) => {
  await openAsSubscriber(cookies, profile);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
});

it('groups the rules that cannot be verified for one reason', async () => {
  await openAsSubscriber(buildProduct({ ingredientsText: null }), { allergens: ['milk', 'egg', 'soy'] });

  expect(screen.getByRole('alert')).toHaveTextContent(/Cannot verify: milk, egg and soy.*ingredient list/);
});

it('gives one warning vibration for triggered alerts', async () => {
  const { services } = await openAsSubscriber(cookies, { allergens: ['milk', 'peanut'] });

  expect(services.vibrate.mock.calls.filter(([kind]) => kind === 'warning')).toHaveLength(1);
});

it('gives no warning vibration without a match', async () => {
  const { services } = await openAsSubscriber(cookies, { allergens: ['fish'] });

  expect(services.vibrate).not.toHaveBeenCalledWith('warning');
});

it('tells the user to check the package when nothing matches', async () => {
  await openAsSubscriber(cookies, { allergens: ['fish'] });

  expect(screen.getByText(/no match with your alerts.*check the package/)).toBeOnTheScreen();
});

it('says that alerts are off for a profile without a subscription', async () => {
  await openProduct(cookies, { profile: { allergens: ['milk'] } });

  expect(screen.getByText('Your alerts are off')).toBeOnTheScreen();
});

it('leads a subscriber without a profile to Profile & Alerts', async () => {
  await openAsSubscriber(cookies, {});

  await pressButton(/Set up your alerts/);

  expect(await screen.findByRole('heading', { name: 'Profile & Alerts' })).toBeOnTheScreen();
});
