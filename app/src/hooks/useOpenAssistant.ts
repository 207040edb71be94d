import { useMutation } from '@tanstack/react-query';
import { useRootNavigation } from '../navigation/routes';
import { listExchanges } from '../storage/chatMessages';
import { useAppContext } from './useAppContext';
import { useIsSubscriber } from './useSubscription';

/** A free user gets the Paywall, unless the product has a stored chat, which stays readable. */
export function useOpenAssistant(barcode: string): () => void {
  const navigation = useRootNavigation();
  const { database } = useAppContext();
  const isSubscriber = useIsSubscriber();
  const { mutate } = useMutation({
    async mutationFn() {
      const canOpenChat = isSubscriber || (await listExchanges(database, barcode)).length > 0;
      if (canOpenChat) navigation.navigate('Assistant', { barcode });
      else navigation.navigate('Paywall', { reason: 'assistant', barcode });
    },
  });
  return () => mutate();
}
