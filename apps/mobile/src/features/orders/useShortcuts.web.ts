import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { Shortcuts } from './useShortcuts';

/** Only moving repeats while a key is held, so leaning on a key cannot act on one order after another. */
const REPEATING = ['j', 'k'];

/** Listens while the screen shows, no sheet is open and no field is being typed in. */
export function useShortcuts(shortcuts: Shortcuts): void {
  // Asked at each key, because useIsFocused would draw the whole list again on every change of screen.
  const navigation = useNavigation();
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const key = event.key?.toLowerCase();
    const action = shortcuts[key];
    if (!action || !navigation.isFocused() || event.ctrlKey || event.metaKey || event.altKey) return;
    if (event.repeat && !REPEATING.includes(key)) return;
    if (document.querySelector('[aria-modal="true"], input:focus, textarea:focus')) return;
    event.preventDefault();
    action();
  });
  useEffect(() => {
    const listener = (event: KeyboardEvent): void => onKey(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, []);
}
