import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { FlatList, LayoutChangeEvent } from 'react-native';
import type { ChatExchange } from './useChat';

/** Covers the list's gaps and leaves the end of the question visible above the reply. */
const replyMargin = 64;

function useLayoutHeight() {
  const [height, setHeight] = useState(0);
  return { height, onLayout: ({ nativeEvent }: LayoutChangeEvent) => setHeight(nativeEvent.layout.height) };
}

/** Scrolls an inverted list to the end of the chat, or to the start of a last reply that does not fit. */
export function useScrollToLastReply(lastExchange: ChatExchange | undefined) {
  const listRef = useRef<FlatList<ChatExchange>>(null);
  const viewport = useLayoutHeight();
  const reply = useLayoutHeight();
  const footer = useLayoutHeight();
  const requiredHeight = lastExchange?.reply ? reply.height + footer.height + replyMargin : 0;

  // The keyboard changes the viewport's height, which must not move a reply that is being read.
  const scrollToLastReply = useEffectEvent(() => {
    listRef.current?.scrollToOffset({
      offset: Math.max(0, requiredHeight - viewport.height),
      animated: false,
    });
  });
  const isMeasured = viewport.height > 0;
  useEffect(() => {
    if (isMeasured) scrollToLastReply();
  }, [isMeasured, lastExchange?.id, requiredHeight]);

  return {
    listRef,
    onListLayout: viewport.onLayout,
    onReplyLayout: reply.onLayout,
    onFooterLayout: footer.onLayout,
  };
}
