import { buildSignInQrText, formatOneTimeCode } from '@prumo/domain/accounts';
import traceQrCode from '../utils/traceQrCode';
import buildMarkup from './inspection/buildMarkup';

// A page break never divides an inline block, whereas WebKit ignores break-inside in a grid.
const STYLES = buildMarkup`
  @page { margin: 12mm; }
  body { margin: 0; font-family: sans-serif; font-size: 0; }
  section { display: inline-block; box-sizing: border-box; width: 50%; padding: 5mm; border: 0.5pt dashed gray;
    font-size: 9pt; vertical-align: top; break-inside: avoid; }
  svg { float: right; width: 24mm; height: 24mm; margin: 0 0 4mm 4mm; }
  h2 { height: 2.4em; margin: 0; overflow: hidden; font-size: 12pt; line-height: 1.2; }
  p { margin: 1.5mm 0 0; }
  .stores { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
  .code { font: bold 15pt monospace; }
  .instructions { clear: both; }`;

function renderSlip({ t, formatters }, { name, storeNames, code, expiresAt }, timezone) {
  const { moduleCount, path } = traceQrCode(buildSignInQrText(code));
  const expiry = formatters.formatDateTime(expiresAt, timezone);
  return buildMarkup`<section>
    <svg viewBox="0 0 ${moduleCount} ${moduleCount}" shape-rendering="crispEdges"><path d="${path}" /></svg>
    <h2>${name}</h2>
    <p class="stores">${storeNames.join(', ')}</p>
    <p class="code">${formatOneTimeCode(code)}</p>
    <p class="instructions">${t('members.sheet.instructions')} ${t('members.code.validity', { expiry })}.</p>
  </section>`;
}

/** Builds a sheet to cut apart, with one slip for each of `people`: `{name, storeNames, code, expiresAt}`. */
export default function buildSignInSheetHtml(context, people, timezone) {
  return buildMarkup`<!doctype html>
    <html>
      <head><meta charset="utf-8" /><title>${context.t('members.sheet.title')}</title><style>${STYLES}</style></head>
      <body>${people.map((person) => renderSlip(context, person, timezone))}</body>
    </html>`.text;
}
