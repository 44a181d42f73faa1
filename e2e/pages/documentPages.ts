import { type Browser, expect, type Page, test } from '@playwright/test';

import { type PdfContents, printPdf } from '@/dev/documents/pdf';

import type { Phone } from '../support/phone';

export interface SharedPdf extends PdfContents {
  fileName: string;
  path: string;
}

/** Presses `buttonName`, waits for the share sheet, and prints the HTML behind the shared file. */
export async function sharePdf(browser: Browser, phone: Phone, buttonName: string): Promise<SharedPdf> {
  const earlierCount = (await phone.getRecords()).sharedFiles.length;
  await phone.page.getByRole('button', { name: buttonName }).click();
  await expect.poll(async () => (await phone.getRecords()).sharedFiles).toHaveLength(earlierCount + 1);

  const { sharedFiles, printedDocuments } = await phone.getRecords();
  const document = printedDocuments.findLast(({ uri }) => uri === sharedFiles.at(-1)?.uri);
  if (!document) throw new Error(`the shared file ${sharedFiles.at(-1)?.uri} was never printed`);
  const path = test.info().outputPath(document.fileName);
  return { ...(await printPdf(browser, document.html, path)), fileName: document.fileName, path };
}

export async function scanCode(page: Page, text: string): Promise<void> {
  const scanner = page.getByRole('textbox', { name: 'QR code content' });
  await scanner.fill(text);
  await scanner.press('Enter');
}
