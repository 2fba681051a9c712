import type { card as en } from '~/i18n/en/card';

export const card: typeof en = {
  title: 'Kad ahli',
  errorTitle: 'Kad anda tidak dapat dimuatkan',
  offlineMessage:
    'Sambung ke internet sekali, dan kad anda boleh digunakan di luar talian selepas itu.',
  memberNo: 'No. ahli',
  staffCategory: 'Kategori staf',
  validYear: 'Sah untuk',
  qrCode: 'Kod QR untuk diimbas oleh klinik',
  verificationCode: 'Kod pengesahan',
  dependants: 'Turut melindungi',
  expiredTitle: 'Tamat tempoh',
  expiredMessage:
    'Kad ini sah untuk {{year}} sahaja. Hubungi Bahagian Sumber Manusia untuk memperbaharuinya.',
};
