import { getVisibleText, signIn } from './support/app';
import { signInToBackOffice } from './support/backOffice';
import { uploadCsv } from './support/importFiles';
import { expect, test as sharedServerTest } from './support/test';
import { TestServer } from './support/TestServer';

const STAFF_LINES = [
  'Senarai Staf',
  '',
  'No. Staf;Nama;E-mel;Kategori;Peranan',
  '00123;Aminah binti Yusof;aminah@contoh.example;Sokongan;Ahli',
  '00124;Faiz bin Omar;faiz.contoh.example;Sokongan;Pengesah',
];
const INVITATION_PATTERN = /Mail to aminah@contoh\.example.*?(http:\S+)/gs;
const PASSWORD = 'durian teh tarik pagi';

// Overriding the worker fixture gives this file a database that no other test has written to.
const test = sharedServerTest.extend({
  server: [
    async ({ isSeeded }, provide) => {
      const server = await TestServer.start({ isSeeded });
      server.startWorker();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 240_000 },
  ],
});

test('an imported and invited member sees the imported balance', async ({
  api,
  openApp,
  page,
  server,
}) => {
  const year = new Date().toLocaleDateString('en', {
    timeZone: 'Asia/Kuala_Lumpur',
    year: 'numeric',
  });
  await signInToBackOffice(
    page,
    await api.createAccount({ isAdministrator: true, isMember: false }),
  );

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
    await page.getByRole('button', { name: 'Invite 1 person' }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Invite 1 person' }).click();
    await expect.poll(() => server.output, { timeout: 60_000 }).toMatch(INVITATION_PATTERN);
  });

  const phone = await openApp();

  await test.step('set the password', async () => {
    const [[, invitationUrl]] = server.output.matchAll(INVITATION_PATTERN);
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
