import { useRootNavigation } from '../navigation/routes';
import { useStoredExchanges } from './useChat';
import { useIsSubscriber } from './useSubscription';

/** A free user gets the Paywall, unless the product has a stored chat, which stays readable. */
export function useOpenAssistant(barcode: string): () => void {
  const navigation = useRootNavigation();
  const isSubscriber = useIsSubscriber();
  const hasChat = Boolean(useStoredExchanges(barcode)?.length);
  return () =>
    isSubscriber || hasChat
      ? navigation.navigate('Assistant', { barcode })
      : navigation.navigate('Paywall', { reason: 'assistant', barcode });
}
