import probeImage from 'probe-image-size/sync.js';
import sharp from 'sharp';
import { BadRequestError } from '../../http/errors.js';

const START_MARKER = Buffer.from([0xff, 0xd8]);
const SCAN_MARKER = Buffer.from([0xff, 0xda]);
const END_MARKER = Buffer.from([0xff, 0xd9]);
// The app sends at most 1600 px on the long edge.
const MAX_PIXEL_COUNT = 4_000_000;
const RENDER_TIMEOUT_SECONDS = 2;
const THUMBNAIL_EDGE_PX = 240;
const THUMBNAIL_QUALITY = 60;

// No image is processed twice, so the operation cache would only keep photos in memory.
sharp.cache(false);

/** A truncated file has no end marker after its last scan. */
function isComplete(bytes) {
  const endIndex = bytes.lastIndexOf(END_MARKER);
  return bytes.indexOf(START_MARKER) === 0 && endIndex > 0 && !bytes.includes(SCAN_MARKER, endIndex);
}

/** Throws 400 unless `bytes` has the markers and the frame header of a JPEG. It does not decode the pixels. */
export function requireJpeg(bytes) {
  const header = isComplete(bytes) ? probeImage(bytes) : null;
  if (header?.type !== 'jpg') throw new BadRequestError('invalid_photo', 'file must be a complete JPEG image');
  if (header.width * header.height > MAX_PIXEL_COUNT) {
    const message = `file must have at most ${MAX_PIXEL_COUNT} pixels, received ${header.width}×${header.height}`;
    throw new BadRequestError('invalid_photo', message);
  }
}

export async function renderThumbnail(bytes) {
  // Earlier releases stored larger photos. A baseline one is decoded in strips, but a progressive one all at once.
  const { isProgressive } = await sharp(bytes, { failOn: 'none' }).metadata();
  return sharp(bytes, { failOn: 'none', autoOrient: true, ...(isProgressive && { limitInputPixels: MAX_PIXEL_COUNT }) })
    .timeout({ seconds: RENDER_TIMEOUT_SECONDS })
    .resize(THUMBNAIL_EDGE_PX, THUMBNAIL_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: THUMBNAIL_QUALITY })
    .toBuffer();
}
