// Builds store documents through the API. The demo data and the tests both use these.
import { randomUUID } from 'node:crypto';
import { addDays, getLocalDate } from '@prumo/domain/time';
import { createFileForm } from '../server/apiClient.js';

/** Returns a one-page PDF that shows `title`, which must have no parenthesis or backslash. */
export function buildPdf(title) {
  const content = `BT /F1 24 Tf 72 740 Td (${title}) Tj ET`;
  const font = '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding >>';
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << /Font << /F1 ${font} >> >> >>`,
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
  ];
  let body = '%PDF-1.4\n';
  let offsetTable = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    offsetTable += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return Buffer.from(body + offsetTable + trailer, 'latin1');
}

export async function uploadDocumentFile(manager, store, bytes, id = randomUUID()) {
  return (await manager.post(`/document-files?store=${store.id}&id=${id}`, createFileForm(bytes, 'file'))).fileKey;
}

/** Creates a document with a PDF, by default a pest control certificate that expires on 2026-09-01. */
export async function createDocument(manager, store, { name = 'Controle de pragas', ...fields } = {}) {
  const fileKey = fields.fileKey ?? (await uploadDocumentFile(manager, store, buildPdf(name)));
  const defaults = { id: randomUUID(), storeId: store.id, kind: 'pest_control', expiryDate: '2026-09-01' };
  return manager.post('/documents', { ...defaults, name, fileKey, ...fields });
}

const DEMO_DOCUMENTS = [
  { kind: 'licence', name: 'Alvará sanitário', remainingDayCounts: [210, 95, 300] },
  { kind: 'pest_control', name: 'Controle de pragas', remainingDayCounts: [18, 70, -6] },
  { kind: 'water_tank', name: "Limpeza da caixa d'água", remainingDayCounts: [120, 160, 45] },
];

export async function loadDemoDocuments({ now, owner, stores }) {
  for (const { remainingDayCounts, ...fields } of DEMO_DOCUMENTS) {
    for (const [storeIndex, dayCount] of remainingDayCounts.entries()) {
      const store = stores[storeIndex];
      await createDocument(owner, store, {
        ...fields,
        expiryDate: addDays(getLocalDate(now, store.timezone), dayCount),
      });
    }
  }
}
