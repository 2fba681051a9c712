import { i18n } from '~/i18n';
import { createFormatters } from '~/i18n/formatters';

const formatters = {
  en: createFormatters(i18n.getFixedT('en')),
  ms: createFormatters(i18n.getFixedT('ms')),
};

beforeEach(() => jest.setSystemTime(new Date('2027-03-08T00:30:00+08:00')));

test.each([
  ['formatDate', '2027-03-05', '5 Mar 2027', '5 Mac 2027'],
  ['formatShortDate', '2027-01-05', '5 Jan', '5 Jan'],
  ['formatShortDate', '2026-12-18', '18 Dec 2026', '18 Dis 2026'],
  ['formatMonth', '2027-02-01', 'February', 'Februari'],
  ['formatMonth', '2026-08-31', 'August 2026', 'Ogos 2026'],
  ['formatTime', '2027-01-05T16:05:00Z', '12:05\u00a0am', '12:05\u00a0pagi'],
  ['formatTime', '2027-01-05T04:00:00Z', '12:00\u00a0pm', '12:00\u00a0tengah hari'],
  ['formatTime', '2027-01-05T07:30:00Z', '3:30\u00a0pm', '3:30\u00a0petang'],
  ['formatDateTime', '2026-12-31T16:30:00Z', '1 Jan, 12:30\u00a0am', '1 Jan, 12:30\u00a0pagi'],
  [
    'formatLastUpdated',
    '2027-03-07T16:10:00Z',
    'Last updated today, 12:10\u00a0am',
    'Kemas kini terakhir hari ini, 12:10\u00a0pagi',
  ],
  [
    'formatLastUpdated',
    '2027-03-07T15:50:00Z',
    'Last updated yesterday, 11:50\u00a0pm',
    'Kemas kini terakhir semalam, 11:50\u00a0malam',
  ],
  [
    'formatLastUpdated',
    '2027-03-01T01:41:00Z',
    'Last updated 1 Mar, 9:41\u00a0am',
    'Kemas kini terakhir 1 Mac, 9:41\u00a0pagi',
  ],
  ['formatElapsedTime', '2027-03-07T16:35:00Z', 'Just now', 'Sebentar tadi'],
  ['formatElapsedTime', '2027-03-07T16:29:00Z', '1 minute', '1 minit'],
  ['formatElapsedTime', '2027-03-07T12:00:00Z', '4 hours', '4 jam'],
  ['formatElapsedTime', '2027-03-04T12:00:00Z', '3 days', '3 hari'],
  ['formatList', ['Adam'], 'Adam', 'Adam'],
  [
    'formatList',
    ['Hafiz', 'Adam', "Sa'adah"],
    "Hafiz, Adam and Sa'adah",
    "Hafiz, Adam dan Sa'adah",
  ],
  ['formatFileSize', 100, '1 KB', '1 KB'],
  ['formatFileSize', 10_485_760, '10.0 MB', '10.0 MB'],
])('%s(%p) is %p in English and %p in Malay', (formatterName, input, en, ms) => {
  expect({
    en: formatters.en[formatterName](input),
    ms: formatters.ms[formatterName](input),
  }).toEqual({ en, ms });
});
