export const notifications = {
  title: 'Notifications',
  bellWithUnread: 'Notifications, {{unreadCount}} unread',
  markAllRead: 'Mark all read',
  unread: 'Unread',
  today: 'Today',
  earlier: 'Earlier',
  errorTitle: 'We couldn’t load your notifications',
  emptyTitle: 'No notifications yet',
  emptyMessage: 'We’ll tell you here each time one of your claims moves a step.',
  channelName: 'Claim updates',
  pushPrompt: {
    title: 'Know when your claim moves',
    message:
      'Get an alert when a claim is verified, approved, paid or needs a correction. Alerts show only the reference number and status, never a patient, clinic or amount.',
    confirm: 'Turn on notifications',
    cancel: 'Not now',
  },
  messages: {
    submitted: { title: 'Claim submitted', body: '{{claimed}} at {{provider}}' },
    verified: { title: 'Claim verified', body: '{{provider}} is now with an approver' },
    approved: { title: 'Claim approved', body: '{{approved}} at {{provider}}' },
    partlyApproved: {
      title: 'Claim approved',
      body: '{{approved}} of {{claimed}} at {{provider}}',
    },
    returned: { title: 'Correction needed', body: '{{provider}}: {{comment}}' },
    rejected: { title: 'Claim rejected', body: '{{provider}}: {{comment}}' },
    cancelled: { title: 'Claim cancelled', body: '{{claimed}} at {{provider}}' },
    paid: { title: 'Claim paid', body: '{{approved}} for {{provider}}' },
    toVerify: { title: 'Claim to verify', body: '{{referenceNo}} · {{claimed}}' },
    toApprove: { title: 'Claim to approve', body: '{{referenceNo}} · {{claimed}}' },
  },
};
