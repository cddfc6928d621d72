// Draws the pictures in assets/. Run it with `node scripts/draw-icons.mjs` after changing the mark.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const NAVY = '#151D4F';
const ORANGE = '#F97316';

/** A carton with its tape as a gap, so that it also reads in one colour. */
function carton(x, y, colour) {
  return `<path transform="translate(${x} ${y})" fill="${colour}"
    d="M4 0h7v9.5a1.5 1.5 0 0 0 1.5 1.5h3a1.5 1.5 0 0 0 1.5-1.5V0h7a4 4 0 0 1 4 4v19a4 4 0 0 1-4 4H4a4 4 0 0 1-4-4V4a4 4 0 0 1 4-4z"/>`;
}

const STACK = carton(-14, -30, ORANGE) + carton(-29.5, 0, '#FFFFFF') + carton(1.5, 0, '#FFFFFF');
const ground = (radius) => `<rect x="-50" y="-50" width="100" height="100" rx="${radius}" fill="${NAVY}"/>`;

const PICTURES = [
  { name: 'icon', size: 1024, drawing: ground(0) + STACK },
  // Android crops this one to a circle of 61% of its width.
  { name: 'adaptive-icon', size: 1024, drawing: `<g transform="scale(.68)">${STACK}</g>` },
  { name: 'logo', size: 192, drawing: ground(24) + STACK },
];

for (const { name, size, drawing } of PICTURES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="-50 -50 100 100">${drawing}</svg>`;
  const file = fileURLToPath(new URL(`../assets/${name}.png`, import.meta.url));
  await sharp(Buffer.from(svg)).png({ palette: true }).toFile(file);
}
