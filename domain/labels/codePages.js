import { removeAccents } from '../input/index.js';

const FIRST_UPPER_BYTE = 0x80;
const LATIN_1_UPPER_HALF = Array.from({ length: 0x80 }, (_value, index) =>
  index > 0x20 ? String.fromCharCode(FIRST_UPPER_BYTE + index) : ' ',
).join('');

// The characters of bytes 0x80–0xFF. UTF-8 is limited to Latin-1, which every printer's built-in font has.
const UPPER_HALVES = {
  ascii: '',
  cp850:
    'ÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜø£Ø×ƒáíóúñÑªº¿®¬½¼¡«»░▒▓│┤ÁÂÀ©╣║╗╝¢¥┐' +
    '└┴┬├─┼ãÃ╚╔╩╦╠═╬¤ðÐÊËÈıÍÎÏ┘┌█▄¦Ì▀ÓßÔÒõÕµþÞÚÛÙýÝ¯´ ±‗¾¶§÷¸°¨·¹³²■',
  cp860:
    'ÇüéâãàÁçêÊèÍÔìÃÂÉÀÈôõòÚùÌÕÜ¢£Ù₧ÓáíóúñÑªº¿Ò¬½¼¡«»░▒▓│┤╡╢╖╕╣║╗╝╜╛┐' +
    '└┴┬├─┼╞╟╚╔╩╦╠═╬╧╨╤╥╙╘╒╓╫╪┘┌█▄▌▐▀αßΓπΣσµτΦΘΩδ∞φε∩≡±≥≤⌠⌡÷≈°∙·√ⁿ²■',
  utf8: LATIN_1_UPPER_HALF,
  windows1252: LATIN_1_UPPER_HALF,
};

const REPLACEMENTS = [
  [/[\0-\x1f\x7f-\x9f\s]/g, ' '],
  // Invisible formatting characters, and emoji.
  [/[\u00ad\u200b-\u200f\u202a-\u202e\u2060\u2600-\u27bf\u{1f000}-\u{1faff}]|\ufe0f/gu, ''],
  [/[‘’]/g, "'"],
  [/[“”]/g, '"'],
  [/[‐‑–—−•]/g, '-'],
  // A backslash starts an escape sequence in ZPL and TSPL.
  [/[\\⁄]/g, '/'],
  [/×/g, 'x'],
];

function applyReplacements(text) {
  return REPLACEMENTS.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text);
}

function transliterateCharacter(character) {
  if (character === '°') return '';
  const text = applyReplacements(removeAccents(character.normalize('NFKD')));
  // The space keeps 1½ from reading as 11/2.
  return (/^\d\/\d$/.test(text) ? ` ${text}` : text).replace(/[^ -~]+/g, '?');
}

/** Returns `text` on one line, with only printable characters that `codePage` has. */
export function convertToPrintable(text, codePage) {
  return applyReplacements(text.normalize('NFC'))
    .replace(/[^ -~]/gu, (character) =>
      UPPER_HALVES[codePage].includes(character) ? character : transliterateCharacter(character),
    )
    .replace(/ +/g, ' ')
    .trim();
}

/** Encodes text from `convertToPrintable` in `codePage`, as a binary string: one character per byte. */
export function encodeText(text, codePage) {
  return text.replace(/[^ -~]/g, (character) => {
    const code = FIRST_UPPER_BYTE + UPPER_HALVES[codePage].indexOf(character);
    return codePage === 'utf8'
      ? String.fromCharCode(0xc0 | (code >> 6), 0x80 | (code & 0x3f))
      : String.fromCharCode(code);
  });
}
