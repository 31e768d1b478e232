const MM_PER_INCH = 25.4;
const DIE_CUT_MARGIN_MM = 1.75;

// By paper width in mm. Most 80 mm printers fit 48 columns, but the Bematech MP-4200 TH and the Epson TM-T88 fit 42.
const ROLL_COLUMN_COUNTS = { 80: 42, 58: 32 };

/** Font A of receipt printers. */
export const ROLL_FONT = { width: 12, height: 24 };

export function convertToDots(lengthMm, dpi) {
  return Math.round((lengthMm * dpi) / MM_PER_INCH);
}

export function getDieCutMedia({ widthMm, heightMm, dpi }) {
  return {
    width: convertToDots(widthMm, dpi),
    height: convertToDots(heightMm, dpi),
    margin: convertToDots(DIE_CUT_MARGIN_MM, dpi),
    qrModuleSize: convertToDots(heightMm > 40 ? 0.5 : 0.36, dpi),
  };
}

export function getRollMedia({ widthMm }) {
  return { width: ROLL_COLUMN_COUNTS[widthMm] * ROLL_FONT.width, height: null, margin: 0, qrModuleSize: 0 };
}

/** Returns the lines of `layout` for a printer that cannot draw, with each rule as a line of dashes. */
export function listRollLines({ elements }) {
  return elements.map((element) =>
    element.type === 'rule' ? { text: '-'.repeat(element.width / ROLL_FONT.width), font: ROLL_FONT } : element,
  );
}
