import { createCanvas, Path2D } from '@napi-rs/canvas';
import { scatter } from '../scatter.js';

/** The side of a texture. It divides a tile's, so textures run on from one tile to the next. */
const TEXTURE_PIXELS = 128;

const circle = (r) => `M${-r} 0a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

/**
 * A `mark` is an SVG path in pixels, repeated `across` times each way. It is filled unless it has a
 * `pen` width. `stray` moves it off its row, and `vary` shrinks some, both from 0 to 1.
 */
const TEXTURES = {
  trees: { mark: circle(3.2), pen: 1.1, across: 4, stray: 0.7, vary: 0.25 },
  bushes: { mark: 'M-3 1.5a3 3 0 0 1 6 0', pen: 1.1, across: 6, stray: 0.7, vary: 0.3 },
  stones: { mark: 'M-1.8 1.2L-.4 -1.8L1.9 -.3L1 1.6Z', across: 14, stray: 0.9, vary: 0.65 },
  crags: { mark: 'M-4 3L-1 -3L1 0L4 -2', pen: 1, across: 9, stray: 0.9, vary: 0.5, turn: 1.6 },
  reeds: { mark: 'M-7 0H7M-3 4H3', pen: 1.2, across: 6, stray: 0.2 },
  fruitTrees: { mark: circle(1.8), across: 8 },
  vines: { mark: 'M0 -3.5V3.5', pen: 1.2, across: 10 },
  speckle: { mark: circle(3.4), across: 18, stray: 1, vary: 0.7 },
};

function drawMark(context, { mark, pen, across, stray = 0, vary = 0, turn = 0 }, column, row) {
  const cell = TEXTURE_PIXELS / across;
  // Marks beyond one side repeat those of the other, so that the texture tiles.
  const ownRow = (row + across) % across;
  const chance = (which) => scatter(ownRow * across + ((column + across) % across), which);
  const size = 1 - vary * chance(2);
  context.save();
  context.translate(
    (column + (ownRow % 2) / 2 + stray * (chance(0) - 0.5)) * cell,
    (row + 0.5 + stray * (chance(1) - 0.5)) * cell,
  );
  context.rotate(turn * (chance(3) - 0.5));
  context.scale(size, size);
  context.lineWidth = pen ?? 1;
  context[pen ? 'stroke' : 'fill'](new Path2D(mark));
  context.restore();
}

/** A square of marks on a ground colour, which can be repeated without a seam. */
export function drawTexture({ name, color }, ground) {
  const texture = TEXTURES[name];
  const context = createCanvas(TEXTURE_PIXELS, TEXTURE_PIXELS).getContext('2d');
  context.fillStyle = ground;
  context.fillRect(0, 0, TEXTURE_PIXELS, TEXTURE_PIXELS);
  Object.assign(context, {
    fillStyle: color,
    strokeStyle: color,
    lineCap: 'round',
    lineJoin: 'round',
  });
  for (let row = -1; row <= texture.across; row++) {
    for (let column = -1; column <= texture.across; column++) {
      drawMark(context, texture, column, row);
    }
  }
  return context.canvas;
}
