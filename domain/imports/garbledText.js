// A CSV file does not state its code page, and jschardet confuses Excel's three in about 5% of Portuguese files.
// These rules reject text that was read as Windows-1252 but saved in another encoding.

// An unassigned byte, or UTF-8 in a file that mixes encodings (FeijÃ£o).
const INVALID_PATTERN = /[\u0080-\u009f\ufffd]|Ã[£©§¡³ªµº]/;

// What the accented letters of Mac Roman and code page 850 become.
const MISPLACED_PATTERNS = [
  /[‚ƒ„†‡ˆ‰‹›˜ŽŸ¢¤¦¶¨ÆÐÌÒ]/, // Feij‹o, FeijÆo, Caf‚
  /[\p{L}\d][¡£§¼ø¥]|[€£]\p{L}|\d»/u, // L¡via, 70ø, 2»
  /(?<!\p{L})(?:[çîòæåêµàÖ]\p{L}{2}|[A-Z][çîæµà](?!\p{L}))/u, // çgua, àleo, Sç
  /\b[A-Z]{2,}[à-ÿµ]|[A-Z][à-ÿµ][A-Z]|[a-z][À-Ö]|\p{Lu}Ö/u, // MARACUJç, LÖQUIDO
  /Ç(?![AOUaou])|[^AEIOU]ÇO\b|JOÇO|ÍES|äes/, // MANHÇ, PÇO, LIMÍES, Limäes
  /\p{L}’(?:[b-df-gj-mp-rv-z]|[nst]\p{L})|[au]’s|r’o|Õ/u, // L’via, Lu’s, Per’odo, DÕAvila
  /\p{L}—(?!\p{Lu})|[aeiou]–[aeiou]|™\p{Ll}|œ(?!u)|\p{L}“/u, // Jil—, Mu–oz, Ant™nio, Jœlia, Ant“nio
  /\p{L}\u00a0| … | Ë /u, // á as a no-break space, Frango … moda, FRANGO Ë MODA
];

// Accents that neither code page yields from a Portuguese word. Beside one, the symbols above are intended.
const PORTUGUESE_ACCENT_PATTERN = /[ãõíÃÁ]|[a-z][áéóúçêôâ]|[A-ZÇ][ÉÚú]|ÕES/;

/** Tells whether `text`, which was decoded as Windows-1252, has the symbols of another encoding in its words. */
export function isGarbledText(text) {
  if (INVALID_PATTERN.test(text)) return true;
  return !PORTUGUESE_ACCENT_PATTERN.test(text) && MISPLACED_PATTERNS.some((pattern) => pattern.test(text));
}
