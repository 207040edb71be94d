import { emptyHealthProfile } from '@pilas/core/alerts';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildProduct } from '../../../../test/fixtures/build-product';
import { renderComponent } from '../../../test/renderComponent';
import { ProductDetails } from './ProductDetails';

const cookies = buildProduct({
  nutrients: { sodiumMg: 360 },
  ingredientsText:
    'Harina de trigo, suero de leche, sal, lecitina de girasol, rojo 40. Puede contener trazas de maní.',
});

function renderDetails(product, { profile = {}, ...options } = {}) {
  return renderComponent(
    <ProductDetails product={product} storedAlternatives={[]} isFavorite={false} snapshotNotice={null} />,
    { settings: { healthProfile: { ...emptyHealthProfile, ...profile } }, ...options },
  );
}

describe('additives and ingredients', () => {
  it("opens an additive's source from its row", async () => {
    await renderDetails(cookies);

    fireEvent.press(screen.getByRole('button', { name: /E129, Moderate risk$/ }));

    expect(screen.getByText(/^Source: .*1333\/2008/)).toBeOnTheScreen();
  });

  it('says that additives are unknown without an ingredient list', async () => {
    await renderDetails(buildProduct({ ingredientsText: null }));

    expect(screen.getByText(/we do not know which additives it has/)).toBeOnTheScreen();
  });

  it('highlights a trace in the ingredient text', async () => {
    await renderDetails(cookies);

    expect(screen.getByText('maní')).toHaveStyle({ fontWeight: '700', fontStyle: 'italic' });
  });

  it('lists allergens and traces as chips', async () => {
    await renderDetails(cookies);

    expect(screen.getAllByText(/^(Gluten|Traces of peanut)$/)).toHaveLength(2);
  });

  describe('with many additives', () => {
    const cake = buildProduct({ ingredientsText: 'Harina de trigo, E129, E330, E322, E300, E500, E290.' });
    const additiveRowName = /, E\d+, /;

    it('collapses those without a known risk', async () => {
      await renderDetails(cake);

      expect(screen.getAllByRole('button', { name: additiveRowName })).toHaveLength(4);
    });

    it('shows all of them on request', async () => {
      await renderDetails(cake);

      fireEvent.press(screen.getByRole('button', { name: 'Show all 6 additives' }));

      expect(screen.getAllByRole('button', { name: additiveRowName })).toHaveLength(6);
    });

    it('never collapses one with a risk', async () => {
      await renderDetails(buildProduct({ ingredientsText: 'Agua, E129, E102, E110, E211, E250, E330.' }));

      expect(screen.getAllByRole('button', { name: additiveRowName })).toHaveLength(5);
    });
  });
});

describe('alerts', () => {
  function renderAsSubscriber(product, profile) {
    return renderDetails(product, { isSubscriber: true, profile });
  }

  it.each([
    ['an allergen', { allergens: ['milk'] }, /Contains milk.*Because of “suero de leche”/],
    ['a trace', { allergens: ['peanut'] }, /May contain traces of peanut.*Because of “maní”/],
    ['a condition', { conditions: ['hypertension'] }, /Alert: hypertension.*seals: excess sodium/],
    ['a diet', { diets: ['lowSodium'] }, /Alert: low-sodium.*360 mg per 100 g.*is 120 mg/],
    ['an avoided ingredient', { avoidedIngredients: ['sal'] }, /Contains sal.*Because of “sal”/],
  ])('lists %s with its evidence', async (_, profile, expectedText) => {
    await renderAsSubscriber(cookies, profile);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
  });

  it('groups the rules that cannot be verified for one reason', async () => {
    await renderAsSubscriber(buildProduct({ ingredientsText: null }), { allergens: ['milk', 'egg', 'soy'] });

    expect(screen.getByRole('alert')).toHaveTextContent(/Cannot verify: milk, egg and soy.*ingredient list/);
  });

  it('gives one warning vibration for triggered alerts', async () => {
    const { services } = await renderAsSubscriber(cookies, { allergens: ['milk', 'peanut'] });

    expect(services.vibrate.mock.calls.filter(([kind]) => kind === 'warning')).toHaveLength(1);
  });

  it('gives no warning vibration without a match', async () => {
    const { services } = await renderAsSubscriber(cookies, { allergens: ['fish'] });

    expect(services.vibrate).not.toHaveBeenCalledWith('warning');
  });

  it('tells the user to check the package when nothing matches', async () => {
    await renderAsSubscriber(cookies, { allergens: ['fish'] });

    expect(screen.getByText(/no match with your alerts.*check the package/)).toBeOnTheScreen();
  });

  it('says that alerts are off for a profile without a subscription', async () => {
    await renderDetails(cookies, { profile: { allergens: ['milk'] } });

    expect(screen.getByText('Your alerts are off')).toBeOnTheScreen();
  });
});
