import { useEffect } from 'react';
import Toast from 'react-native-toast-message';
import { create } from 'zustand';

export const useBottomUsers = create(() => ({ count: 0 }));

/** For a sheet or a bar that takes the toasts' place: the one there goes, and later ones show at the top. */
export function useBottomOfScreen(taken = true): void {
  useEffect(() => {
    if (!taken) return;
    const add = (change: number): void => useBottomUsers.setState(({ count }) => ({ count: count + change }));
    Toast.hide();
    add(1);
    return () => add(-1);
  }, [taken]);
}
