import { parseFirstPhoneNumber } from '~/utils/parseFirstPhoneNumber';

test.each([
  ['03-0000 0101', '0300000101'],
  ['(088) 000 101', '088000101'],
  ['011-0000 0101', '01100000101'],
  ['+60 3-0000 0101', '+60300000101'],
  ['603-0000 0101', '+60300000101'],
  ['1-300-00-0101', '1300000101'],
  ['Tel: 04-000 0116', '040000116'],
  ['03-0000 0103 / 03-0000 0104', '0300000103'],
  ['04-000 0116 04-000 0117', '040000116'],
  ['04-000 0116/7', '040000116'],
  ['04-000 0116, 012-000 0117', '040000116'],
  ['03-0000 0108 (ext: 210)', '0300000108'],
  ['03-0000 0108 samb. 210', '0300000108'],
  ['04-000 0116 (21)', '040000116'],
])('parses %p as %p', (cellText, expectedNumber) => {
  expect(parseFirstPhoneNumber(cellText)).toBe(expectedNumber);
});

test.each([null, '', '-', 'Tiada', '0', 'ext 210'])('finds no number in %p', (cellText) => {
  expect(parseFirstPhoneNumber(cellText)).toBeNull();
});
