// A cursor is encrypted, so that its transaction ids stay private and its content needs no validation.

export function encodeCursor(cipher, state) {
  return cipher.encrypt(JSON.stringify(state)).toString('base64url');
}

/** Returns the state in `cursor`, or null when this server's key did not encrypt it. */
export function decodeCursor(cipher, cursor) {
  try {
    return JSON.parse(cipher.decrypt(Buffer.from(cursor, 'base64url')));
  } catch {
    return null;
  }
}
