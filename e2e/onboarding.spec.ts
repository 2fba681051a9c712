import { getMalaysiaDate, getYear } from '~/utils/dates';

import { getVisibleText, signIn } from './support/app';
import { signInToBackOffice, uploadCsv, waitForListeners } from './support/backOffice';
import { isolatedTest as test } from './support/isolatedTest';
import { expect } from './support/test';

const STAFF_LINES = [
  'Senarai Staf',
  '',
  'No. Staf;Nama;E-mel;Kategori;Peranan',
  '00123;Aminah binti Yusof;aminah@contoh.example;Sokongan;Ahli',
  '00124;Faiz bin Omar;faiz.contoh.example;Sokongan;Pengesah',
];
const INVITATION_PATTERN = /Mail to aminah@contoh\.example.*?(http:\S+)/gs;
const PASSWORD = 'durian teh tarik pagi';

test('an imported and invited member sees the imported balance', async ({
  api,
  openApp,
  page,
  isolatedServer,
}) => {
  const year = getYear(getMalaysiaDate());
  isolatedServer.startWorker();
  await signInToBackOffice(page, await api.createAdministrator());

  await test.step('import staff, skipping the invalid row', async () => {
    await page.getByRole('link', { name: 'Import', exact: true }).click();
    await uploadCsv(page, 'staf.csv', STAFF_LINES);
    await expect(page.getByRole('cell', { name: 'This is not an email address.' })).toBeVisible();
    await page.getByRole('button', { name: 'Import 1 row, skip 1' }).click();
  });

  await test.step('import allocations', async () => {
    await page.getByRole('link', { name: 'Import allocations' }).click();
    await uploadCsv(page, 'had.csv', ['No. Staf,Tahun,Kelayakan', `00123,${year},"RM 1,500.00"`]);
    await page.getByRole('button', { name: 'Import 1 row' }).click();
  });

  await test.step('invite', async () => {
    await page.getByRole('link', { name: 'Invite staff' }).click();
    const inviteButton = page.getByRole('button', { name: 'Invite 1 person' });
    await waitForListeners(inviteButton);
    await inviteButton.click();
    await page.getByRole('dialog').locator(inviteButton).click();
    await expect.poll(() => isolatedServer.output).toMatch(INVITATION_PATTERN);
  });

  const phone = await openApp();

  await test.step('set the password', async () => {
    const [[, invitationUrl]] = isolatedServer.output.matchAll(INVITATION_PATTERN);
    await phone.goto(invitationUrl);
    await phone.getByLabel('New password').fill(PASSWORD);
    await phone.getByLabel('Repeat the password').fill(PASSWORD);
    await phone.getByRole('button', { name: 'Save password' }).click();
    await expect(phone.getByRole('heading', { name: 'Your password is saved' })).toBeVisible();
  });

  await phone.goto('/');
  await signIn(phone, { email: 'aminah@contoh.example', password: PASSWORD });

  await expect(getVisibleText(phone, 'RM1,500.00').first()).toBeVisible();
  await expect(getVisibleText(phone, 'No claims yet')).toBeVisible();
});
