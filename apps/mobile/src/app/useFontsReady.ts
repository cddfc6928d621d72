import { useFonts } from 'expo-font';
import { fontFiles } from '@/constants/typography';

/** A phone measures text once, so it waits for the font. */
export function useFontsReady(): boolean {
  const [loaded, error] = useFonts(fontFiles);
  return loaded || error !== null;
}
