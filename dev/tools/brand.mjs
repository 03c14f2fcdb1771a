// Draws Tarnway's mark, a tarn under a ridge with a way leading up, into assets/brand/.
// Run it after changing the drawing: node dev/tools/brand.mjs
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const NIGHT = '#101014';
const SKY = '#2563EB';
const SUN = '#FFC107';
const SNOW = '#FFFFFF';
const WATER = '#60A5FA';

/** The mark is a disc of this diameter, centred on the origin. */
const MARK_SPAN = 100;

const MARK = `
  <clipPath id="disc"><circle r="${MARK_SPAN / 2}" /></clipPath>
  <g clip-path="url(#disc)" stroke-width="3.4" stroke-linejoin="round" stroke-linecap="round">
    <path id="sky" fill="${SKY}" d="M-60 -60 H60 V20 H-60 Z" />
    <circle id="sun" fill="${SUN}" cx="-21" cy="-27" r="7" />
    <path id="ridge" fill="${SNOW}" stroke="${SNOW}" d="M-62 24 L-30 -10 L-19 -1 L10 -35 L63 24 Z" />
    <path id="way" fill="${NIGHT}" d="M-17 24 C-8 16 4 13.5 10.5 10.5 C12.5 9.5 12.5 8.5 10 7.7
      L-2 4.2 C-8.5 2.2 -8.5 -2.5 -2.5 -5 L11.5 -10.5 C13 -11.2 13 -12 11.5 -12.6
      L7.5 -14.4 C4.5 -15.8 4.3 -18 6 -20 L10.5 -25.5 L8.7 -19.6 C8.3 -18.3 8.8 -17.6 10 -17.2
      L16.5 -15 C21 -13.4 21 -9.5 16.5 -7.4 L4.5 -2.2 C3 -1.5 3 -0.7 4.7 -0.3
      L19 3 C28 5.2 28 12 20.5 15.5 C15 18 9 20.5 5 24 Z" />
    <path id="tarn" fill="${WATER}" d="M-60 23 H60 V60 H-60 Z" />
    <path id="ripples" stroke="${SNOW}" d="M-22 32 H6 M14 32 H22 M-9 40 H11" />
  </g>`;

/** Android's status bar keeps only the outline of a picture. */
const SILHOUETTE = `
  <g fill="${SNOW}" stroke="${SNOW}" stroke-width="8" stroke-linejoin="round" stroke-linecap="round">
    <path d="M-46 16 L-26 -12 L-15 -2 L10 -38 L46 16 Z M-30 34 H6 M20 34 H30" />
  </g>`;

/** `share` is how much of the picture's width the mark takes. */
const PICTURES = [
  { name: 'icon.png', size: 1024, share: 0.8, ground: NIGHT },
  // Android may mask everything outside a circle of 66 in 108.
  { name: 'adaptive-icon.png', size: 1024, share: 0.54 },
  // Android's splash screen masks everything outside a circle of two thirds.
  { name: 'splash.png', size: 1024, share: 0.66 },
  { name: 'favicon.png', size: 48, share: 1 },
  { name: 'notification.png', size: 96, share: 0.92, mark: SILHOUETTE },
];

function drawPicture({ size, share, ground = 'none', mark = MARK }) {
  const scale = (size * share) / MARK_SPAN;
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">
      <rect width="${size}" height="${size}" fill="${ground}" />
      <g transform="translate(${size / 2} ${size / 2}) scale(${scale})">${mark}</g>
    </svg>`;
}

for (const picture of PICTURES) {
  const image = sharp(Buffer.from(drawPicture(picture)));
  // The App Store refuses an icon that has an alpha channel, even an unused one.
  if ((await image.stats()).isOpaque) image.removeAlpha();
  const file = fileURLToPath(new URL(`../../assets/brand/${picture.name}`, import.meta.url));
  await image.png({ compressionLevel: 9 }).toFile(file);
}
