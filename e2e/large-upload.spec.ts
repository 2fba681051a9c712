import { randomBytes } from 'node:crypto';
import { writeFile } from 'node:fs/promises';

import type { Page, Request } from '@playwright/test';

import { getVisibleText, pressButton, signIn } from './support/app';
import { attachSupportingPdf, fillNewClaim } from './support/claimForm';
import { expect, test } from './support/test';

const SCAN_EDGE_PIXELS = 3072;
/** Covers both uploads of the PDF, the retry delay and the server's rendering. */
const SEND_TIMEOUT_MS = 90_000;

/** One page that holds an uncompressed 9 MB greyscale image. */
function createScannedPdf() {
  const pixels = randomBytes(SCAN_EDGE_PIXELS ** 2).toString('latin1');
  const drawing = '600 0 0 600 0 0 cm /Scan Do';
  const objects = [
    '<</Type/Catalog/Pages 2 0 R>>',
    '<</Type/Pages/Kids[3 0 R]/Count 1>>',
    '<</Type/Page/Parent 2 0 R/MediaBox[0 0 600 600]/Contents 4 0 R/Resources<</XObject<</Scan 5 0 R>>>>>>',
    `<</Length ${drawing.length}>>stream\n${drawing}\nendstream`,
    `<</Subtype/Image/Width ${SCAN_EDGE_PIXELS}/Height ${SCAN_EDGE_PIXELS}/ColorSpace/DeviceGray/BitsPerComponent 8/Length ${pixels.length}>>stream\n${pixels}\nendstream`,
  ];
  let body = '%PDF-1.7\n';
  let crossReferences = 'xref\n0 6\n0000000000 65535 f \n';
  objects.forEach((object, index) => {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<</Size 6/Root 1 0 R>>\nstartxref\n${body.length}\n%%EOF\n`;
  return Buffer.from(body + crossReferences + trailer, 'latin1');
}

function isUpload(request: Request) {
  return request.url().endsWith('/documents');
}

/** From the second upload on, the server refuses the access token that the app then holds. */
async function expireTokenAtSecondUpload(page: Page, isConnectionReset: boolean) {
  const uploadAuthorizations: string[] = [];
  await page.route('**/*', (route, request) => {
    const headers = request.headers();
    if (isUpload(request)) uploadAuthorizations.push(headers.authorization);
    if (!headers.authorization || headers.authorization !== uploadAuthorizations[1]) {
      return route.continue();
    }
    if (isUpload(request) && isConnectionReset) return route.abort('connectionreset');
    return route.continue({ headers: { ...headers, authorization: 'Bearer expired' } });
  });
  return uploadAuthorizations;
}

for (const isConnectionReset of [false, true]) {
  const failureName = isConnectionReset ? 'a connection reset' : 'a 401';

  test(`a 9 MB PDF whose expired token causes ${failureName} is stored once`, async ({
    api,
    openApp,
    request,
  }) => {
    const member = await api.createAccount();
    const pdf = createScannedPdf();
    const pdfPath = test.info().outputPath('scan.pdf');
    await writeFile(pdfPath, pdf);
    const page = await openApp();
    await signIn(page, member);
    await fillNewClaim(page);
    await attachSupportingPdf(page, pdfPath);
    const uploadAuthorizations = await expireTokenAtSecondUpload(page, isConnectionReset);

    await pressButton(page, 'Submit');

    await expect(getVisibleText(page, 'Claim submitted')).toBeVisible({ timeout: SEND_TIMEOUT_MS });
    expect(uploadAuthorizations).toHaveLength(3);
    const { items } = await api.sendRequest(member, 'GET', '/claims');
    const { documents } = await api.sendRequest(member, 'GET', `/claims/${items[0].id}`);
    expect(documents).toMatchObject([{ kind: 'receipt' }, { bytes: pdf.length }]);
    const download = await request.get(`/documents/${documents[1].id}`, {
      headers: { Authorization: `Bearer ${member.accessToken}` },
    });
    expect(pdf.equals(await download.body())).toBe(true);
  });
}
