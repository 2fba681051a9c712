import type { documents as en } from '~/i18n/en/documents';

export const documents: typeof en = {
  kind: { receipt: 'Resit', support: 'Dokumen sokongan' },
  shortKind: { receipt: 'Resit', support: 'Sokongan' },
  open: { receipt: 'Lihat resit', support: 'Lihat dokumen sokongan' },
  remove: { receipt: 'Buang resit', support: 'Buang dokumen sokongan' },
  position: '{{position}} daripada {{total}}',
  page: 'Halaman {{pageNumber}} daripada {{pageCount}}',
  pageCount_one: '{{count}} halaman',
  pageCount_other: '{{count}} halaman',
  previous: 'Sebelumnya',
  next: 'Seterusnya',
  rotate: 'Putar',
  zoomIn: 'Zum masuk',
  zoomOut: 'Zum keluar',
  loadFailed: 'Dokumen ini tidak dapat dimuatkan',
  loadFailedHint: 'Semak sambungan anda dan cuba lagi.',
  unsentPdf: 'PDF ini boleh dibaca di sini selepas tuntutan dihantar.',
};
