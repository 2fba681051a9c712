import type { centres as en } from '~/i18n/en/centres';

export const centres: typeof en = {
  title: 'Berdekatan',
  search: 'Bandar atau poskod',
  useLocation: 'Gunakan lokasi saya',
  typeFilter: 'Jenis pusat rawatan',
  type: { clinic: 'Klinik', hospital: 'Hospital', dental: 'Pergigian', optical: 'Optik' },
  panel: 'Panel',
  panelOnly: 'Panel sahaja',
  nonPanel: 'Bukan panel',
  distance: '{{distanceKm}} km',
  call: 'Hubungi',
  callCentre: 'Hubungi {{name}}',
  callFailed: 'Peranti ini tidak dapat membuat panggilan. Nombornya ialah {{phone}}.',
  directions: 'Arah',
  directionsToCentre: 'Arah ke {{name}}',
  directionsFailed: 'Tiada aplikasi peta yang dapat dibuka.',
  nearbySummary_one: '{{count}} pusat rawatan dalam 25 km, mengikut jarak lurus',
  nearbySummary_other: '{{count}} pusat rawatan dalam 25 km, mengikut jarak lurus',
  searchSummary_one:
    '{{count}} pusat rawatan berhampiran {{origin}}. Jarak lurus diukur dari sana.',
  searchSummary_other:
    '{{count}} pusat rawatan berhampiran {{origin}}. Jarak lurus diukur dari sana.',
  errorTitle: 'Pusat rawatan tidak dapat dimuatkan',
  offlineMessage: 'Carian pusat rawatan memerlukan sambungan internet.',
  empty: {
    nearbyTitle: 'Tiada pusat rawatan dalam lingkungan 25 km',
    searchTitle: 'Tiada pusat rawatan ditemui untuk “{{query}}”',
    message: 'Cari di tempat lain mengikut bandar atau poskod.',
    filteredMessage: 'Penapis anda mungkin menyembunyikan sebahagiannya.',
    clearFilters: 'Kosongkan penapis',
  },
  location: {
    allow: 'Benarkan lokasi',
    locating: 'Mencari lokasi anda…',
    undetermined: {
      title: 'Cari rawatan berdekatan',
      message:
        'Lokasi anda hanya digunakan untuk menyenaraikan pusat rawatan terdekat dan tidak disimpan. Anda juga boleh mencari mengikut bandar atau poskod.',
    },
    denied: {
      title: 'Cari mengikut bandar atau poskod',
      message:
        'Lokasi anda tidak diketahui. Taip nama tempat di atas, atau benarkan lokasi untuk melihat yang terdekat.',
    },
    blocked: {
      title: 'Cari mengikut bandar atau poskod',
      message:
        'Lokasi dimatikan untuk Pulih. Taip nama tempat di atas, atau benarkan lokasi dalam tetapan telefon.',
    },
    servicesOff: {
      title: 'Lokasi dimatikan',
      message: 'Hidupkan lokasi telefon anda dan cuba lagi, atau cari mengikut bandar atau poskod.',
    },
    unavailable: {
      title: 'Lokasi anda tidak dapat dikesan',
      message:
        'Isyarat mungkin lemah di dalam bangunan. Cuba lagi, atau cari mengikut bandar atau poskod.',
    },
  },
};
