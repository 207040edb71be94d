import { screen, waitFor } from '@testing-library/react-native';
import { buildProduct } from '../../../../../test/fixtures/build-product';
import {
  barcode,
  createContributionContext,
  listRequests,
  openContribute,
  openReview,
  seedDraft,
  submitPath,
  typeInField,
} from '../../../../test/contributionFlow';
import { pressButton } from '../../../../test/renderApp';
import { findDraft } from '../../../storage/drafts';

async function openForm() {
  const context = await createContributionContext();
  await openReview(context);
  return context;
}

async function submitAndReadBody(context) {
  await pressButton('Submit product');
  await screen.findByText(/^Thank you/);
  return listRequests(context, submitPath).at(-1).body;
}

it.each(['3,7', '3.7'])('submits %s as 3.7', async (text) => {
  const context = await openForm();

  await typeInField('Total sugars, in g', text);

  expect((await submitAndReadBody(context)).nutrients.sugarsG).toBe(3.7);
});

it('converts per-serving amounts to per 100 g', async () => {
  const context = await openForm();

  await pressButton('Per serving', 'radio');
  await typeInField('Serving size, in g', '80');
  await typeInField('Calories, in kcal', '400');

  expect((await submitAndReadBody(context)).nutrients.energyKcal).toBe(500);
});

it('converts salt to sodium', async () => {
  const context = await openForm();

  await pressButton('Lists salt, not sodium', 'checkbox');
  await typeInField('Salt, in g', '3');

  expect((await submitAndReadBody(context)).nutrients.sodiumMg).toBe(1200);
});

it('submits a prepared drink per 100 ml', async () => {
  const context = await openForm();

  await pressButton('ml', 'radio');
  await pressButton('Values as prepared', 'checkbox');

  expect(await submitAndReadBody(context)).toMatchObject({ isLiquid: true, preparation: 'prepared' });
});

it('submits a category that was found without its accents', async () => {
  const context = await openForm();
  await pressButton(/^Category/);

  await typeInField('Search categories', 'atun');
  await pressButton(/tuna/i, 'radio');

  expect((await submitAndReadBody(context)).categoryId).toMatch(/tuna|fish/i);
});

it('warns about an amount that disagrees with the serving column', async () => {
  await openForm();

  await typeInField('Sodium, in mg', '1840');

  expect(await screen.findByText('Check this: the serving column gives 466 mg per 100 g.')).toBeOnTheScreen();
});

it('flags kJ that were typed as kcal before Submit', async () => {
  await openForm();

  await typeInField('Calories, in kcal', '1674');

  expect(await screen.findByText(/too high/)).toBeOnTheScreen();
});

it.each(['Name', 'Calories, in kcal'])('refuses to submit without "%s"', async (label) => {
  const context = await openForm();
  await typeInField(label, '');

  await pressButton('Submit product');

  expect(await screen.findByText('This is required.')).toBeOnTheScreen();
  expect(listRequests(context, submitPath)).toEqual([]);
});

it('keeps edits after a restart', async () => {
  const context = await openForm();
  await typeInField('Name', 'Rosquitas de la abuela');
  await waitFor(async () => expect((await findDraft(context.database, barcode)).hasEdits).toBe(true));

  await openContribute(context);

  expect(await screen.findByDisplayValue('Rosquitas de la abuela')).toBeOnTheScreen();
});

describe('completion', () => {
  async function openCompletion() {
    const product = buildProduct({
      barcode,
      name: 'Achiras',
      nutrients: { energyKcal: null, sodiumMg: 466 },
    });
    const context = await createContributionContext({ history: [{ product }] });
    await seedDraft(context, { mode: 'complete' });
    await openContribute(context);
    return context;
  }

  it('keeps the known name in place of the extracted one', async () => {
    await openCompletion();

    expect(await screen.findByDisplayValue('Achiras')).toBeOnTheScreen();
  });

  it('names a changed known value as waiting for a moderator', async () => {
    await openCompletion();

    await typeInField('Name', 'Achiras del Huila');

    expect(await screen.findByText(/will review these changes: name/)).toBeOnTheScreen();
  });

  it('says after Submit that a correction waits for a moderator', async () => {
    const { contributions } = await openCompletion();
    contributions.hasPendingCorrection = true;

    await pressButton('Submit product');

    expect(await screen.findByText(/will review the values you changed/)).toBeOnTheScreen();
  });
});
