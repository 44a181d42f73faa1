import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';

import type { Browser } from '@playwright/test';

import { PAGE_SIZE } from '@/constants/paper';

export interface PdfContents {
  pageCount: number;
  sizeBytes: number;
  imageCount: number;
  /** In reading order, with each run of white space as one space. */
  text: string;
  /** The right end of the word that reaches furthest, in points. */
  maxTextRight: number;
}

/** WebKit lays a page out at 1.25 CSS pixels a point, and Chromium at 4/3. */
export const WEBKIT_PRINT_SCALE = 16 / 15;

const POINTS_PER_INCH = 72;
const MAX_OUTPUT_BYTES = 2 ** 28;

function toInches(points: number): string {
  return `${points / POINTS_PER_INCH}in`;
}

function runCommand(command: string, ...args: string[]): string {
  return execFileSync(command, args, { encoding: 'utf8', maxBuffer: MAX_OUTPUT_BYTES });
}

/** Prints as Android's WebView does, which is Chromium too: A4, with the document's own margins. */
export async function printPdf(
  browser: Browser,
  html: string,
  pdfPath: string,
  scale = 1,
): Promise<PdfContents> {
  const page = await browser.newPage();
  await page.setContent(html, { timeout: 0 });
  await page.pdf({
    path: pdfPath,
    width: toInches(PAGE_SIZE.width),
    height: toInches(PAGE_SIZE.height),
    scale,
  });
  await page.close();

  const layout = runCommand('pdftotext', '-bbox', pdfPath, '-');
  const rightEdges = Array.from(layout.matchAll(/xMax="([\d.]+)"/g), (match) => Number(match[1]));
  return {
    pageCount: layout.match(/<page /g)?.length ?? 0,
    sizeBytes: statSync(pdfPath).size,
    imageCount: runCommand('pdfimages', '-list', pdfPath).match(/ jpeg /g)?.length ?? 0,
    text: runCommand('pdftotext', '-raw', pdfPath, '-').replace(/\s+/g, ' '),
    maxTextRight: rightEdges.reduce((max, edge) => Math.max(max, edge), 0),
  };
}

/** Writes `<basePath>.png` and returns its path. */
export function renderPdfPage(pdfPath: string, pageNumber: number, basePath: string): string {
  runCommand('pdftoppm', '-png', '-r', '110', '-singlefile', '-f', String(pageNumber), pdfPath, basePath);
  return `${basePath}.png`;
}

export function decodeQrCode(pdfPath: string, pageNumber: number): string {
  return runCommand(
    'zbarimg',
    '--quiet',
    '--raw',
    '--nodbus',
    renderPdfPage(pdfPath, pageNumber, pdfPath),
  ).trim();
}
