// Excel's "CSV (Macintosh)" and "CSV (MS-DOS)" are read as Windows-1252, which turns their accents into other characters.

// What their common accents become and no name has, as in FeijÆo, CafŽ, L¡quido and PRE€O.
const MISREAD_ACCENT_PATTERN = /[\u0080-\u009f\ufffd‚ƒ†‡ˆ‰¢ÆÌŽ]|\p{L}[¡£‹€µ]\p{L}/u;
// An accent of Portuguese in a position where those files give none. That excludes çgua, LEÇO (LEÃO), HellmannÕs and
// OUTROSÉ (OUTROS…), and AntÃ´nio from a UTF-8 file with an invalid byte.
const CERTAIN_ACCENT_PATTERN =
  /[ãíôÁÚ]|[ÂÃ](?!\P{ASCII})|Í[^E]|[a-z][áâçéêñóõú](?![A-Z])|[A-Z][áâçéêóõú][a-z]|[A-Z]Ç[AU]|PREÇO|(?<!\w)[ÉÓ]\p{L}/u;

/** Tells whether a file's `text`, read as Windows-1252, may be garbled. Alone, `Lu’s` can be a misread `Luís`. */
export function isPossiblyGarbled(text) {
  const hasOnlyAmbiguousAccents = /\P{ASCII}/u.test(text) && !CERTAIN_ACCENT_PATTERN.test(text);
  return hasOnlyAmbiguousAccents || MISREAD_ACCENT_PATTERN.test(text);
}
