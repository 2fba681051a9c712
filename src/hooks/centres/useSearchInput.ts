import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 600;
const MIN_DEBOUNCED_QUERY_LENGTH = 2;

interface SearchInput {
  text: string;
  /** The trimmed text as of the last pause in typing or the last submit. */
  query: string;
  changeText: (text: string) => void;
  submitQuery: () => void;
}

export function useSearchInput(): SearchInput {
  const [text, setText] = useState('');
  const [query, setQuery] = useState('');
  const trimmedText = text.trim();

  useEffect(() => {
    if (trimmedText.length < MIN_DEBOUNCED_QUERY_LENGTH || trimmedText === query) return;
    const timer = setTimeout(() => setQuery(trimmedText), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [trimmedText, query]);

  function changeText(nextText: string) {
    setText(nextText);
    if (nextText.trim() === '') setQuery('');
  }

  return { text, query, changeText, submitQuery: () => setQuery(trimmedText) };
}
