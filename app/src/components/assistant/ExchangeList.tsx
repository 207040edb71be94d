import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { ChatExchange } from '../../hooks/useChat';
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
  const listRef = useRef<FlatList<ChatExchange>>(null);
  const lastId = exchanges.at(-1)?.id;
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [lastId]);

  return (
    <FlatList
      ref={listRef}
      inverted
      data={[...exchanges].reverse()}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <ExchangeView
          exchange={item}
          onRetry={onRetry && (() => onRetry(item))}
          onReport={() => onReport(item)}
        />
      )}
      ListHeaderComponent={footer}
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
