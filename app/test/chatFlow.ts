import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildProduct } from '../../test/fixtures/build-product';
import { createJsonResponse } from './fakeApi';
import { enterBarcode, pressButton, renderApp } from './renderApp';

export const product = buildProduct({ ingredientsText: 'Maíz, azúcar.', nutrients: { sugarsG: 30 } });
export const replyText = 'It has 30 g of sugars.';

export function createReply(remainingMessageCount = 39) {
  return createJsonResponse({ reply: replyText, referral: null, remainingMessageCount });
}

export async function navigateToChat() {
  await enterBarcode(product.barcode);
  await pressButton('Ask the assistant');
}

export async function openChat({ settings = {}, respond = () => createReply(), isSubscriber = true } = {}) {
  const context = await renderApp({
    products: [product],
    isSubscriber,
    settings: { assistantNoticeAccepted: true, ...settings },
  });
  context.fakeApi.addRoute('POST', /^\/assistant$/, respond);
  await navigateToChat();
  const listBodies = (path = '/assistant') =>
    context.fakeApi.requests.filter((request) => request.path === path).map(({ body }) => body);
  return { ...context, listBodies };
}

export async function typeQuestion(text) {
  const input = await screen.findByLabelText('Type your question');
  await act(async () => fireEvent.changeText(input, text));
}

export async function askQuestion(text = 'Is it sweet?') {
  await typeQuestion(text);
  await pressButton('Send');
}

export async function askAndAwaitReply(text) {
  const replyCount = screen.queryAllByText(replyText).length;
  await askQuestion(text);
  await waitFor(() => expect(screen.getAllByText(replyText)).toHaveLength(replyCount + 1));
}
