import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 300;

/** Returns the trimmed `text` once typing has paused. Clearing the text applies at once. */
export function useSearchQuery(text) {
  const trimmedText = text.trim();
  const [query, setQuery] = useState(trimmedText);
  if (trimmedText === '' && query !== '') setQuery('');

  useEffect(() => {
    const timer = setTimeout(() => setQuery(trimmedText), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [trimmedText]);

  return query;
}
