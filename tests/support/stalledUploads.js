import http from 'node:http';

const BOUNDARY = 'StalledUploadBoundary';
const PART_START = `--${BOUNDARY}\r\nContent-Disposition: form-data; name="file"; filename="photo.jpg"\r\n\r\n`;

/** Starts a photo upload of 5 MB that stops after `bytes`. Returns `{request, status}`; `status` is set by a response. */
export function startStalledUpload(apiUrl, { token }, store, bytes = 'partial') {
  const request = http.request(`${apiUrl}/media?store=${store.id}&id=${crypto.randomUUID()}`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': `multipart/form-data; boundary=${BOUNDARY}`,
      'Content-Length': 5 * 1024 * 1024,
    },
  });
  const upload = { request, status: null, error: null };
  request.on('response', (response) => (upload.status = response.resume().statusCode));
  request.on('error', (error) => (upload.error = error));
  request.write(PART_START);
  request.write(bytes);
  return upload;
}
