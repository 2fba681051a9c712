import type { auth as en } from '~/i18n/en/auth';

export const auth: typeof en = {
  headline: 'Cepat sembuh.\nMudah tuntut.',
  tagline: 'Faedah perubatan untuk staf',
  language: 'Bahasa',
  username: 'E-mel atau nombor staf',
  usernameRequired: 'Masukkan e-mel atau nombor staf anda.',
  password: 'Kata laluan',
  passwordRequired: 'Masukkan kata laluan anda.',
  signIn: 'Log masuk',
  forgotPassword: 'Lupa kata laluan?',
  firstTime: 'Kali pertama?',
  setUpAccount: 'Sediakan akaun anda',
  sessionExpired: 'Sesi anda telah tamat. Log masuk semula; draf anda masih disimpan.',
  passwordReset: {
    forgot: {
      title: 'Tetapkan semula kata laluan',
      introduction:
        'Kami akan menghantar pautan melalui e-mel untuk anda menetapkan kata laluan baharu.',
    },
    setup: {
      title: 'Sediakan akaun anda',
      introduction:
        'Akaun anda didaftarkan oleh Bahagian Sumber Manusia. Kami akan menghantar pautan melalui e-mel untuk anda menetapkan kata laluan.',
    },
    send: 'Hantar pautan',
    sentTitle: 'Semak e-mel anda',
    sentMessage:
      'Jika {{username}} mempunyai akaun, pautan sedang dihantar. Buka pautan itu, tetapkan kata laluan, kemudian log masuk di sini.',
    notReceived:
      'Belum diterima selepas beberapa minit? Semak folder spam, atau sahkan alamat e-mel anda dengan Bahagian Sumber Manusia.',
    backToSignIn: 'Kembali ke log masuk',
  },
  unlock: {
    title: 'Pulih dikunci',
    message: 'Buka kunci untuk melihat tuntutan dan kad ahli anda.',
    action: 'Buka kunci',
    prompt: 'Buka kunci Pulih',
    usePassword: 'Log masuk dengan kata laluan',
  },
};
