import sharp from 'sharp';

/** The grey level, from 0 to 255, of each pixel in a `{x, y, width, height}` of the screen. */
export async function greysIn(page, clip) {
  return sharp(await page.screenshot({ clip }))
    .removeAlpha()
    .toColourspace('b-w')
    .raw()
    .toBuffer();
}

export const meanOf = (greys) => greys.reduce((sum, grey) => sum + grey, 0) / greys.length;

/** How far two pictures are apart, in grey levels for each pixel. */
export const gapBetween = (a, b) => meanOf(a.map((grey, index) => Math.abs(grey - b[index])));

/** A late answer adds pins or changes a caption, so a picture to compare with must wait for all. */
export const untilAnswered = (appFrame) =>
  appFrame.waitForFunction(() => window.tarnwayServices.queries.isFetching() === 0);
