import { THEMES } from '../../theme';
import buildMarkup from './buildMarkup';

const { colors } = THEMES.light;

export default buildMarkup`
  @page { size: A4; margin: 36pt; @bottom-right { content: counter(page) ' / ' counter(pages); font: 8pt sans-serif; } }
  body { margin: 0; font: 8.5pt/1.35 sans-serif; color: ${colors.text}; overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  header { padding-bottom: 6pt; border-bottom: 2pt solid ${colors.headerStart}; }
  h1, h2, h3, p { margin: 0; }
  h1 { font-size: 18pt; color: ${colors.primary}; }
  h2 { margin: 14pt 0 4pt; font-size: 12pt; color: ${colors.primary}; break-after: avoid; }
  h3 { margin: 10pt 0 3pt; font-size: 10pt; break-after: avoid; }
  small { font-size: 8pt; font-weight: normal; color: ${colors.secondaryText}; }
  table { width: 100%; margin-bottom: 6pt; border-collapse: collapse; table-layout: fixed; }
  tr, table.run { break-inside: avoid; }
  th, td { padding: 2pt 4pt; border-bottom: 0.5pt solid ${colors.border}; text-align: left; vertical-align: top; }
  th { font-size: 7.5pt; color: ${colors.secondaryText}; }
  th.title { font-size: 9pt; color: ${colors.text}; background: ${colors.surface}; }
  .store { font-size: 11pt; }
  .metrics { margin-top: 8pt; table-layout: auto; overflow-wrap: normal; }
  .metrics td { width: 1%; padding: 5pt 2pt; border: 0.5pt solid ${colors.border}; text-align: center; }
  .metrics b { display: block; font-size: 15pt; }
  .annotations, .photos { break-before: avoid; }
  .annotations td { padding: 0 4pt 3pt 14pt; border-top-style: hidden; }
  .alert { background: ${colors.dangerSurface}; }
  .danger { font-weight: bold; color: ${colors.danger}; }
  .range { margin-left: 6pt; }
  .sheet { break-after: page; }
  .grid + .grid { break-inside: avoid; }
  .grid h2 { margin-top: 8pt; }
  .grid .day { width: 20pt; }
  .grid .times { width: 50pt; }
  .grid th, .grid td { padding: 3pt 1pt; border: 0.5pt solid ${colors.fieldBorder}; text-align: center; }
  .grid th { color: ${colors.text}; background: ${colors.surface}; }
  .grid table, .grid th, .grid th small { font-size: 7pt; line-height: 1.2; }
  .reading { display: inline-block; margin: 0 1pt; white-space: nowrap; }
  .reading sup { font-size: 5pt; line-height: 0; color: ${colors.secondaryText}; }
  figure { display: inline-flex; align-items: flex-start; width: 250pt; margin: 0 4pt 8pt;
    font-size: 7.5pt; vertical-align: top; }
  .missing { flex: none; width: 90pt; margin-right: 6pt; padding: 14pt 6pt; border: 0.5pt dashed; text-align: center; }
  img { max-width: 118pt; max-height: 84pt; margin-right: 6pt; }
`;
