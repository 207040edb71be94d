import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

/** The composer's text. A copy in the query cache restores it when the user leaves the chat and returns. */
export function useUnsentQuestion(barcode: string): [string, (text: string) => void] {
  const queryClient = useQueryClient();
  const queryKey = ['unsentQuestion', barcode];
  // Observing the query keeps it cached while the chat is open. The input needs synchronous state.
  const { data: cachedText } = useQuery<string>({ queryKey, queryFn: skipToken });
  const [text, setText] = useState(cachedText ?? '');

  function changeText(changedText: string) {
    setText(changedText);
    queryClient.setQueryData(queryKey, changedText);
  }

  return [text, changeText];
}
