const MM_PER_INCH = 25.4;
const DIE_CUT_MARGIN_MM = 1.75;

/** Font A of receipt printers: 48 columns on 80 mm paper and 32 on 58 mm. */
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
  return { width: (widthMm >= 80 ? 48 : 32) * ROLL_FONT.width, height: null, margin: 0, qrModuleSize: 0 };
}

/** Returns the lines of `layout` for a printer that cannot draw, with each rule as a line of dashes. */
export function listRollLines({ elements }) {
  return elements.map((element) =>
    element.type === 'rule' ? { text: '-'.repeat(element.width / ROLL_FONT.width), font: ROLL_FONT } : element,
  );
}
