import { useEffect } from 'react';
import { fontFiles } from '@/constants/typography';

// In a browser a required font is its address. An icon has no look-alike in a fallback font, so it waits unseen.
function loadFonts(): void {
  for (const [name, address] of Object.entries(fontFiles)) {
    const face = new FontFace(name, `url("${address}")`, { display: name === 'Ionicons' ? 'block' : 'swap' });
    document.fonts.add(face);
    face.load().catch(() => undefined);
  }
}

/** A browser paints at once and swaps the font in. */
export function useFontsReady(): boolean {
  useEffect(loadFonts, []);
  return true;
}
