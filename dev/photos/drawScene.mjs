// Mountain scenes that stand in for photographs. They are drawn on a canvas of 800 × 600.
import { sumBy } from '@tarnway/core/numbers';
import { randomLcg } from 'd3-random';
import sharp from 'sharp';
import { createNoise2D } from 'simplex-noise';

/** The sky from the top down, and the ridges from the farthest. */
const LIGHTS = {
  noon: {
    sky: ['#3F86D4', '#D3E8F7'],
    ridges: ['#A9BFD8', '#7793B0', '#48705F'],
    ground: '#6F9A48',
  },
  dusk: {
    sky: ['#3B3F7A', '#FBB273'],
    ridges: ['#B9859A', '#7D5E86', '#463D63'],
    ground: '#39443C',
  },
  haze: {
    sky: ['#8A97A6', '#E2E6E9'],
    ridges: ['#B9C3CC', '#8B9CA3', '#566F66'],
    ground: '#617C47',
  },
};

const TRAIL = '<path d="M250 600q190-70 150-105t60-45q-70 15-25 45t-15 105z" fill="#C4AE85"/>';

const SUBJECTS = {
  lake: `<ellipse cx="400" cy="515" rx="370" ry="58" fill="#3E97B5"/>
    <path d="M210 495h150m90 18h130m-300 22h170" stroke="#CDEBF3" stroke-width="3"/>`,
  cross: `<path d="M270 600l70-100 60-30 70 35 80 95z" fill="#6E6A70"/>
    <path d="M400 480V230m-62 68h124" stroke="#2E2018" stroke-width="15"/>`,
  hut: `<path d="M300 520V410h210v110z" fill="#8A5A34"/><path d="M272 418l133-92 133 92z" fill="#4B3226"/>
    <path d="M325 440h36v32h-36zm124 0h36v32h-36z" fill="#FFD98A"/>
    <path d="M386 448h38v72h-38z" fill="#3A261B"/>`,
  castle: `<path d="M270 520V270h22v20h22v-20h22v20h22v-20h22v130l50-14 40 30 60-8 20 112z" fill="#A09A8E"/>
    <path d="M316 330h18v38h-18zM430 520v-42a24 24 0 0 1 48 0v42z" fill="#3B3833"/>`,
  fallenTree: `${TRAIL}<path d="M190 555l420-62" stroke="#54371F" stroke-width="28"/>
    <path d="M380 527l34-66m60 52l46-50m-80 56l40 40" stroke="#54371F" stroke-width="9"/>`,
  snow: `${TRAIL}<path d="M60 500q250-50 480-22t190 42q-200 50-440 26T60 500z" fill="#F4F8FC"/>`,
};

function ridge(noise, color, depth) {
  const heightAt = (x) =>
    sumBy([1, 2.3, 5, 13], (wave) => noise((x * wave) / 420, depth * 9) / wave);
  const points = Array.from(
    { length: 101 },
    (_, step) => `${step * 8} ${235 + depth * 80 + heightAt(step * 8) * (62 - depth * 18)}`,
  );
  return `<path d="M0 600L${points.join('L')}V600z" fill="${color}"/>`;
}

function spruce(random, index) {
  const x = index % 2 ? random() * 150 : 800 - random() * 150;
  return `<path transform="translate(${x} ${470 + index * 11}) scale(${0.7 + index * 0.09})"
    d="M0-90l16 32H8l16 28H13L32 0h-64l19-30h-11l16-28h-8z" fill="${index % 3 ? '#1F4030' : '#2B523A'}"/>`;
}

/** A sharp image of a `subject` in a `light`. The `seed` shapes its mountains. */
export function drawScene({
  subject = 'hut',
  light = 'noon',
  seed = 1,
  width = 1200,
  height = 900,
}) {
  const { sky, ridges, ground } = LIGHTS[light];
  const random = randomLcg(seed);
  const noise = createNoise2D(random);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
      viewBox="0 0 800 600" preserveAspectRatio="xMidYMid slice">
    <linearGradient id="sky" x2="0" y2="0.5">
      <stop stop-color="${sky[0]}"/><stop offset="1" stop-color="${sky[1]}"/>
    </linearGradient>
    <rect width="800" height="600" fill="url(#sky)"/>
    <circle cx="${120 + random() * 560}" cy="130" r="34" fill="#FFF6DC" opacity="0.85"/>
    ${ridges.map((color, depth) => ridge(noise, color, depth)).join('')}
    <path d="M0 600V462q400-36 800 0v138z" fill="${ground}"/>
    ${SUBJECTS[subject]}
    ${Array.from({ length: 14 }, (_, index) => spruce(random, index)).join('')}
  </svg>`;
  return sharp(Buffer.from(svg));
}
