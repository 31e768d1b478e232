export const PDF_MIME_TYPE = 'application/pdf';
export const JPEG_MIME_TYPE = 'image/jpeg';

// Each character of a marker is one byte.
const FILE_TYPES = {
  [PDF_MIME_TYPE]: { extension: 'pdf', startMarker: '%PDF-', endMarker: '%%EOF' },
  [JPEG_MIME_TYPE]: { extension: 'jpg', startMarker: '\xff\xd8\xff', endMarker: '\xff\xd9' },
  'image/png': { extension: 'png', startMarker: '\x89PNG', endMarker: 'IEND' },
};

export const DOCUMENT_MIME_TYPES = Object.keys(FILE_TYPES);

function hasMarkerAt(bytes, marker, offset) {
  return String.fromCharCode(...bytes.subarray(offset, offset + marker.length)) === marker;
}

/** Searches backwards through all of `bytes`, because cameras and signing tools append data after the end marker. */
function hasEndMarker(bytes, marker) {
  const firstByte = marker.charCodeAt(0);
  for (let offset = bytes.lastIndexOf(firstByte); offset > 0; offset = bytes.lastIndexOf(firstByte, offset - 1)) {
    if (hasMarkerAt(bytes, marker, offset)) return true;
  }
  return false;
}

/** Returns the MIME type of the Uint8Array `bytes`, or null when it is truncated or not one of DOCUMENT_MIME_TYPES. */
export function detectDocumentMimeType(bytes) {
  const mimeType = DOCUMENT_MIME_TYPES.find((type) => hasMarkerAt(bytes, FILE_TYPES[type].startMarker, 0));
  return mimeType && hasEndMarker(bytes, FILE_TYPES[mimeType].endMarker) ? mimeType : null;
}

export function getFileExtension(mimeType) {
  return FILE_TYPES[mimeType].extension;
}
