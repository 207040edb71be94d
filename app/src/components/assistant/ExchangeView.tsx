import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import type { ChatExchange } from '../../hooks/useChat';
import { fills, radii, spacing } from '../../theme';
import { AppText } from '../ui';
import { FailureLine } from './FailureLine';
import { ReplyBubble } from './ReplyBubble';
import { TypingIndicator } from './TypingIndicator';

interface Props {
  exchange: ChatExchange;
  onRetry?: () => void;
  onReport: () => void;
  onReplyLayout?: (event: LayoutChangeEvent) => void;
}

export function ExchangeView({ exchange, onRetry, onReport, onReplyLayout }: Props) {
  const { text, reply, isPending, error } = exchange;
  const { t } = useTranslation();
  return (
    <View style={styles.exchange}>
      <View style={styles.question}>
        <AppText selectable aria-label={t('assistant.questionLabel', { text })} style={styles.questionText}>
          {text}
        </AppText>
      </View>
      {reply && (
        <View onLayout={onReplyLayout}>
          <ReplyBubble reply={reply} onReport={onReport} />
        </View>
      )}
      {!reply && (isPending ? <TypingIndicator /> : <FailureLine error={error} onRetry={onRetry} />)}
    </View>
  );
}

const styles = StyleSheet.create({
  exchange: { gap: 10 },
  question: {
    alignSelf: 'flex-end',
    maxWidth: '86%',
    paddingHorizontal: spacing.card,
    paddingVertical: 11,
    borderRadius: radii.card,
    borderBottomRightRadius: 6,
    backgroundColor: fills.primary,
  },
  questionText: { color: fills.onPrimary },
});
