import { useState } from 'react';
import { useDebounced } from './useDebounced';

export interface Search {
  /** The props of a SearchField. */
  field: { value: string; onChange(text: string): void };
  /** What to ask the server for, once the typing pauses. */
  q: string;
}

export function useSearch(): Search {
  const [value, onChange] = useState('');
  return { field: { value, onChange }, q: useDebounced(value.trim()) };
}
