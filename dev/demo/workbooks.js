// Builds the .xlsx files that no writing library would, for tests and benchmarks.
import { strToU8, zipSync } from 'fflate';

const RELATIONSHIP_URL = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

export const repeatXml = (count, buildXml) =>
  Array.from({ length: count }, (_value, index) => buildXml(index)).join('');

export const formatTextCell = (address, text) => `<c r="${address}" t="str"><v>${text}</v></c>`;

/**
 * Returns a workbook whose first sheet has `rowsXml` and `mergesXml`, followed by `otherSheetCount` sheets of one cell.
 * `editXml` changes each file of the archive.
 */
export function buildWorkbookFromXml({
  rowsXml,
  mergesXml = '',
  stringsXml = '',
  stylesXml = '',
  otherSheetCount = 0,
  editXml = (xml) => xml,
}) {
  const sheetXmls = [
    `<sheetData>${rowsXml}</sheetData><mergeCells>${mergesXml}</mergeCells>`,
    ...Array(otherSheetCount).fill(`<sheetData><row>${formatTextCell('A1', 'Nota')}</row></sheetData>`),
  ];
  const formatTab = (index) => `<sheet name="Sheet${index}" sheetId="${index + 1}" r:id="id${index}"/>`;
  const formatRelationship = (index) =>
    `<Relationship Id="id${index}" Type="${RELATIONSHIP_URL}/worksheet" Target="sheet${index}.xml"/>`;
  const files = [
    ['workbook.xml', `<workbook><sheets>${repeatXml(sheetXmls.length, formatTab)}</sheets></workbook>`],
    ['_rels/workbook.xml.rels', `<Relationships>${repeatXml(sheetXmls.length, formatRelationship)}</Relationships>`],
    ['sharedStrings.xml', `<sst>${stringsXml}</sst>`],
    ['styles.xml', `<styleSheet>${stylesXml}</styleSheet>`],
    ...sheetXmls.map((xml, index) => [`sheet${index}.xml`, `<worksheet>${xml}</worksheet>`]),
  ];
  const entries = files.map(([path, xml]) => [`xl/${path}`, strToU8(editXml(xml))]);
  return Buffer.from(zipSync(Object.fromEntries(entries), { level: 1 }));
}
