import { act, screen } from '@testing-library/react-native';
import {
  askAndAwaitReply,
  askQuestion,
  createReply,
  navigateToChat,
  openChat,
  product,
  replyText,
  typeQuestion,
} from '../../test/chatFlow';
import { createErrorResponse } from '../../test/fakeApi';
import { launchApp, pressButton } from '../../test/renderApp';

const emergencyText = 'My throat is closing';

it("heads the chat with the product's name, score and seal count", async () => {
  await openChat();

  expect(
    await screen.findByRole('heading', { name: 'Arepa de maíz, 70 out of 100, Good, 1 seal' }),
  ).toBeOnTheScreen();
});

it('sends a suggested question', async () => {
  const { listBodies } = await openChat();

  await pressButton('Why does it have the sugars seal?');
  await screen.findByText(replyText);

  expect(listBodies()).toEqual([
    {
      barcode: product.barcode,
      message: 'Why does it have the sugars seal?',
      language: 'en',
      previousMessages: [],
    },
  ]);
});

it('puts the disclaimer under every reply', async () => {
  await openChat();

  await askAndAwaitReply('First');
  await askAndAwaitReply('Second');

  expect(screen.getAllByText(/does not replace advice/)).toHaveLength(2);
});

it('sends only the last three exchanges', async () => {
  const { listBodies } = await openChat();

  for (const text of ['1', '2', '3', '4', '5']) await askAndAwaitReply(text);

  expect(listBodies()[4].previousMessages.map(({ text }) => text)).toEqual([
    '2',
    replyText,
    '3',
    replyText,
    '4',
    replyText,
  ]);
});

it('reports a reply without its question', async () => {
  const { listBodies } = await openChat();
  await askAndAwaitReply();

  await pressButton('Report reply');
  await pressButton('It is offensive', 'radio');
  await pressButton('Send report');

  expect(listBodies('/reports')).toEqual([
    { kind: 'assistantReply', barcode: product.barcode, reason: 'offensive', reply: replyText },
  ]);
});

it('keeps an unsent question when the chat is reopened', async () => {
  await openChat();
  await typeQuestion('Is it salty?');
  await pressButton('Back');

  await pressButton('Ask the assistant');

  expect(await screen.findByDisplayValue('Is it salty?')).toBeOnTheScreen();
});

it('deletes the chat after a confirmation', async () => {
  await openChat();
  await askAndAwaitReply();

  await pressButton('Chat options');
  await pressButton('Delete this chat');
  await pressButton('Delete this chat');

  expect(await screen.findByText('What do you want to know?')).toBeOnTheScreen();
});

describe('a question in flight', () => {
  const neverRespond = () => new Promise(() => undefined);

  it('shows the typing indicator', async () => {
    jest.useFakeTimers();
    await openChat({ respond: neverRespond });

    await askQuestion();

    expect(await screen.findByLabelText('The assistant is typing')).toBeOnTheScreen();
  });

  it('keeps a reply that arrives after the screen has closed', async () => {
    let resolveResponse;
    await openChat({ respond: () => new Promise((resolve) => (resolveResponse = resolve)) });
    await askQuestion();
    await pressButton('Back');

    await act(async () => resolveResponse(createReply()));
    await pressButton('Ask the assistant');

    expect(await screen.findByText(replyText)).toBeOnTheScreen();
  });

  it('can be retried after a restart', async () => {
    jest.useFakeTimers();
    const { services, fakeApi } = await openChat({ respond: neverRespond });
    await askQuestion();

    await launchApp(services);
    fakeApi.addRoute('POST', /^\/assistant$/, () => createReply());
    await navigateToChat();
    await pressButton('Try again');

    expect(await screen.findByText(replyText)).toBeOnTheScreen();
  });
});

describe('a failed question', () => {
  it('appears once after a retry', async () => {
    const { fakeApi } = await openChat();
    fakeApi.isOffline = true;
    await askQuestion('Is it sweet?');
    await screen.findByText('No connection, try again');

    fakeApi.isOffline = false;
    await pressButton('Try again');
    await screen.findByText(replyText);

    expect(screen.getAllByText('Is it sweet?')).toHaveLength(1);
  });

  it.each([
    [429, 'installLimitReached', /Daily limit reached.*midnight, Colombia time/],
    [429, 'addressLimitReached', /Your network reached/],
    [429, 'serviceLimitReached', /at capacity/],
    [504, 'assistantTimeout', /took too long/],
    [500, 'internalError', /got no reply/],
  ])('explains %i %s', async (status, code, expectedText) => {
    await openChat({ respond: () => createErrorResponse(status, code) });

    await askQuestion();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('the remaining count', () => {
  it('appears with the reset time when it is low', async () => {
    await openChat({ respond: () => createReply(5) });

    await askQuestion();

    expect(await screen.findByText(/5 messages left today.*midnight, Colombia time/)).toBeOnTheScreen();
  });

  it('is forgotten after the reset', async () => {
    await openChat({ settings: { assistantQuota: { remainingCount: 0, resetsAt: Date.now() - 1 } } });
    await screen.findByText('What do you want to know?');

    expect(screen.queryByText(/Daily limit/)).toBeNull();
  });
});

describe('an emergency', () => {
  it('offers a call to 123 offline, at the limit and before the notice', async () => {
    const assistantQuota = { remainingCount: 0, resetsAt: Date.now() + 3_600_000 };
    const { fakeApi, services } = await openChat({
      settings: { assistantQuota, assistantNoticeAccepted: false },
    });
    fakeApi.isOffline = true;

    await askQuestion(emergencyText);
    await pressButton('Call 123');

    expect(services.openUrl).toHaveBeenCalledWith('tel:123');
  });

  it('is not sent with a later question', async () => {
    const { listBodies } = await openChat();
    await askQuestion(emergencyText);
    await screen.findByText('Get help now');

    await askAndAwaitReply();

    expect(JSON.stringify(listBodies())).not.toContain(emergencyText);
  });
});

describe('without a subscription', () => {
  const paywallText = 'The assistant comes with the subscription.';

  async function openChatAfterExpiry() {
    const context = await openChat();
    await askAndAwaitReply();
    context.services.billing.updateState({ isSubscribed: false });
    await launchApp(context.services);
    await navigateToChat();
  }

  it('opens the Paywall instead of an empty chat', async () => {
    await openChat({ isSubscriber: false });

    expect(await screen.findByText(paywallText)).toBeOnTheScreen();
  });

  it('shows a stored chat', async () => {
    await openChatAfterExpiry();

    expect(await screen.findByText(replyText)).toBeOnTheScreen();
  });

  it('opens the Paywall on sending', async () => {
    await openChatAfterExpiry();

    await askQuestion();

    expect(await screen.findByText(paywallText)).toBeOnTheScreen();
  });
});
