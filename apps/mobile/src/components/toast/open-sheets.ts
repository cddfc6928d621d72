import { useEffect } from 'react';
import Toast from 'react-native-toast-message';
import { create } from 'zustand';

export const useOpenSheets = create(() => ({ count: 0 }));

/** A sheet takes the bottom of the screen, so the toast there goes, and later ones show at the top. */
export function useRoomForSheet(): void {
  useEffect(() => {
    const add = (change: number): void => useOpenSheets.setState(({ count }) => ({ count: count + change }));
    Toast.hide();
    add(1);
    return () => add(-1);
  }, []);
}
