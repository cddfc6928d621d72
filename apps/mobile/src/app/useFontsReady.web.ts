import { FontDisplay, loadAsync } from 'expo-font';
import { iconFont, textFonts } from './fonts';

const swappedIn = Object.entries(textFonts).map(([name, uri]) => [name, { uri, display: FontDisplay.SWAP }]);

// Before the first render, or each icon would be drawn twice. A font that fails leaves the system's in its place.
loadAsync({ ...Object.fromEntries(swappedIn), ...iconFont }).catch(() => undefined);

/** A browser paints at once and swaps the font in. */
export function useFontsReady(): boolean {
  return true;
}
