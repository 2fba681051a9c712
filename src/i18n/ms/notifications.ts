import type { notifications as en } from '~/i18n/en/notifications';

export const notifications: typeof en = {
  title: 'Pemberitahuan',
  bellWithUnread: 'Pemberitahuan, {{unreadCount}} belum dibaca',
  markAllRead: 'Tanda dibaca',
  unread: 'Belum dibaca',
  today: 'Hari ini',
  earlier: 'Sebelum ini',
  errorTitle: 'Pemberitahuan anda tidak dapat dimuatkan',
  emptyTitle: 'Belum ada pemberitahuan',
  emptyMessage: 'Anda akan dimaklumkan di sini setiap kali status tuntutan anda berubah.',
  channelName: 'Kemas kini tuntutan',
  pushPrompt: {
    title: 'Ikuti perkembangan tuntutan anda',
    message:
      'Terima makluman apabila tuntutan disahkan, diluluskan, dibayar atau perlu dibetulkan. Makluman hanya memaparkan no. rujukan dan status, bukan pesakit, klinik atau jumlah.',
    confirm: 'Hidupkan pemberitahuan',
    cancel: 'Bukan sekarang',
  },
  messages: {
    submitted: { title: 'Tuntutan dihantar', body: '{{claimed}} di {{provider}}' },
    verified: {
      title: 'Tuntutan disahkan',
      body: 'Tuntutan di {{provider}} kini menunggu kelulusan',
    },
    approved: { title: 'Tuntutan diluluskan', body: '{{approved}} di {{provider}}' },
    partlyApproved: {
      title: 'Tuntutan diluluskan',
      body: '{{approved}} daripada {{claimed}} di {{provider}}',
    },
    returned: { title: 'Perlu pembetulan', body: '{{provider}}: {{comment}}' },
    rejected: { title: 'Tuntutan ditolak', body: '{{provider}}: {{comment}}' },
    cancelled: { title: 'Tuntutan dibatalkan', body: '{{claimed}} di {{provider}}' },
    paid: { title: 'Tuntutan dibayar', body: '{{approved}} untuk {{provider}}' },
    toVerify: { title: 'Tuntutan untuk disahkan', body: '{{referenceNo}} · {{claimed}}' },
    toApprove: { title: 'Tuntutan untuk diluluskan', body: '{{referenceNo}} · {{claimed}}' },
  },
};
