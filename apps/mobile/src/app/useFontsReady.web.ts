import { FontDisplay, loadAsync } from 'expo-font';
import { fontFiles } from '@/constants/typography';

for (const [name, uri] of Object.entries(fontFiles)) {
  loadAsync(name, { uri, display: FontDisplay.SWAP }).catch(() => undefined);
}

/** A browser paints at once and swaps the font in. */
export function useFontsReady(): boolean {
  return true;
}
