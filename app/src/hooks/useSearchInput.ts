import { useEffect, useState } from 'react';

const debounceDelayMs = 250;

/** `query` follows the trimmed `input` once typing pauses, and at once when the input is emptied. */
export function useSearchInput() {
  const [input, setInput] = useState('');
  const [query, setQuery] = useState('');

  useEffect(() => {
    const timeoutId = setTimeout(() => setQuery(input.trim()), debounceDelayMs);
    return () => clearTimeout(timeoutId);
  }, [input]);

  function changeInput(text: string) {
    setInput(text);
    if (text.trim() === '') setQuery('');
  }

  return { input, query, changeInput };
}
