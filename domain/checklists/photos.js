export const PHOTO_QUALITY = 0.7;
const MAX_PHOTO_EDGE_PX = 1600;

/** Returns the size at which a captured photo is stored: at most 1600 px on the long edge, and never enlarged. */
export function computePhotoSize({ width, height }) {
  const scale = Math.min(1, MAX_PHOTO_EDGE_PX / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
