import { useFonts } from 'expo-font';
import { iconFont, textFonts } from './fonts';

/** A phone measures text once, so it waits for the font. */
export function useFontsReady(): boolean {
  const [loaded, error] = useFonts({ ...textFonts, ...iconFont });
  return loaded || error !== null;
}
