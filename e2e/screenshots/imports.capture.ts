import { signInToBackOffice, uploadCsv } from '../support/backOffice';
import { captureScreenshot, LOCALES } from '../support/screenshots';
import { test } from '../support/test';

const HEADINGS = 'No. Staf,Nama,E-mel,Kategori,Peranan,Jabatan';

for (const locale of LOCALES) {
  for (const width of [1280, 390]) {
    const variant = `${locale}-${width}`;

    test.describe(() => {
      test.use({ locale: `${locale}-MY`, viewport: { width, height: 800 } });

      test(`import ${variant}`, async ({ api, page }) => {
        const captureScreen = (name: string) =>
          captureScreenshot(page, `${variant}/admin-import-${name}`, { fullPage: true });
        const member = await api.createAccount({ name: 'Lee Wei Jie' });
        const lines = [
          'Senarai Staf',
          '',
          HEADINGS,
          `${member.memberNo},${member.name},${member.email},Pengurusan,pengesah,Kewangan`,
          `S1-${variant},Aminah binti Yusof,aminah.${variant}@contoh.example,Sokongan,,Pendaftar`,
          `S2-${variant},Kavitha a/p Raman,kavitha.${variant}@contoh.example,Akademik,pelulus,Sains`,
          `S3-${variant},Faiz bin Omar,faiz.contoh.example,Sokongan,,Pendaftar`,
          `S1-${variant},Tan Mei Ling,meiling@contoh.example,Akademik,,Sains`,
          `S4-${variant},Jimbun anak Ngalai,jimbun@contoh.example,Sokongan,penyelia,Kewangan`,
        ];
        await signInToBackOffice(page, await api.createAccount({ isAdministrator: true }));

        await page.goto('/admin/imports');
        await captureScreen('upload');
        await uploadCsv(page, 'Senarai Staf.csv', ['No. Staf,Nama', 'S1,Aminah']);
        await captureScreen('refused');
        await uploadCsv(page, 'Senarai Staf.csv', lines);
        await captureScreen('problems');
        for (const tab of ['new', 'changed']) {
          await page.locator(`a[href$="tab=${tab}"]`).click();
          await captureScreen(tab);
        }
        await page.locator('button[name="skip_invalid"]').click();
        await captureScreen('result');

        await page.goto('/admin/imports');
        await uploadCsv(page, 'Senarai Staf.csv', lines.slice(0, 6));
        await captureScreen('unchanged');
        await page.goto(`/admin/imports/${crypto.randomUUID()}`);
        await captureScreen('expired');
      });
    });
  }
}
