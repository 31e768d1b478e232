import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

/** Prints `html` with Chromium, the engine that Android prints with, and returns the PDF's page count. */
export default async function countPdfPages(html) {
  const directory = await mkdtemp(path.join(tmpdir(), 'prumo-report-'));
  const [htmlPath, pdfPath] = ['report.html', 'report.pdf'].map((name) => path.join(directory, name));
  try {
    await writeFile(htmlPath, html);
    const options = ['--headless', '--no-sandbox', '--disable-background-networking', `--user-data-dir=${directory}`];
    await promisify(execFile)(process.env.CHROMIUM_PATH ?? 'chromium', [
      ...options,
      `--print-to-pdf=${pdfPath}`,
      htmlPath,
    ]);
    return (await readFile(pdfPath, 'latin1')).match(/\/Type \/Page\b/g).length;
  } finally {
    await rm(directory, { recursive: true, force: true, maxRetries: 5 });
  }
}
