import { screen } from '@testing-library/react-native';
import { askAndAwaitReply, askQuestion, openChat, product, replyText } from '../../../test/chatFlow';
import { pressButton } from '../../../test/renderApp';

const healthProfile = { allergens: ['peanut'], diets: [], conditions: [], avoidedIngredients: [] };

async function toggleProfileSharing() {
  await pressButton('Chat options');
  await pressButton(/Share my health profile/, 'switch');
  await pressButton('Close');
}

describe('the notice', () => {
  const settings = { assistantNoticeAccepted: false, healthProfile };

  it('holds the first message', async () => {
    const { listBodies } = await openChat({ settings });

    await askQuestion();
    await screen.findByText(/go to an external AI service/);

    expect(listBodies()).toEqual([]);
  });

  it('keeps the draft when it is closed', async () => {
    await openChat({ settings });
    await askQuestion('Is it sweet?');

    await pressButton('Close');

    expect(screen.getByLabelText('Type your question')).toHaveDisplayValue('Is it sweet?');
  });

  it('does not share the profile when it is accepted', async () => {
    const { listBodies } = await openChat({ settings });
    await askQuestion();

    await pressButton('Accept and send');
    await screen.findByText(replyText);

    expect(listBodies()[0]).not.toHaveProperty('healthProfile');
  });
});

describe('the profile toggle', () => {
  it('sends the profile once it is on', async () => {
    const { listBodies } = await openChat({ settings: { healthProfile } });

    await toggleProfileSharing();
    await askAndAwaitReply();

    expect(listBodies()[0].healthProfile).toEqual(healthProfile);
  });

  it('sends neither the profile nor the replies based on it once it is off', async () => {
    const { listBodies } = await openChat({ settings: { healthProfile, sharesProfileWithAssistant: true } });
    await askAndAwaitReply('First');

    await toggleProfileSharing();
    await askAndAwaitReply('Second');

    expect(listBodies()[1]).toEqual({
      barcode: product.barcode,
      message: 'Second',
      language: 'en',
      previousMessages: [],
    });
  });
});
