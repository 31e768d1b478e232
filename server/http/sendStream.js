import { pipeline } from 'node:stream/promises';

/** Sends `stream` as the body of `response`. A client that disconnects is not an error. */
export async function sendStream(stream, response) {
  try {
    await pipeline(stream, response);
  } catch (error) {
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  }
}
