export const home = {
  openSettings: 'Settings',
  errorTitle: 'We couldn’t load your balance',
  recentClaims: 'Recent claims',
  seeAll: 'See all',
  allocation: {
    available: 'Available in {{year}}',
    spent: 'Spent',
    pending: 'Pending',
    limit: 'Yearly limit',
    missingMessage: 'HR has not set your limit for {{year}} yet.',
    showPreviousYear: '{{amount}} left for {{year}} treatment',
    showCurrentYear: 'Back to {{year}}',
    previousYearNote: 'For treatment in {{year}}, claimed within 90 days. Closes on {{date}}.',
  },
  reminders: {
    returned_one: '{{count}} claim needs your correction',
    returned_other: '{{count}} claims need your correction',
    refused_one: '{{count}} claim could not be sent',
    refused_other: '{{count}} claims could not be sent',
    expiring_one: '{{count}} draft is close to the 90-day limit',
    expiring_other: '{{count}} drafts are close to the 90-day limit',
  },
};
