// A CSV file does not state its code page, and jschardet confuses Excel's three in about 5% of Portuguese files.
import iconv from 'iconv-lite';

export const SUPPORTED_CODE_PAGE = 'windows-1252';
// Excel's "CSV (Macintosh)" and "CSV (MS-DOS)".
const OTHER_CODE_PAGES = ['macintosh', 'cp850'];

// Ã, Ë and Õ are limited to their usual spellings, because they are how another code page reads Ç, Ó and Í.
const UPPERCASE_ACCENT = '(?:[ÀÁÂÄÇÈÉÊÍÎÏÑÓÔÖÚÛÜ]|Ã(?![AUau])|(?<=[AO])Ë|Õ(?=E(?!I)))';
// The characters beyond ASCII that names have, each only where a name can have it.
const PLAUSIBLE_PATTERN = new RegExp(
  [
    '(?<!\\p{Lu}{2})[àáâãäçèéêëíîïñóôõöúûü](?!\\p{Lu})',
    `(?<!\\p{L})${UPPERCASE_ACCENT}`,
    `(?<!\\p{Ll})${UPPERCASE_ACCENT}(?!\\p{Ll})`,
    '(?<!\\p{L})[“‘¼½¾]',
    '”(?<=“[^“]{1,120})',
    '[’´–—ªº°®™\\u00a0]',
  ].join('|'),
  'gu',
);
// An unassigned byte, or UTF-8 in a file that mixes encodings (FeijÃ£o).
const INVALID_PATTERN = /\ufffd|Ã[¡¢£§©ª³´µºƒ‡‰\u00ad]/;

function countPlausibleCharacters(text) {
  return text.length - text.replace(PLAUSIBLE_PATTERN, '').length;
}

/** Tells whether `bytes` read better in SUPPORTED_CODE_PAGE than in each other one. A tie is ambiguous, so false. */
export function isSupportedCodePage(bytes) {
  const text = iconv.decode(bytes, SUPPORTED_CODE_PAGE);
  if (INVALID_PATTERN.test(text)) return false;
  const plausibleCount = countPlausibleCharacters(text);
  return OTHER_CODE_PAGES.every((codePage) => countPlausibleCharacters(iconv.decode(bytes, codePage)) < plausibleCount);
}
