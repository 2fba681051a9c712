export const card = {
  title: 'Member card',
  errorTitle: 'We couldn’t load your card',
  offlineMessage: 'Connect to the internet once, and your card will then work offline.',
  memberNo: 'Member no.',
  staffCategory: 'Staff category',
  validYear: 'Valid for',
  qrCode: 'QR code for the clinic to scan',
  verificationCode: 'Verification code',
  dependants: 'Also covers',
  expiredTitle: 'Expired',
  expiredMessage: 'Valid for {{year}} only. Ask HR to renew it.',
};
