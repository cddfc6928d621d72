// Draws the pictures in assets/. Run it with `node scripts/draw-icons.mjs` after changing the mark.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const NAVY = '#151D4F';
const ORANGE = '#F97316';

/** A carton cut out of a disc, so that it also reads in one colour. */
const MARK = `
  <mask id="carton">
    <circle r="50" fill="white"/>
    <path d="M0-25 22-12.5v25L0 25-22 12.5v-25z" stroke="black" stroke-width="6" stroke-linejoin="round"/>
    <path d="M-27-15 0 0 27-15M0 0v30" fill="none" stroke="white" stroke-width="3.5"/>
  </mask>
  <circle r="50" fill="${ORANGE}" mask="url(#carton)"/>`;

const markAt = (scale) => `<g transform="scale(${scale})">${MARK}</g>`;
const ground = (radius) => `<rect x="-50" y="-50" width="100" height="100" rx="${radius}" fill="${NAVY}"/>`;

const PICTURES = [
  { name: 'icon', size: 1024, drawing: ground(0) + markAt(0.76) },
  // Android may crop this one to a circle of 61% of its width.
  { name: 'adaptive-icon', size: 1024, drawing: markAt(0.52) },
  { name: 'logo', size: 192, drawing: ground(24) + markAt(0.84) },
];

for (const { name, size, drawing } of PICTURES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="-50 -50 100 100">${drawing}</svg>`;
  const file = fileURLToPath(new URL(`../assets/${name}.png`, import.meta.url));
  await sharp(Buffer.from(svg)).png({ palette: true }).toFile(file);
}
