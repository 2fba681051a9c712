import type { home as en } from '~/i18n/en/home';

export const home: typeof en = {
  openSettings: 'Tetapan',
  errorTitle: 'Baki anda tidak dapat dimuatkan',
  recentClaims: 'Tuntutan terkini',
  seeAll: 'Lihat semua',
  allocation: {
    available: 'Baki peruntukan {{year}}',
    spent: 'Digunakan',
    pending: 'Dalam proses',
    limit: 'Kelayakan',
    missingMessage: 'Bahagian Sumber Manusia belum menetapkan kelayakan anda bagi {{year}}.',
    showPreviousYear: 'Baki {{year}}: {{amount}}',
    showCurrentYear: 'Kembali ke {{year}}',
    previousYearNote: 'Untuk rawatan {{year}} yang dituntut dalam 90 hari. Ditutup pada {{date}}.',
  },
  reminders: {
    returned_one: '{{count}} tuntutan perlu dibetulkan',
    returned_other: '{{count}} tuntutan perlu dibetulkan',
    refused_one: '{{count}} tuntutan tidak dapat dihantar',
    refused_other: '{{count}} tuntutan tidak dapat dihantar',
    expiring_one: '{{count}} draf menghampiri had 90 hari',
    expiring_other: '{{count}} draf menghampiri had 90 hari',
  },
};
