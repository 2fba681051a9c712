import { expect, type FileChooser, type Page } from '@playwright/test';
import { PNG } from 'pngjs';

import { en } from '~/i18n/en';

import { pressButton } from './app';

type PickedFiles = Parameters<FileChooser['setFiles']>[0];

const HAVE_ENOUGH_DATA = 4;

/** In a browser, expo-camera reports that it is ready before the video has a frame. */
export async function waitForCameraFrame(page: Page) {
  await expect(page.locator('video')).toHaveJSProperty('readyState', HAVE_ENOUGH_DATA);
}

export function createPhoto({ width = 300, height = 400 } = {}) {
  const image = new PNG({ width, height });
  image.data.fill(0xff);
  return { name: 'receipt.png', mimeType: 'image/png', buffer: PNG.sync.write(image) };
}

/** Presses a row of the open add-document sheet and answers its picker with `files`. */
async function pickFiles(page: Page, sourceName: string, files: PickedFiles) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: sourceName }).click();
  await (await fileChooser).setFiles(files);
}

/** `text` holds the translations of the app's current language. */
export async function attachReceipt(page: Page, photo: PickedFiles = createPhoto(), text = en) {
  await page.getByRole('button', { name: text.claimForm.documents.addFirst }).click();
  await pickFiles(page, text.claimForm.documents.sources.library.title, photo);
  await expect(page.getByRole('button', { name: text.documents.open.receipt })).toBeVisible();
}

/** The form must already hold a document. */
export async function attachSupportingPdf(page: Page, pdf: PickedFiles, text = en) {
  await pressButton(page, text.claimForm.documents.sheetTitle);
  await page.getByRole('radio', { name: text.documents.kind.support }).click();
  await pickFiles(page, text.claimForm.documents.sources.pdf.title, pdf);
  await expect(page.getByRole('button', { name: text.documents.open.support })).toBeVisible();
}

export async function fillClaimFields(
  page: Page,
  { amount = '150', providerName = 'Klinik Seri Mawar' } = {},
  text = en,
) {
  const labels = text.claimForm.fields;
  await page.getByRole('textbox', { name: labels.amount }).fill(amount);
  await page.getByRole('textbox', { name: labels.providerName }).fill(providerName);
  await page
    .getByRole('textbox', { name: labels.providerAddress })
    .fill('12 Jalan Reko, 43000 Kajang');
}

/** Opens the form from Home and completes it, with one receipt, up to the Submit button. */
export async function fillNewClaim(page: Page, fields: Parameters<typeof fillClaimFields>[1] = {}) {
  await page.getByRole('button', { name: 'New claim' }).click();
  await attachReceipt(page);
  await fillClaimFields(page, fields);
}
