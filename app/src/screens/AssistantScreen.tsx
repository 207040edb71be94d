import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChatHeader } from '../components/assistant/ChatHeader';
import { ChatOptionsSheet } from '../components/assistant/ChatOptionsSheet';
import { ChatStatus } from '../components/assistant/ChatStatus';
import { ChatWelcome } from '../components/assistant/ChatWelcome';
import { Composer } from '../components/assistant/Composer';
import { ExchangeList } from '../components/assistant/ExchangeList';
import { listSuggestions } from '../components/assistant/listSuggestions';
import { PrivacyDetails } from '../components/assistant/PrivacyDetails';
import { ReportReplySheet } from '../components/assistant/ReportReplySheet';
import { Suggestions } from '../components/assistant/Suggestions';
import { Button, Screen, Sheet } from '../components/ui';
import { useAskQuestion } from '../hooks/useAskQuestion';
import { useRemainingCount } from '../hooks/useAssistantQuota';
import { useChatExchanges, type ChatExchange } from '../hooks/useChat';
import { useLanguage } from '../hooks/useLocale';
import { useScanRecord } from '../hooks/useScanRecord';
import type { ScreenProps } from '../navigation/routes';

export function AssistantScreen({ route }: ScreenProps<'Assistant'>) {
  const { barcode } = route.params;
  const { t } = useTranslation();
  const language = useLanguage();
  const record = useScanRecord(barcode).data ?? null;
  const exchanges = useChatExchanges(barcode);
  const isAtLimit = useRemainingCount() === 0;
  const isAwaitingReply = exchanges?.some(({ isPending }) => isPending) ?? false;
  const { draft, setDraft, canSendDraft, askQuestion, isNoticeOpen, acceptNotice, declineNotice } =
    useAskQuestion(barcode, isAwaitingReply);
  const [openSheet, setOpenSheet] = useState<'options' | 'report' | null>(null);
  const [reportedReply, setReportedReply] = useState('');
  const closeSheet = () => setOpenSheet(null);

  function reportReply({ reply }: ChatExchange) {
    setReportedReply(reply?.text ?? '');
    setOpenSheet('report');
  }

  const suggestions =
    exchanges && !isAtLimit && !isAwaitingReply ? (
      <Suggestions
        suggestions={listSuggestions(t, language, record, exchanges)}
        isCompact={exchanges.length > 0}
        onSelect={askQuestion}
      />
    ) : null;

  return (
    <Screen
      isScrollable={false}
      header={<ChatHeader product={record?.product ?? null} onOpenOptions={() => setOpenSheet('options')} />}
      footer={
        <>
          <ChatStatus />
          <Composer
            text={draft}
            canSend={canSendDraft}
            onChangeText={setDraft}
            onSend={() => askQuestion(draft)}
          />
        </>
      }
    >
      {exchanges?.length === 0 && <ChatWelcome>{suggestions}</ChatWelcome>}
      {exchanges && exchanges.length > 0 && (
        <ExchangeList
          exchanges={exchanges}
          footer={suggestions}
          onRetry={isAwaitingReply ? undefined : ({ text, id }) => askQuestion(text, id)}
          onReport={reportReply}
        />
      )}
      <Sheet
        isOpen={isNoticeOpen}
        title={t('assistant.notice.title')}
        onClose={declineNotice}
        footer={<Button label={t('assistant.notice.accept')} onPress={acceptNotice} />}
      >
        <PrivacyDetails />
      </Sheet>
      <ChatOptionsSheet
        barcode={barcode}
        hasMessages={Boolean(exchanges?.length)}
        isOpen={openSheet === 'options'}
        onClose={closeSheet}
      />
      <ReportReplySheet
        barcode={barcode}
        reply={reportedReply}
        isOpen={openSheet === 'report'}
        onClose={closeSheet}
      />
    </Screen>
  );
}
