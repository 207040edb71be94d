import { act, renderHook } from '@testing-library/react-native';
import { useScrollToLastReply } from './useScrollToLastReply';

function renderList({ replyHeight }) {
  const { result, rerender } = renderHook(useScrollToLastReply, { initialProps: { id: 'first', reply: {} } });
  const scrollToOffset = jest.fn();
  result.current.listRef.current = { scrollToOffset };
  const reportHeight = (handlerName, height) =>
    act(() => result.current[handlerName]({ nativeEvent: { layout: { height } } }));

  reportHeight('onListLayout', 500);
  reportHeight('onFooterLayout', 50);
  reportHeight('onReplyLayout', replyHeight);
  return { rerender, reportHeight, getOffset: () => scrollToOffset.mock.lastCall[0].offset };
}

it('stays at the end of the chat when the reply fits', () => {
  expect(renderList({ replyHeight: 200 }).getOffset()).toBe(0);
});

it('shows the start of a reply that is taller than the list', () => {
  expect(renderList({ replyHeight: 900 }).getOffset()).toBe(514);
});

it('does not scroll when the keyboard shortens the list', () => {
  const { reportHeight, getOffset } = renderList({ replyHeight: 300 });

  reportHeight('onListLayout', 200);

  expect(getOffset()).toBe(0);
});

it('returns to the end of the chat for a new question', () => {
  const { rerender, getOffset } = renderList({ replyHeight: 900 });

  rerender({ id: 'second', reply: null });

  expect(getOffset()).toBe(0);
});
