import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { ChatExchange } from '../../hooks/useChat';
import { useScrollToLastReply } from '../../hooks/useScrollToLastReply';
import { spacing } from '../../theme';
import { ExchangeView } from './ExchangeView';

interface Props {
  /** Oldest first. */
  exchanges: ChatExchange[];
  /** Follows the last exchange. */
  footer: ReactElement | null;
  onRetry?: (exchange: ChatExchange) => void;
  onReport: (exchange: ChatExchange) => void;
}

/** Inverted, so that it opens at the last message and keeps it in view when the keyboard appears. */
export function ExchangeList({ exchanges, footer, onRetry, onReport }: Props) {
  const lastExchange = exchanges.at(-1);
  const { listRef, onListLayout, onReplyLayout, onFooterLayout } = useScrollToLastReply(lastExchange);

  return (
    <FlatList
      ref={listRef}
      inverted
      onLayout={onListLayout}
      data={[...exchanges].reverse()}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <ExchangeView
          exchange={item}
          onRetry={onRetry && (() => onRetry(item))}
          onReport={() => onReport(item)}
          onReplyLayout={item === lastExchange ? onReplyLayout : undefined}
        />
      )}
      ListHeaderComponent={<View onLayout={onFooterLayout}>{footer}</View>}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // The end of an inverted list is its top, where a short chat starts.
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: spacing.gap,
    paddingHorizontal: spacing.screen,
    paddingTop: 4,
    paddingBottom: spacing.gap,
  },
});
