import type { settings as en } from '~/i18n/en/settings';

const draftsMessage =
  'Ada {{count}} tuntutan yang belum dihantar dalam telefon ini. Jika disimpan, hanya anda boleh melihatnya, dan tuntutan itu tidak dapat dihantar sehingga anda log masuk semula.';

export const settings: typeof en = {
  title: 'Tetapan',
  language: 'Bahasa',
  alertsAndSecurity: 'Makluman dan keselamatan',
  notifications: 'Pemberitahuan',
  notificationsBlocked:
    'Telefon anda menyekat pemberitahuan Pulih. Benarkan dalam tetapan telefon.',
  biometricUnlock: { face: 'Buka kunci dengan wajah', fingerprint: 'Buka kunci dengan cap jari' },
  biometricPrompt: 'Sahkan identiti anda',
  version: 'Pulih {{version}}',
  signOut: {
    action: 'Log keluar',
    title: 'Log keluar?',
    message:
      'Kad ahli dan tuntutan anda akan dipadam daripada telefon ini. Log masuk semula untuk melihatnya.',
    draftsMessage_one: draftsMessage,
    draftsMessage_other: draftsMessage,
    keepDrafts: 'Simpan dan log keluar',
    deleteDrafts: 'Padam dan log keluar',
  },
  changePassword: {
    title: 'Tukar kata laluan',
    currentPassword: 'Kata laluan semasa',
    currentPasswordRequired: 'Masukkan kata laluan semasa anda.',
    currentPasswordWrong: 'Kata laluan semasa tidak betul.',
    newPassword: 'Kata laluan baharu',
    newPasswordHint:
      'Sekurang-kurangnya {{minLength}} aksara. Cuba gabungkan beberapa perkataan yang tidak berkaitan.',
    newPasswordTooShort: 'Gunakan sekurang-kurangnya {{minLength}} aksara.',
    newPasswordTooLong: 'Gunakan tidak lebih daripada {{maxLength}} aksara.',
    confirmation: 'Ulang kata laluan baharu',
    confirmationMismatch: 'Kedua-dua kata laluan baharu tidak sepadan.',
    save: 'Simpan kata laluan',
    saved: 'Kata laluan telah ditukar',
  },
  privacy: {
    title: 'Privasi',
    readers: 'Siapa boleh melihat apa',
    device: 'Dalam telefon ini',
    topics: {
      reviewers: {
        title: 'Pengesah dan pelulus',
        description:
          'Pengesah melihat tuntutan, dokumennya dan baki anda selepas anda menghantarnya. Pelulus melihatnya selepas disahkan. Mereka tidak melihat draf anda.',
      },
      administrators: {
        title: 'Sumber manusia dan kewangan',
        description:
          'Mereka melihat no. rujukan, jumlah dan status tuntutan, tetapi bukan pesakit, pusat rawatan, kategori, catatan atau dokumen.',
      },
      clinics: {
        title: 'Sesiapa yang mengimbas kad anda',
        description:
          'Mereka melihat butiran kad dan tanggungan yang dilindungi, tetapi bukan baki atau tuntutan anda.',
      },
      storage: {
        title: 'Salinan luar talian',
        description:
          'Kad, baki dan tuntutan terkini anda disimpan untuk kegunaan luar talian, dan dipadam apabila anda log keluar.',
      },
      location: {
        title: 'Lokasi',
        description:
          'Digunakan pada skrin Berdekatan sahaja, dibundarkan kepada kira-kira 100 m, dan tidak disimpan.',
      },
      notifications: {
        title: 'Pemberitahuan',
        description: 'Skrin kunci anda hanya memaparkan no. rujukan dan status.',
      },
      diagnostics: {
        title: 'Laporan ranap',
        description:
          'Laporan menyatakan bahagian aplikasi yang gagal, tanpa maklumat tentang anda atau tuntutan anda.',
      },
    },
  },
};
