import sharp from 'sharp';
import { drawKitchenPicture } from '../../dev/fakes/kitchenPicture.js';

/** Returns the bytes of a picture in `format`. Each `seed` gives different bytes. */
export function renderPicture(seed, format) {
  const picture = sharp(Buffer.from(drawKitchenPicture(seed)));
  return picture.toFormat(format).toBuffer();
}

export const JPEG = await renderPicture(1, 'jpeg');

/** Has valid markers and a valid frame header, but its first quantization table has become a comment. */
export const UNDECODABLE_JPEG = Buffer.from(JPEG.toString('latin1').replace('\xff\xdb', '\xff\xfe'), 'latin1');
