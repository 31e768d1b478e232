import sharp from 'sharp';

const GAP_PX = 36;
const CORNER_RADIUS_PX = 40;
const BACKGROUND_COLOR = '#dde5eb';

/** Returns one PNG with `screenshots`, which have the same size, side by side and with rounded corners. */
export async function composeRow(screenshots) {
  const { width, height } = await sharp(screenshots[0]).metadata();
  const cornerMask = Buffer.from(
    `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="${CORNER_RADIUS_PX}"/></svg>`,
  );
  const layers = await Promise.all(
    screenshots.map(async (screenshot, index) => ({
      input: await sharp(screenshot)
        .composite([{ input: cornerMask, blend: 'dest-in' }])
        .toBuffer(),
      left: GAP_PX + index * (width + GAP_PX),
      top: GAP_PX,
    })),
  );
  const rowSize = { width: GAP_PX + screenshots.length * (width + GAP_PX), height: height + 2 * GAP_PX };

  return sharp({ create: { ...rowSize, channels: 3, background: BACKGROUND_COLOR } })
    .composite(layers)
    .png({ palette: true, effort: 10, compressionLevel: 9 })
    .toBuffer();
}
