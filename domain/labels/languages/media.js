const MM_PER_INCH = 25.4;
const DIE_CUT_MARGIN_MM = 1.75;
// By the label's shorter side. A later module size is used only when the text does not fit beside an earlier one.
const QR_SIZES = [
  { minSideMm: 80, moduleSizesMm: [0.75] },
  { minSideMm: 50, moduleSizesMm: [0.5] },
  { minSideMm: 35, moduleSizesMm: [0.36] },
  { minSideMm: 0, moduleSizesMm: [0.36, 0.25] },
];

// By paper width in mm. Most 80 mm printers fit 48 columns, but the Bematech MP-4200 TH and the Epson TM-T88 fit 42.
const ROLL_COLUMN_COUNTS = { 80: 42, 58: 32 };

/** Font A of receipt printers. */
export const ROLL_FONT = { width: 12, height: 24 };

export function convertToDots(lengthMm, dpi) {
  return Math.round((lengthMm * dpi) / MM_PER_INCH);
}

export function getDieCutMedia({ widthMm, heightMm, dpi }) {
  const { moduleSizesMm } = QR_SIZES.find(({ minSideMm }) => Math.min(widthMm, heightMm) >= minSideMm);
  return {
    width: convertToDots(widthMm, dpi),
    height: convertToDots(heightMm, dpi),
    margin: convertToDots(DIE_CUT_MARGIN_MM, dpi),
    qrModuleSizes: moduleSizesMm.map((sizeMm) => convertToDots(sizeMm, dpi)),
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
