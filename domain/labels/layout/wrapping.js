import { removeAccents } from '../../input/index.js';

const ELLIPSIS = '...';

// Advance widths of ZPL's font 0 as fractions of the font's width, rounded up. Other characters count as 1.
const CHARACTERS_BY_ADVANCE = {
  0.28: " '|/:;Ifijlt{}",
  0.34: '!"(),.[]`rºª',
  0.45: 'Jcksvxyz°',
  0.5: '#$*+0123456789<=>?EFLTZ^_abdeghnopqu~',
  0.56: 'ABCKPSVXY',
  0.62: 'DGHNOQRU',
  0.67: '&w',
  0.84: '%@WMm',
  0.9: '-',
};
const ADVANCES = new Map(
  Object.entries(CHARACTERS_BY_ADVANCE).flatMap(([advance, characters]) =>
    Array.from(characters, (character) => [character, Number(advance)]),
  ),
);

function measureCharacter(character, font) {
  if (!font.isProportional) return font.width;
  return font.width * (ADVANCES.get(character) ?? ADVANCES.get(removeAccents(character)) ?? 1);
}

/** Returns how many leading characters of `text` fit in `maxWidth` dots, and at least 1. */
function countFittingCharacters(text, font, maxWidth) {
  let width = 0;
  for (let index = 0; index < text.length; index += 1) {
    width += measureCharacter(text[index], font);
    if (width > maxWidth) return Math.max(index, 1);
  }
  return text.length;
}

function truncateText(text, font, maxWidth) {
  const ellipsisWidth = ELLIPSIS.length * measureCharacter('.', font);
  return text.slice(0, countFittingCharacters(text, font, maxWidth - ellipsisWidth)).trimEnd() + ELLIPSIS;
}

/** Breaks `text` at spaces, or inside a word wider than `maxWidth`. What exceeds `maxLineCount` becomes "...". */
function wrapText(text, font, maxWidth, maxLineCount) {
  const lines = [];
  let remainder = text;
  let isIntact = true;
  while (true) {
    const fittingCount = countFittingCharacters(remainder, font, maxWidth);
    if (fittingCount === remainder.length) return { lines: [...lines, remainder], isIntact };
    if (lines.length + 1 >= maxLineCount) {
      return { lines: [...lines, truncateText(remainder, font, maxWidth)], isIntact: false, isTruncated: true };
    }

    const spaceIndex = remainder.lastIndexOf(' ', fittingCount);
    const breakIndex = spaceIndex > 0 ? spaceIndex : fittingCount;
    isIntact &&= spaceIndex > 0;
    lines.push(remainder.slice(0, breakIndex));
    remainder = remainder.slice(breakIndex).trimStart();
  }
}

/**
 * Returns `{font, lines, isTruncated?}` for the first of `lineCounts`, and then of `fonts`, with which `text` fits with
 * its words intact, else for the last.
 */
export function fitText(text, fonts, { maxWidth, maxHeight, lineCounts }) {
  let candidate;
  for (const lineCount of lineCounts) {
    for (const font of fonts) {
      candidate = { font, ...wrapText(text, font, maxWidth, Math.min(lineCount, Math.floor(maxHeight / font.height))) };
      if (candidate.isIntact && font.height <= maxHeight) return candidate;
    }
  }
  return candidate;
}
