import { emptyHealthProfile, maxAvoidedIngredientCount } from '@pilas/core/alerts';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { openTab, pressButton, renderApp, setAppState } from '../../test/renderApp';
import { readSettings } from '../storage/settings';

async function renderProfile(profileEntries = {}, isSubscriber = true) {
  const healthProfile = { ...emptyHealthProfile, ...profileEntries };
  const context = await renderApp({ isSubscriber, settings: { healthProfile } });
  await openTab('Settings');
  await pressButton(/^Profile & Alerts/);
  return { ...context, readProfile: async () => (await readSettings(context.database)).healthProfile };
}

async function typeIngredient(text) {
  await pressButton('Add an ingredient');
  fireEvent.changeText(await screen.findByLabelText('Ingredient or additive'), text);
}

describe('rules', () => {
  it('has a switch for each of the 10 allergens, 5 diets and 4 conditions', async () => {
    await renderProfile();

    expect(screen.getAllByRole('switch')).toHaveLength(19);
  });

  it('stores each enabled rule in its group', async () => {
    const { readProfile } = await renderProfile();

    for (const name of [/^Sulfites/, /^Keto/, /^Diabetes/]) await pressButton(name, 'switch');

    expect(await readProfile()).toMatchObject({
      allergens: ['sulfites'],
      diets: ['keto'],
      conditions: ['diabetes'],
    });
  });

  it('keeps both of two changes made before the screen updates', async () => {
    const { readProfile } = await renderProfile();
    const switches = screen.getAllByRole('switch', { name: /^(Milk|Peanut)/ });

    await act(async () => switches.forEach((element) => fireEvent.press(element)));

    expect((await readProfile()).allergens).toEqual(['milk', 'peanut']);
  });

  it('removes only the disabled rule', async () => {
    const { readProfile } = await renderProfile({ allergens: ['milk', 'egg'] });

    await pressButton(/^Milk/, 'switch');

    expect((await readProfile()).allergens).toEqual(['egg']);
  });

  it('sends no request when the profile changes', async () => {
    const { fakeApi } = await renderProfile();

    await pressButton(/^Milk/, 'switch');

    expect(fakeApi.requests).toEqual([]);
  });

  it("states a diet's limits", async () => {
    await renderProfile();

    expect(screen.getByText('Over 5 g of sugars per 100 g, or 2.5 g per 100 ml')).toBeOnTheScreen();
  });
});

describe('ingredients to avoid', () => {
  it('stores an added word', async () => {
    const { readProfile } = await renderProfile();

    await typeIngredient(' jengibre ');
    await pressButton('Add');

    expect((await readProfile()).avoidedIngredients).toEqual(['jengibre']);
  });

  it('removes a word', async () => {
    const { readProfile } = await renderProfile({ avoidedIngredients: ['jengibre', 'canela'] });

    await pressButton('Remove jengibre');

    expect((await readProfile()).avoidedIngredients).toEqual(['canela']);
  });

  it('names a known additive as it is typed', async () => {
    await renderProfile();

    await typeIngredient('amarillo 5');

    expect(screen.getByText(/^Additive E102: Tartrazine/)).toBeOnTheScreen();
  });

  it('refuses a duplicate, and names the existing word', async () => {
    await renderProfile({ avoidedIngredients: ['tartrazina'] });

    await typeIngredient('E102');
    await pressButton('Add');

    expect(screen.getByText('It is already on your list as “tartrazina”.')).toBeOnTheScreen();
  });

  it('replaces the add button with the limit when the list is full', async () => {
    await renderProfile({
      avoidedIngredients: Array.from({ length: maxAvoidedIngredientCount }, (_, index) => `fruta ${index}`),
    });

    expect(screen.getByText(/^You have reached the limit of 30/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add an ingredient' })).toBeNull();
  });
});

describe('without a subscription', () => {
  it('is locked', async () => {
    await renderProfile({}, false);

    expect(screen.getByRole('button', { name: 'See plans' })).toBeOnTheScreen();
    expect(screen.queryByRole('switch')).toBeNull();
  });

  it('shows the kept profile and says that alerts are off after an expiry', async () => {
    const { services } = await renderProfile({ allergens: ['milk'] });

    services.billing.updateState({ isSubscribed: false });
    await setAppState('background');
    await setAppState('active');

    expect(await screen.findByText('Your alerts are off')).toBeOnTheScreen();
    expect(screen.getByText('Milk')).toBeOnTheScreen();
  });
});
