// The keypad's text is an optional "-", digits and at most one ",".
export const SIGN_KEY = '+/−';
export const DECIMAL_KEY = ',';
export const BACKSPACE_KEY = 'backspace';

const VALID_TEXT = /^-?\d{0,6}(,\d{0,3})?$/;

/** Returns `text` after `key` is pressed. A key that would make it invalid changes nothing. */
export function applyKey(text, key) {
  if (key === BACKSPACE_KEY) return text.slice(0, -1);
  if (key === SIGN_KEY) return text.startsWith('-') ? text.slice(1) : `-${text}`;

  const nextText = (text + key).replace(/^(-?)0(?=\d)/, '$1').replace(/^-?(?=,)/, '$&0');
  return VALID_TEXT.test(nextText) ? nextText : text;
}
