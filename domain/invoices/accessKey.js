// An access key is: state 2, YYMM 4, issuer 14, model 2, series 3, number 9, emission type 1, code 8, check digit 1.
const ACCESS_KEY_PATTERN = /^\d{6}[0-9A-Z]{12}\d{26}$/;

export function isAccessKey(text) {
  return ACCESS_KEY_PATTERN.test(text);
}

/** Returns the modulo 11 check digit of `text`. A character's value is its ASCII code minus 48. */
export function computeCheckDigit(text) {
  const weightedSum = [...text]
    .reverse()
    .reduce((sum, character, index) => sum + (character.charCodeAt(0) - 48) * (2 + (index % 8)), 0);
  const remainder = weightedSum % 11;
  return String(remainder < 2 ? 0 : 11 - remainder);
}

export function hasValidCheckDigit(accessKey) {
  return accessKey.endsWith(computeCheckDigit(accessKey.slice(0, -1)));
}

/** Returns the number that is printed on the invoice. */
export function getInvoiceNumber(accessKey) {
  return Number(accessKey.slice(25, 34));
}

/** Returns the 8 characters that all branches of a legal entity share, and that one certificate covers. */
export function getTaxIdRoot(taxId) {
  return taxId.slice(0, 8);
}
