const MM_PER_INCH = 25.4;
const DIE_CUT_MARGIN_MM = 1.75;
const QR_SIZES = [
  { minSideMm: 80, moduleMm: 0.75 },
  { minSideMm: 50, moduleMm: 0.5 },
  { minSideMm: 35, moduleMm: 0.36 },
  { minSideMm: 0, moduleMm: 0.25 },
];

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
    qrModuleSize: convertToDots(
      QR_SIZES.find(({ minSideMm }) => Math.min(widthMm, heightMm) >= minSideMm).moduleMm,
      dpi,
    ),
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
