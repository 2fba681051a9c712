export const settings = {
  title: 'Settings',
  language: 'Language',
  alertsAndSecurity: 'Alerts and security',
  notifications: 'Notifications',
  notificationsBlocked:
    'Your phone is blocking notifications from Pulih. Allow them in its settings.',
  biometricUnlock: { face: 'Unlock with your face', fingerprint: 'Unlock with fingerprint' },
  biometricPrompt: 'Confirm it’s you',
  version: 'Pulih {{version}}',
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Your member card and claims will be removed from this phone until you sign in again.',
    draftsMessage_one:
      'You have {{count}} unsent claim on this phone. If you keep it, only you will see it, and it can’t be sent until you sign in again.',
    draftsMessage_other:
      'You have {{count}} unsent claims on this phone. If you keep them, only you will see them, and they can’t be sent until you sign in again.',
    keepDrafts: 'Keep and sign out',
    deleteDrafts: 'Delete and sign out',
  },
  changePassword: {
    title: 'Change password',
    currentPassword: 'Current password',
    currentPasswordRequired: 'Enter your current password.',
    currentPasswordWrong: 'That is not your current password.',
    newPassword: 'New password',
    newPasswordHint: 'At least {{minLength}} characters. A few unrelated words work well.',
    newPasswordTooShort: 'Use at least {{minLength}} characters.',
    newPasswordTooLong: 'Use at most {{maxLength}} characters.',
    confirmation: 'Repeat new password',
    confirmationMismatch: 'The two new passwords are different.',
    save: 'Save password',
    saved: 'Password changed',
  },
  privacy: {
    title: 'Privacy',
    readers: 'Who sees what',
    device: 'On this phone',
    topics: {
      reviewers: {
        title: 'Verifiers and approvers',
        description:
          'Verifiers see a claim, its documents and your balance once you submit it. Approvers see them once it is verified. Neither sees your drafts.',
      },
      administrators: {
        title: 'HR and finance',
        description:
          'They see a claim’s reference number, amounts and status, but never the patient, provider, category, notes or documents.',
      },
      clinics: {
        title: 'Anyone who scans your card',
        description:
          'They see what is on the card and whom it covers, but never your balance or claims.',
      },
      storage: {
        title: 'Offline copies',
        description:
          'Your card, balance and recent claims are kept for offline use. Signing out removes them.',
      },
      location: {
        title: 'Location',
        description: 'Used only in Nearby, rounded to about 100 m, and never saved.',
      },
      notifications: {
        title: 'Notifications',
        description: 'Your lock screen shows only a reference number and a status.',
      },
      diagnostics: {
        title: 'Crash reports',
        description: 'They say where the app failed, with nothing about you or your claims.',
      },
    },
  },
};
