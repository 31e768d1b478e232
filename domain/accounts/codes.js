export const ONE_TIME_CODE_LENGTH = 10;

const SIGN_IN_QR_PREFIX = 'PRUMO:CODE:';

/** Splits a one-time code into groups that are easy to read and type. */
export function formatOneTimeCode(code) {
  return code.match(/.{1,5}/g).join('-');
}

export function buildSignInQrText(code) {
  return SIGN_IN_QR_PREFIX + code;
}

/** Returns the sign-in code in the text of a QR code, or null for any other QR code. */
export function parseSignInQrText(text) {
  return text.startsWith(SIGN_IN_QR_PREFIX) ? text.slice(SIGN_IN_QR_PREFIX.length) : null;
}
