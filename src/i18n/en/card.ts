export const card = {
  title: 'Member card',
  errorTitle: 'We couldn’t load your card',
  memberNo: 'Member no.',
  staffCategory: 'Staff category',
  validYear: 'Valid for',
  qrCode: 'QR code for the clinic to scan',
  verificationCode: 'Verification code',
  dependants: 'Also covers',
  expiredTitle: 'Expired',
  expiredMessage: 'This card was valid for {{year}}. Ask HR to renew it.',
};
