import { readFile } from 'node:fs/promises';

import { getVisibleText, signIn } from './support/app';
import { signInToBackOffice } from './support/backOffice';
import { expect, test } from './support/test';

test('an exported and paid batch shows as paid on the member’s open claim', async ({
  api,
  openApp,
  page: backOffice,
}) => {
  const member = await api.createAccount({ name: 'Kavitha a/p Maniam' });
  await api.createClaim(member, {
    status: 'approved',
    providerName: 'Klinik Desa Murni',
    approvedSen: 12_000,
  });
  const phone = await openApp();
  await signIn(phone, member);
  await getVisibleText(phone, 'Klinik Desa Murni').click();
  await signInToBackOffice(backOffice, await api.createAdministrator());

  await backOffice.getByRole('link', { name: 'Payments', exact: true }).click();
  await backOffice.getByRole('button', { name: 'Create batch' }).click();
  const [download] = await Promise.all([
    backOffice.waitForEvent('download'),
    backOffice.getByRole('button', { name: 'Payroll CSV' }).click(),
  ]);
  await backOffice.getByRole('link', { name: 'Mark as paid' }).click();
  await backOffice.getByLabel('Payment reference').fill('EFT-2041');
  await backOffice.getByRole('button', { name: 'Mark as paid' }).click();

  const payrollCsv = await readFile(await download.path(), 'utf8');
  expect(payrollCsv).toContain(`${member.memberNo},Kavitha a/p Maniam,1,120.00`);
  await expect(backOffice.getByText('Batch marked as paid.')).toBeVisible();
  await expect(getVisibleText(phone, /Paid on \d/).first()).toBeVisible();
});
